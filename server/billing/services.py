"""Every change to an entitlement. Each runs under the entitlement's row lock."""

from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone
from rest_framework import status

from accounts.models import User
from billing.models import BillingEvent, BillingEventType, Entitlement, EntitlementStatus
from core.errors import ApiError
from core.events import publish_user_event

TRIAL_DURATION = timedelta(days=7)
GRACE_DURATION = timedelta(days=7)


@transaction.atomic
def start_trial(*, user: User) -> Entitlement:
    """Starts the account's one trial. A retry while she has access returns that access as it is."""
    entitlement = lock_entitlement(user)
    if entitlement.status == EntitlementStatus.EXPIRED:
        raise ApiError(
            code="trial_already_used",
            message="The free trial is for new members. Subscribe to keep going.",
            status_code=status.HTTP_409_CONFLICT,
        )
    if entitlement.is_trial_available:
        entitlement.trial_ends_at = timezone.now() + TRIAL_DURATION
        save_entitlement(entitlement, ["trial_ends_at"])
    return entitlement


@transaction.atomic
def grant_access(*, user: User, ends_at: datetime | None) -> Entitlement:
    """Gives access until `ends_at`, from the console. None withdraws a running grant."""
    entitlement = lock_entitlement(user)
    if ends_at is None:
        ends_at = truncate_end_time(entitlement.grant_ends_at, timezone.now())
    entitlement.grant_ends_at = ends_at
    save_entitlement(entitlement, ["grant_ends_at"])
    return entitlement


@transaction.atomic
def record_billing_event(
    *,
    user: User,
    event_id: str,
    event_type: str,
    occurred_at: datetime,
    period_ends_at: datetime | None = None,
) -> Entitlement:
    """Applies a store event, unless `event_id` is known or a later event has been applied."""
    entitlement = lock_entitlement(user)
    event, is_new = BillingEvent.objects.get_or_create(
        event_id=event_id,
        defaults={
            "user": user,
            "type": event_type,
            "occurred_at": occurred_at,
            "period_ends_at": period_ends_at,
        },
    )
    is_outdated = entitlement.last_event_at is not None and occurred_at < entitlement.last_event_at
    if is_new and not is_outdated:
        apply_billing_event(entitlement, event)
        entitlement.last_event_at = occurred_at
        save_entitlement(
            entitlement,
            [
                "trial_ends_at",
                "subscription_ends_at",
                "grace_ends_at",
                "is_cancelled",
                "last_event_at",
            ],
        )
    return entitlement


def apply_billing_event(entitlement: Entitlement, event: BillingEvent) -> None:
    # The store's clock may run ahead of ours; an event that ends something takes effect at once.
    effective_at = min(event.occurred_at, timezone.now())
    match event.type:
        case BillingEventType.PURCHASED | BillingEventType.RENEWED:
            entitlement.subscription_ends_at = event.period_ends_at
            entitlement.grace_ends_at = None
            entitlement.is_cancelled = False
        case BillingEventType.CANCELLED:
            entitlement.subscription_ends_at = (
                event.period_ends_at or entitlement.subscription_ends_at
            )
            entitlement.is_cancelled = True
        case BillingEventType.BILLING_ISSUE:
            # A store retries a failed charge for weeks; only the first failure starts the grace.
            if entitlement.grace_ends_at is None:
                entitlement.grace_ends_at = effective_at + GRACE_DURATION
            entitlement.subscription_ends_at = truncate_end_time(
                entitlement.subscription_ends_at, effective_at
            )
        case BillingEventType.EXPIRED:
            entitlement.trial_ends_at = truncate_end_time(entitlement.trial_ends_at, effective_at)
            entitlement.grace_ends_at = truncate_end_time(entitlement.grace_ends_at, effective_at)
            entitlement.subscription_ends_at = truncate_end_time(
                entitlement.subscription_ends_at, effective_at
            )


def truncate_end_time(ends_at: datetime | None, latest_end_time: datetime) -> datetime | None:
    return min(ends_at, latest_end_time) if ends_at else None


def lock_entitlement(user: User) -> Entitlement:
    entitlement, _ = Entitlement.objects.select_for_update().get_or_create(user_id=user.id)
    return entitlement


def save_entitlement(entitlement: Entitlement, field_names: list[str]) -> None:
    entitlement.updated_at = timezone.now()
    entitlement.save(update_fields=[*field_names, "updated_at"])
    publish_user_event(entitlement.user_id, {"type": "entitlementChanged"})
