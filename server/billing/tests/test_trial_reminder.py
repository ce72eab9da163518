from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import patch

import pytest
from django.core import mail
from django.utils import timezone

from billing.models import Entitlement
from billing.services import start_trial
from billing.tasks import queue_trial_reminders, send_trial_reminder
from core.tests.concurrency import run_concurrently


@pytest.fixture(autouse=True)
def trial(clock, user):
    return start_trial(user=user)


@pytest.mark.parametrize(
    ("elapsed", "expected_mail_count"),
    [(timedelta(days=5, seconds=-1), 0), (timedelta(days=5), 1), (timedelta(days=7), 0)],
)
def test_reminder_is_sent_in_the_last_two_days(clock, elapsed, expected_mail_count):
    clock.shift(elapsed)

    queue_trial_reminders()

    assert len(mail.outbox) == expected_mail_count


def test_reminder_gives_the_end_and_says_that_nothing_is_charged(clock, user):
    clock.shift(timedelta(days=5))

    queue_trial_reminders()

    [message] = mail.outbox
    assert message.to == [user.email]
    assert "ends on Monday 8 March at 12:00 UTC.\n\nNothing will be charged." in message.body


def test_later_runs_send_no_second_reminder(clock):
    clock.shift(timedelta(days=5))
    queue_trial_reminders()
    clock.shift(timedelta(days=1))

    queue_trial_reminders()

    assert len(mail.outbox) == 1


@pytest.mark.django_db(transaction=True)
def test_simultaneous_workers_send_one_reminder(clock, user):
    clock.shift(timedelta(days=5))

    run_concurrently(lambda _: send_trial_reminder(user.id), thread_count=4)

    assert len(mail.outbox) == 1


def test_reminder_is_sent_by_the_next_run_after_an_smtp_failure(clock, user):
    clock.shift(timedelta(days=5))
    with patch("billing.tasks.send_mail", side_effect=SMTPException), pytest.raises(SMTPException):
        send_trial_reminder(user.id)

    queue_trial_reminders()

    assert len(mail.outbox) == 1


def test_member_who_has_subscribed_gets_no_reminder(clock):
    Entitlement.objects.update(subscription_ends_at=timezone.now() + timedelta(days=30))
    clock.shift(timedelta(days=5))

    queue_trial_reminders()

    assert mail.outbox == []
