from dataclasses import dataclass
from datetime import timedelta

import pytest
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from django.utils import timezone

from accounts.models import User
from accounts.tests.factories import UserFactory
from accounts.tests.user_data import create_user_data
from accounts.tokens import TokenPair, start_device_session
from billing.services import grant_access
from catalogue.models import Session
from catalogue.tests.factories import ChapterFactory, SessionFactory
from comments.models import Comment
from progress.models import Photo


@dataclass
class Account:
    """An entitled coach, who may call every operation, with the rows that the URLs name."""

    user: User
    tokens: TokenPair
    other_user: User
    session: Session
    photo: Photo
    own_comment: Comment
    other_comment: Comment


@pytest.fixture
def keep_connection_open():
    """Does what Django's test client does, so that the test's transaction outlives a request."""
    for signal in [request_started, request_finished]:
        signal.disconnect(close_old_connections)
    yield
    for signal in [request_started, request_finished]:
        signal.connect(close_old_connections)


@pytest.fixture
def create_account(db, settings, keep_connection_open):
    """Returns a function that creates an Account with `row_count` rows of every kind."""
    settings.BILLING_EVENTS_SECRET = "billing-secret"

    def create_account_with_rows(row_count):
        user = UserFactory(is_coach=True)
        session = SessionFactory()
        for index in range(row_count):
            create_user_data(user)
            ChapterFactory(session=session, start_sec=index)
            other_comment = Comment.objects.create(session=session, author=UserFactory(), text="Hi")
        grant_access(user=user, ends_at=timezone.now() + timedelta(days=1))
        # Older comments do not count against the posting rate limit.
        user.comments.update(created_at=timezone.now() - timedelta(days=1))
        return Account(
            user=user,
            tokens=start_device_session(user=user),
            other_user=other_comment.author,
            session=session,
            photo=Photo.objects.filter(user=user).first(),
            own_comment=user.comments.first(),
            other_comment=other_comment,
        )

    return create_account_with_rows
