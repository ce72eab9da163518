from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.utils import timezone

from billing.models import Entitlement

TRIAL_REMINDER_NOTICE = timedelta(days=2)


def get_entitlements_to_remind() -> QuerySet[Entitlement]:
    """Trials that end within TRIAL_REMINDER_NOTICE, of members with no other access."""
    now = timezone.now()
    return (
        Entitlement.objects.filter(
            trial_ends_at__gt=now,
            trial_ends_at__lte=now + TRIAL_REMINDER_NOTICE,
            trial_reminder_sent_at=None,
            user__is_active=True,
        )
        .exclude(subscription_ends_at__gt=now)
        .exclude(grace_ends_at__gt=now)
        .exclude(grant_ends_at__gt=now)
    )


@shared_task
def queue_trial_reminders() -> None:
    for user_id in get_entitlements_to_remind().values_list("user_id", flat=True).iterator():
        send_trial_reminder.delay(user_id)


@shared_task
@transaction.atomic
def send_trial_reminder(user_id: UUID) -> None:
    """Sends the reminder once. After an SMTP failure the next scheduled run queues it again."""
    entitlement = (
        get_entitlements_to_remind()
        .select_for_update(skip_locked=True, of=["self"])
        .select_related("user")
        .filter(user_id=user_id)
        .first()
    )
    if entitlement is None:
        return
    entitlement.trial_reminder_sent_at = timezone.now()
    entitlement.save(update_fields=["trial_reminder_sent_at"])
    context = {
        "trial_ends_at": entitlement.trial_ends_at,
        "price": settings.SUBSCRIPTION_PRICE,
        "currency": settings.SUBSCRIPTION_CURRENCY,
        "support_email": settings.SUPPORT_EMAIL,
    }
    send_mail(
        subject="Your Fernwell trial ends soon",
        message=render_to_string("billing/trial_ending_email.txt", context),
        from_email=None,
        recipient_list=[entitlement.user.email],
    )
