"""Turns the text of a cell into a value, or raises ValidationError with the cause."""

import re
from collections import defaultdict
from collections.abc import Callable, Mapping
from functools import partial
from pathlib import PurePath
from typing import Any

from django.core.exceptions import ValidationError
from django.db.models import TextChoices
from django.utils.text import get_text_list

from catalogue.choices import Activity, Audience, Equipment, SessionLevel
from catalogue.models import Coach, Session
from console.fields import MetField
from console.spreadsheets.columns import normalize_label, normalize_name

CellParsers = dict[str, Callable[[str], Any]]

ANSWERS = {
    **dict.fromkeys(["yes", "y", "true", "1"], True),
    **dict.fromkeys(["no", "n", "false", "0"], False),
    "": None,
}


def build_cell_parsers() -> CellParsers:
    """Returns a parser for each field of EDITABLE_HEADERS."""
    coaches = {normalize_name(coach.name): coach for coach in Coach.objects.all()}
    return {
        "title": build_text_parser("title"),
        "description": build_text_parser("description"),
        "coach": partial(parse_coach, coaches),
        "audience": partial(parse_choice, Audience),
        "level": lambda text: text and parse_choice(SessionLevel, text),
        "activity": lambda text: text and parse_choice(Activity, text),
        "equipment": parse_equipment,
        "met": MetField().clean,
        "is_low_impact": parse_answer,
        "is_recovery": parse_answer,
    }


def build_text_parser(field_name: str) -> Callable[[str], Any]:
    model_field: Any = Session._meta.get_field(field_name)
    clean_text: Callable[[str], Any] = model_field.formfield().clean
    return clean_text


def parse_choice(choices: type[TextChoices], text: str) -> str:
    for choice in choices:
        if normalize_label(text) == normalize_label(choice.value):
            return choice.value
    raise ValidationError(f"Use {get_text_list(choices.labels)}.")


def parse_equipment(text: str) -> list[str]:
    parts = filter(str.strip, re.split(r"[,;+/&|\n]|\band\b", text, flags=re.IGNORECASE))
    values = {parse_choice(Equipment, part) for part in parts}
    return [value for value in Equipment.values if value in values]


def parse_answer(text: str) -> bool | None:
    if text.casefold() not in ANSWERS:
        raise ValidationError("Use Yes or No.")
    return ANSWERS[text.casefold()]


def parse_coach(coaches: Mapping[str, Coach], text: str) -> Coach | None:
    if text and normalize_name(text) not in coaches:
        raise ValidationError("There is no coach of this name. Add them under Coaches first.")
    return coaches.get(normalize_name(text))


def parse_week(text: str, *, max_week: int) -> int:
    match = re.fullmatch(r"(?:week\s*)?([0-9]{1,3})(?:[.,]0+)?", text, flags=re.IGNORECASE)
    if not match or not 1 <= int(match[1]) <= max_week:
        raise ValidationError(f"Week “{text}”: use a whole number from 1 to {max_week}.")
    return int(match[1])


class SessionIndex:
    """Finds the session of a row, by Session ID or else by file name, with one query in all."""

    def __init__(self) -> None:
        self.sessions_by_id = Session.objects.select_related("coach").in_bulk()
        self.sessions_by_file_name: dict[str, list[Session]] = defaultdict(list)
        for session in self.sessions_by_id.values():
            file_name = normalize_name(session.file_name)
            # File managers hide the extension, so a coach may leave it out.
            for name in {file_name, PurePath(file_name).stem}:
                self.sessions_by_file_name[name].append(session)

    def find_session(self, cells: Mapping[str, str]) -> Session:
        if session_id := cells.get("id"):
            if session_id.lower() not in self.sessions_by_id:
                raise ValidationError(f"No session has the ID “{session_id}”.")
            return self.sessions_by_id[session_id.lower()]

        file_name = cells.get("file_name")
        if not file_name:
            raise ValidationError("Give a File name or a Session ID.")
        sessions = self.sessions_by_file_name.get(normalize_name(file_name), [])
        if not sessions:
            raise ValidationError(f"No uploaded video is named “{file_name}”. Upload it first.")
        if len(sessions) > 1:
            raise ValidationError(
                f"{len(sessions)} videos are named “{file_name}”. Give its Session ID."
            )
        return sessions[0]
