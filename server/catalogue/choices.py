from django.db import models


class PublicationStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    # Published once, so members' records may refer to it.
    WITHDRAWN = "withdrawn", "Unpublished"


class SessionLevel(models.TextChoices):
    PREGNANCY = "pregnancy"
    POSTPARTUM = "postpartum"
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class Activity(models.TextChoices):
    CARDIO = "cardio"
    STRENGTH = "strength"
    PILATES = "pilates"
    YOGA = "yoga"
    BARRE = "barre"
    STRETCHING = "stretching"
    RUNNING = "running"
    RELAXATION = "relaxation"
    KIDS_DANCE = "kids_dance", "Kids dance"
    KIDS_YOGA = "kids_yoga", "Kids yoga"
    KIDS_FITNESS = "kids_fitness", "Kids fitness"
    FUNCTIONAL = "functional"


class Equipment(models.TextChoices):
    NONE = "none"
    MAT = "mat"
    DUMBBELLS = "dumbbells"
    BAND = "band"


class Audience(models.TextChoices):
    MOTHERS = "mothers"
    FATHERS = "fathers"
    CHILDREN = "children"


class ProgramKind(models.TextChoices):
    WEEKS = "weeks", "A number of weeks"
    SESSIONS = "sessions", "A number of sessions"


class ProgramSchedule(models.TextChoices):
    SELF_PACED = "self_paced", "At the member’s own pace"
    PREGNANCY = "pregnancy", "By week of pregnancy"
    POSTPARTUM = "postpartum", "By week since the birth"


class UploadStatus(models.TextChoices):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"
    # A newer upload of the same session took over.
    SUPERSEDED = "superseded", "Replaced"
