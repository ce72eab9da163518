"""One row of every model that belongs to a user, for the export and deletion tests."""

import uuid
from datetime import date

from django.apps import apps
from django.contrib.admin.models import CHANGE, LogEntry
from django.core.files.base import ContentFile
from django.utils import timezone

from accounts.models import User
from accounts.password_reset import create_reset_code
from accounts.tests.factories import UserFactory
from accounts.tokens import start_device_session
from billing.services import record_billing_event
from catalogue.tests.factories import ProgramFactory, SessionFactory
from comments.models import Comment, CommentReport, UserBlock
from core.files import get_private_storage
from progress.models import DeletedPhoto, Measurement, Photo, PhotoSize
from sync.models import Tombstone
from training.models import Enrollment, Favourite, PlannedSession, SessionNote, WorkoutLog

PHOTO_BYTES = b"\xff\xd8 photo content"


def get_user_foreign_keys():
    """Returns every foreign key and one-to-one field of the project that points at User."""
    return [
        field
        for model in apps.get_models()
        for field in model._meta.concrete_fields
        if field.related_model is User
    ]


def create_workout_log(user, session, **fields):
    now = timezone.now()
    return WorkoutLog.objects.create(
        user=user,
        record_id=uuid.uuid4(),
        session=session,
        started_at=now,
        active_sec=1200,
        is_completed=True,
        calories=140,
        is_calories_estimated=False,
        updated_at=now,
        revision=3,
        **fields,
    )


def create_photo(user):
    photo = Photo.objects.create(
        user=user, record_id=uuid.uuid4(), date=date(2027, 6, 12), pose="side", width=4, height=3
    )
    for size in PhotoSize:
        get_private_storage().save(photo.get_file_name(size), ContentFile(PHOTO_BYTES))
    return photo


def create_user_data(user):
    now = timezone.now()
    session = SessionFactory()
    synced = {"user": user, "updated_at": now, "revision": 3}
    create_workout_log(user, session)
    Favourite.objects.create(session=session, created_at=now, **synced)
    SessionNote.objects.create(session=session, text="Slower squats", **synced)
    Enrollment.objects.create(program=ProgramFactory(), started_at=now, status="active", **synced)
    PlannedSession.objects.create(
        record_id=uuid.uuid4(), session=session, at=now, reminder_min=15, status="planned", **synced
    )
    Measurement.objects.create(record_id=uuid.uuid4(), date=now.date(), waist_cm=72, **synced)
    Tombstone.objects.create(
        record_type="sessionNotes", record_id=SessionFactory().id, deleted_at=now, **synced
    )
    create_photo(user)
    DeletedPhoto.objects.create(user=user, record_id=uuid.uuid4())

    other_user = UserFactory()
    Comment.objects.create(session=session, author=user, text="Lovely session")
    reported_comment = Comment.objects.create(session=session, author=other_user, text="Spam")
    CommentReport.objects.create(comment=reported_comment, reporter=user)
    UserBlock.objects.create(user=user, blocked_user=other_user)
    UserBlock.objects.create(user=other_user, blocked_user=user)

    record_billing_event(
        user=user, event_id=str(uuid.uuid4()), event_type="expired", occurred_at=now
    )
    start_device_session(user=user)
    create_reset_code(user=user)
    LogEntry.objects.log_actions(user.id, [session], CHANGE)
