"""The columns of the two sheets, and how a session's values are written as cells."""

import re
import unicodedata

from catalogue.choices import Equipment
from catalogue.models import Session

# Session field name: header
EDITABLE_HEADERS = {
    "title": "Title",
    "description": "Description",
    "coach": "Coach",
    "audience": "Audience",
    "level": "Level",
    "activity": "Activity",
    "equipment": "Equipment",
    "met": "MET",
    "is_low_impact": "Low impact",
    "is_recovery": "Safe before postnatal check",
}
SESSION_HEADERS = {
    "id": "Session ID",
    "file_name": "File name",
    **EDITABLE_HEADERS,
    "duration": "Length (read only)",
    "status": "Status (read only)",
}
PROGRAM_HEADERS = {
    "program": "Program",
    "week": "Week",
    "id": "Session ID",
    "file_name": "File name",
    "session_title": "Session (read only)",
}


def normalize_label(text: str) -> str:
    """Makes headers and choices comparable whatever their case, accents, spacing or punctuation."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKD", text).casefold())


def normalize_name(name: str) -> str:
    """Ignores case, spacing and Unicode form, and keeps "a-1.mp4" apart from "a_1.mp4"."""
    return " ".join(unicodedata.normalize("NFC", name).casefold().split())


def format_session_cells(session: Session) -> dict[str, str | float]:
    """Returns the values of EDITABLE_HEADERS as a coach reads and types them."""
    answers = {True: "Yes", False: "No", None: ""}
    return {
        "title": session.title,
        "description": session.description.replace("\r\n", "\n"),
        "coach": session.coach.name if session.coach else "",
        "audience": session.get_audience_display(),
        "level": session.get_level_display(),
        "activity": session.get_activity_display(),
        "equipment": ", ".join(item.label for item in Equipment if item in session.equipment),
        "met": session.met or "",
        "is_low_impact": answers[session.is_low_impact],
        "is_recovery": answers[session.is_recovery],
    }
