from collections.abc import Iterable, Mapping
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.cell.cell import ILLEGAL_CHARACTERS_RE
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter

from catalogue.models import ProgramEntry, Session
from catalogue.upload_files import format_duration
from console.spreadsheets.columns import PROGRAM_HEADERS, SESSION_HEADERS, format_session_cells

DEFAULT_COLUMN_WIDTH = 18
COLUMN_WIDTHS = {
    "file_name": 32,
    "title": 32,
    "description": 70,
    "is_recovery": 28,
    "program": 28,
    "session_title": 32,
}
FORMULA_PREFIXES = ("=", "+", "-", "@")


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


def build_cell(sheet: Any, value: str | float) -> Cell | float:
    if not isinstance(value, str):
        return value
    cell = WriteOnlyCell(sheet, ILLEGAL_CHARACTERS_RE.sub("", value))
    cell.data_type = "s"  # openpyxl would store text that starts with "=" as a formula.
    if value.startswith(FORMULA_PREFIXES):
        cell.quotePrefix = True  # It also stays text when a coach edits the cell.
    return cell
