from datetime import date

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from catalogue.choices import Audience
from sync.models import SyncState
from training.choices import UserLevel
from training.models import DEFAULT_DISPLAY_NAME, Profile, Stage


@transaction.atomic
def create_profile_records(
    *,
    user: User,
    stage: str,
    due_date: date | None = None,
    birth_date: date | None = None,
    delivery_type: str | None = None,
    level: str = UserLevel.BEGINNER,
    preferred_audience: str = Audience.MOTHERS,
    display_name: str = DEFAULT_DISPLAY_NAME,
) -> None:
    """Creates a new user's Profile and Stage as the first two revisions of the change feed."""
    # JavaScript dates cannot represent microseconds, and the app compares `updated_at` exactly.
    updated_at = timezone.now().replace(microsecond=0)
    Profile.objects.create(
        user=user,
        display_name=display_name,
        level=level,
        preferred_audience=preferred_audience,
        updated_at=updated_at,
        revision=1,
    )
    Stage.objects.create(
        user=user,
        stage=stage,
        due_date=due_date,
        birth_date=birth_date,
        delivery_type=delivery_type,
        updated_at=updated_at,
        revision=2,
    )
    SyncState.objects.create(user=user, revision=2)
