"""Reads an .xlsx or .csv file into rows of text, keyed by column name."""

import csv
import io
import zipfile
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from pathlib import PurePath
from xml.etree.ElementTree import ParseError

import openpyxl
from django.core.files.uploadedfile import UploadedFile

from console.spreadsheets.columns import PROGRAM_HEADERS, SESSION_HEADERS, normalize_label

MAX_FILE_MEGABYTES = 5
MAX_UNZIPPED_MEGABYTES = 50
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 50
CSV_DELIMITERS = ",;\t"
COLUMN_NAME_BY_LABEL = {
    normalize_label(header): name for name, header in (SESSION_HEADERS | PROGRAM_HEADERS).items()
}
KEY_COLUMN_NAMES = {"id", "file_name"}
NO_HEADER_MESSAGE = (
    "No header row was found. It needs “File name” or “Session ID”, and at least one more column "
    "such as “Title”. The exported spreadsheet shows every column."
)


class SpreadsheetError(Exception):
    """The whole file is unusable. Its message is the cause, in words for a coach."""


@dataclass(frozen=True)
class Row:
    location: str
    cells: dict[str, str]


@dataclass
class Spreadsheet:
    rows: list[Row] = field(default_factory=list)
    # The sheets and columns that were ignored.
    notices: list[str] = field(default_factory=list)


def read_spreadsheet(file: "UploadedFile[bytes]") -> Spreadsheet:
    if (file.size or 0) > MAX_FILE_MEGABYTES * 1024**2:
        raise SpreadsheetError(f"This file is larger than {MAX_FILE_MEGABYTES} MB.")
    extension = PurePath(file.name or "").suffix.lower()
    if extension == ".xlsx":
        spreadsheet = read_workbook(file)
    elif extension in {".csv", ".tsv", ".txt"}:
        spreadsheet = read_csv(file)
    else:
        raise SpreadsheetError("Save the spreadsheet as an Excel workbook (.xlsx) or as CSV UTF-8.")
    if not spreadsheet.rows:
        raise SpreadsheetError("There are no rows under the header.")
    return spreadsheet


def read_workbook(file: "UploadedFile[bytes]") -> Spreadsheet:
    spreadsheet = Spreadsheet()
    has_header = False
    try:
        unzipped_size = sum(member.file_size for member in zipfile.ZipFile(file).infolist())
        if unzipped_size > MAX_UNZIPPED_MEGABYTES * 1024**2:
            raise SpreadsheetError(f"This workbook unpacks to over {MAX_UNZIPPED_MEGABYTES} MB.")
        for sheet in openpyxl.load_workbook(file, read_only=True, data_only=True).worksheets:
            # Some programs write a wrong sheet size, which read-only mode would trust.
            sheet.reset_dimensions()
            records = sheet.iter_rows(max_col=MAX_COLUMN_COUNT, values_only=True)
            if add_table(spreadsheet, records, location_prefix=f"{sheet.title}, row"):
                has_header = True
            else:
                spreadsheet.notices.append(f"The sheet “{sheet.title}” is ignored: no header row.")
    except (zipfile.BadZipFile, KeyError, OSError, ParseError, ValueError) as error:
        raise SpreadsheetError(
            "This workbook is damaged or has a password. Save it again as .xlsx."
        ) from error
    if not has_header:
        raise SpreadsheetError(NO_HEADER_MESSAGE)
    return spreadsheet


def read_csv(file: "UploadedFile[bytes]") -> Spreadsheet:
    try:
        text = file.read().decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise SpreadsheetError(
            "This file is not UTF-8 text. Save it as “CSV UTF-8” or as an Excel workbook (.xlsx)."
        ) from error

    spreadsheet = Spreadsheet()
    for delimiter in CSV_DELIMITERS:
        if not find_header(parse_csv(text, delimiter, is_strict=False)):
            continue
        add_table(spreadsheet, parse_csv(text, delimiter, is_strict=True), location_prefix="Row")
        return spreadsheet
    raise SpreadsheetError(NO_HEADER_MESSAGE)


def parse_csv(text: str, delimiter: str, *, is_strict: bool) -> Iterator[list[str]]:
    lines = io.StringIO(text, newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=is_strict)
    try:
        yield from reader
    except csv.Error as error:
        raise SpreadsheetError(
            f"Line {reader.line_num} has a misplaced quotation mark, or a cell is too long. "
            "Save the file again as an Excel workbook (.xlsx)."
        ) from error


def format_cells(record: Sequence[object]) -> list[str]:
    return ["" if value is None else str(value).strip() for value in record]


def find_header(records: Iterator[Sequence[object]]) -> tuple[int, list[str]] | None:
    """Consumes `records` through the header row, and returns its row number and cells."""
    for row_number, record in enumerate(records, start=1):
        headers = format_cells(record)
        names = set(map(get_column_name, headers)) - {None}
        if names & KEY_COLUMN_NAMES and len(names) > 1:
            return row_number, headers
    return None


def get_column_name(header: str) -> str | None:
    return COLUMN_NAME_BY_LABEL.get(normalize_label(header))


def add_table(
    spreadsheet: Spreadsheet, records: Iterable[Sequence[object]], *, location_prefix: str
) -> bool:
    """Adds the rows under the header to `spreadsheet`. Returns False when there is no header."""
    records = iter(records)
    header = find_header(records)
    if header is None:
        return False
    header_row_number, headers = header
    names = [get_column_name(text) for text in headers]
    for text, name in zip(headers, names, strict=True):
        if name and names.count(name) > 1:
            raise SpreadsheetError(f"The column “{text}” appears twice. Delete one of them.")
        if text and not name:
            spreadsheet.notices.append(f"The column “{text}” is not known, and is ignored.")

    for row_number, record in enumerate(records, start=header_row_number + 1):
        location = f"{location_prefix} {row_number}"
        values = format_cells(record)
        if not any(values):
            continue
        if any(values[len(names) :]):
            raise SpreadsheetError(
                f"{location} has more cells than the header. Put quotation marks around any "
                "value that contains the separator."
            )
        values += [""] * (len(names) - len(values))
        cells = {name: value for name, value in zip(names, values, strict=False) if name}
        spreadsheet.rows.append(Row(location, cells))
        if len(spreadsheet.rows) > MAX_ROW_COUNT:
            raise SpreadsheetError(f"This file has more than {MAX_ROW_COUNT:,} rows.")
    return True
