"""The demo logins."""

from datetime import timedelta
from typing import Any

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from accounts.models import Role, User
from billing.models import Entitlement
from catalogue.choices import Audience
from training.choices import DeliveryType, StageName, UserLevel
from training.models import Profile
from training.services import create_profile_records

DEMO_PASSWORD = "fernwell-demo"
EMAIL_DOMAIN = "fernwell.example"
# Pregnancy week 20 and postpartum week 7, with a day to spare for any time zone.
DAYS_UNTIL_DUE_DATE = 137
DAYS_SINCE_BIRTH = 43


def create_demo_accounts() -> dict[str, User]:
    """Returns the accounts by the local part of their email."""
    now = timezone.now()
    password_hash = make_password(DEMO_PASSWORD)
    users = {
        name: create_account(name, password_hash=password_hash, **fields)
        for name, fields in build_account_fields().items()
    }
    Entitlement.objects.bulk_create(
        Entitlement(
            user=user,
            trial_ends_at=user.created_at + timedelta(days=7),
            subscription_ends_at=now + timedelta(days=-10 if name == "expired" else 365),
        )
        for name, user in users.items()
    )
    for name, weight_kg in {"pregnant": 67, "postpartum": 71, "father": 84}.items():
        Profile.objects.filter(user=users[name]).update(weight_kg=weight_kg)
    return users


def build_account_fields() -> dict[str, dict[str, Any]]:
    today = timezone.localdate()
    return {
        "pregnant": {
            "display_name": "Léa",
            "stage": StageName.PREGNANT,
            "due_date": today + timedelta(days=DAYS_UNTIL_DUE_DATE),
        },
        "postpartum": {
            "display_name": "Nour",
            "stage": StageName.POSTPARTUM,
            "birth_date": today - timedelta(days=DAYS_SINCE_BIRTH),
            "delivery_type": DeliveryType.VAGINAL,
        },
        "general": {"display_name": "Sofia"},
        "father": {
            "display_name": "Daniel",
            "level": UserLevel.INTERMEDIATE,
            "preferred_audience": Audience.FATHERS,
        },
        "expired": {"display_name": "Emma"},
        "coach": {"display_name": "Amara", "role": Role.COACH},
        "admin": {"display_name": "Fernwell team", "role": Role.COACH, "is_superuser": True},
    }


def create_account(
    name: str,
    *,
    password_hash: str,
    role: str = Role.MEMBER,
    is_superuser: bool = False,
    stage: str = StageName.GENERAL,
    **profile_fields: Any,
) -> User:
    created_at = timezone.now() - timedelta(days=90)
    user = User.objects.create(
        email=f"{name}@{EMAIL_DOMAIN}",
        password=password_hash,
        role=role,
        is_staff=role == Role.COACH,
        is_superuser=is_superuser,
        created_at=created_at,
        health_data_consent_at=created_at,
    )
    create_profile_records(user=user, stage=stage, **profile_fields)
    return user
