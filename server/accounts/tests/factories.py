from datetime import timedelta

import factory
from django.utils import timezone

from accounts.models import Role, User
from billing.models import Entitlement
from training.services import create_profile_records

PASSWORD = "quiet fern morning"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User
        skip_postgeneration_save = True

    class Params:
        is_coach = factory.Trait(role=Role.COACH, is_staff=True)

    email = factory.Sequence(lambda index: f"member{index}@example.com")
    password = factory.django.Password(PASSWORD)

    @factory.post_generation
    def profile_records(self, create, has_records, **fields):
        """`profile_records__display_name="Ana"` sets a field; `profile_records=False` skips."""
        if has_records is not False:
            create_profile_records(user=self, **{"stage": "general", **fields})

    @factory.post_generation
    def is_entitled(self, create, is_entitled):
        if is_entitled:
            Entitlement.objects.create(
                user=self, subscription_ends_at=timezone.now() + timedelta(days=30)
            )
