from datetime import date, timedelta

from training.choices import StageName

MAX_TIME_SINCE_DUE_DATE = timedelta(weeks=2)
MAX_TIME_UNTIL_DUE_DATE = timedelta(weeks=42)
TIME_ZONE_TOLERANCE = timedelta(days=1)


def get_stage_errors(
    *,
    stage: str,
    due_date: date | None,
    birth_date: date | None,
    earliest_today: date,
    latest_today: date,
) -> dict[str, str]:
    """Returns a message per invalid field.

    A date is valid if it could have been entered on any UTC day from `earliest_today` to
    `latest_today`.
    """
    errors = {}
    if due_date is None:
        if stage == StageName.PREGNANT:
            errors["due_date"] = "Choose your due date."
    elif (
        earliest_today - due_date > MAX_TIME_SINCE_DUE_DATE + TIME_ZONE_TOLERANCE
        or due_date - latest_today > MAX_TIME_UNTIL_DUE_DATE + TIME_ZONE_TOLERANCE
    ):
        errors["due_date"] = "Choose a due date from 2 weeks ago to 42 weeks ahead."

    if birth_date is None:
        if stage == StageName.POSTPARTUM:
            errors["birth_date"] = "Choose the date you gave birth."
    elif birth_date - latest_today > TIME_ZONE_TOLERANCE:
        errors["birth_date"] = "The birth date can’t be in the future."
    return errors
