from collections.abc import Iterable, Mapping
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ERROR_CODES, ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from catalogue.durations import format_duration
from catalogue.models import ProgramEntry, Session
from console.spreadsheets.columns import PROGRAM_HEADERS, SESSION_HEADERS, format_session_cells
from core.spreadsheet_text import is_formula

DEFAULT_COLUMN_WIDTH = 18
COLUMN_WIDTHS = {
    "file_name": 32,
    "title": 32,
    "description": 70,
    "is_recovery": 28,
    "program": 28,
    "session_title": 32,
}


def export_workbook() -> bytes:
    sessions = Session.objects.select_related("coach").order_by("title", "id")
    entries = ProgramEntry.objects.order_by("program__title", "week", "position").values_list(
        "program__title", "week", "session_id", "session__file_name", "session__title"
    )
    workbook = Workbook(write_only=True)
    add_sheet(workbook, "Sessions", SESSION_HEADERS, map(build_session_row, sessions))
    add_sheet(workbook, "Program weeks", PROGRAM_HEADERS, entries)
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_session_row(session: Session) -> list[str | float]:
    cells = {
        "id": session.id,
        "file_name": session.file_name,
        **format_session_cells(session),
        "duration": format_duration(session.duration_sec) if session.duration_sec else "",
        "status": session.get_status_display(),
    }
    return [cells[name] for name in SESSION_HEADERS]


def add_sheet(
    workbook: Workbook,
    title: str,
    headers: Mapping[str, str],
    rows: Iterable[Iterable[str | float]],
) -> None:
    sheet = workbook.create_sheet(title)
    sheet.freeze_panes = "A2"
    for index, name in enumerate(headers, start=1):
        width = COLUMN_WIDTHS.get(name, DEFAULT_COLUMN_WIDTH)
        sheet.column_dimensions[get_column_letter(index)].width = width
    header_cells = [WriteOnlyCell(sheet, header) for header in headers.values()]
    for cell in header_cells:
        cell.font = Font(bold=True)
    sheet.append(header_cells)
    for row in rows:
        sheet.append([build_cell(sheet, value) for value in row])


def build_cell(sheet: Any, value: str | float) -> Cell | str | float:
    if not isinstance(value, str):
        return value
    text = ILLEGAL_CHARACTERS_RE.sub("", value)
    if not is_formula(text) and text not in ERROR_CODES:
        return text
    cell = WriteOnlyCell(sheet, text)
    cell.data_type = "s"  # openpyxl would store "=1" as a formula and "#N/A" as an error.
    cell.quotePrefix = True  # It also stays text when a coach edits the cell.
    return cell
