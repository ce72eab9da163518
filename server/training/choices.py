from django.db import models


class StageName(models.TextChoices):
    PREGNANT = "pregnant"
    POSTPARTUM = "postpartum"
    GENERAL = "general"


class UserLevel(models.TextChoices):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class DeliveryType(models.TextChoices):
    VAGINAL = "vaginal"
    CAESAREAN = "caesarean"


class Units(models.TextChoices):
    METRIC = "metric"
    IMPERIAL = "imperial"


class EnrollmentStatus(models.TextChoices):
    ACTIVE = "active"
    COMPLETED = "completed"
    LEFT = "left"


class PlanStatus(models.TextChoices):
    """The app derives `missed` from the time and the logs, so it is never stored."""

    PLANNED = "planned"
    DONE = "done"


class ReminderMinutes(models.IntegerChoices):
    NONE = 0
    QUARTER_HOUR = 15
    HOUR = 60
