from datetime import datetime

from django.conf import settings
from django.db import models
from django.utils import timezone


class EntitlementStatus(models.TextChoices):
    NONE = "none"
    TRIAL = "trial"
    ACTIVE = "active"
    GRACE = "grace"
    EXPIRED = "expired"


class BillingEventType(models.TextChoices):
    PURCHASED = "purchased"
    RENEWED = "renewed"
    BILLING_ISSUE = "billing_issue"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class Entitlement(models.Model):
    """When each kind of access ends. The status is derived from the clock and never stored."""

    user = models.OneToOneField(
        settings.AUTH_USER_MODEL,
        primary_key=True,
        on_delete=models.CASCADE,
        related_name="entitlement",
    )
    trial_ends_at = models.DateTimeField(null=True, blank=True, db_index=True)
    subscription_ends_at = models.DateTimeField(null=True, blank=True)
    grace_ends_at = models.DateTimeField(null=True, blank=True)
    # Access given in the console. Store events neither extend nor end it.
    grant_ends_at = models.DateTimeField(null=True, blank=True)
    is_cancelled = models.BooleanField(default=False)
    last_event_at = models.DateTimeField(null=True, blank=True)
    trial_reminder_sent_at = models.DateTimeField(null=True, blank=True)
    updated_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Entitlement of {self.user_id}"

    @property
    def period_ends_at(self) -> datetime | None:
        return max(filter(None, [self.subscription_ends_at, self.grant_ends_at]), default=None)

    @property
    def status(self) -> EntitlementStatus:
        now = timezone.now()
        if self.period_ends_at and self.period_ends_at > now:
            return EntitlementStatus.ACTIVE
        if self.grace_ends_at and self.grace_ends_at > now:
            return EntitlementStatus.GRACE
        if self.trial_ends_at and self.trial_ends_at > now:
            return EntitlementStatus.TRIAL
        return EntitlementStatus.EXPIRED if self.access_ends_at else EntitlementStatus.NONE

    @property
    def access_ends_at(self) -> datetime | None:
        """When access ends, or ended, unless something extends it."""
        end_times = [self.period_ends_at, self.grace_ends_at, self.trial_ends_at]
        return max(filter(None, end_times), default=None)

    @property
    def has_access(self) -> bool:
        return self.status not in {EntitlementStatus.NONE, EntitlementStatus.EXPIRED}

    @property
    def is_trial_available(self) -> bool:
        return self.status == EntitlementStatus.NONE


class BillingEvent(models.Model):
    """A store notification, kept so that a repeated delivery changes nothing."""

    event_id = models.CharField(primary_key=True, max_length=200)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="billing_events"
    )
    type = models.CharField(max_length=16, choices=BillingEventType.choices)
    occurred_at = models.DateTimeField()
    period_ends_at = models.DateTimeField(null=True, blank=True)
    received_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.event_id
