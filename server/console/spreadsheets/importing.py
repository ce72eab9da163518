"""Compares spreadsheet rows with the library, and applies all of the differences or none."""

from collections import defaultdict
from dataclasses import dataclass, field

from django.core.exceptions import ValidationError
from django.db import transaction
from django.template.defaultfilters import pluralize
from django.utils.text import Truncator

from catalogue.models import CatalogueVersion, Program, ProgramEntry, Session
from catalogue.publishing import get_max_week, get_session_errors, replace_program_entries
from console.spreadsheets.cells import CellParsers, SessionIndex, build_cell_parsers, parse_week
from console.spreadsheets.columns import EDITABLE_HEADERS, format_session_cells, normalize_name
from console.spreadsheets.reading import Row

# (session id, week) pairs in program order
Entries = list[tuple[str, int]]


@dataclass(frozen=True)
class RowError:
    location: str
    messages: list[str]


@dataclass(frozen=True)
class Difference:
    label: str
    old_value: str | float
    new_value: str | float


@dataclass(frozen=True)
class Change:
    title: str
    differences: list[Difference]


@dataclass
class ImportPlan:
    errors: list[RowError] = field(default_factory=list)
    changes: list[Change] = field(default_factory=list)
    sessions: list[Session] = field(default_factory=list)
    entries_by_program_id: dict[str, Entries] = field(default_factory=dict)

    @property
    def summary(self) -> str:
        counts = {"session": len(self.sessions), "program": len(self.entries_by_program_id)}
        return (
            " and ".join(
                f"{count} {noun}{pluralize(count)}" for noun, count in counts.items() if count
            )
            or "nothing"
        )


@transaction.atomic
def apply_import(rows: list[Row]) -> ImportPlan:
    """Writes nothing when the returned plan has errors."""
    # Every catalogue write takes this lock, so the plan cannot go stale before it is written.
    CatalogueVersion.objects.select_for_update().first()
    plan = plan_import(rows)
    if not plan.errors:
        # An upsert: bulk_update builds a CASE for every cell and is many times slower.
        Session.objects.bulk_create(
            plan.sessions,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=list(EDITABLE_HEADERS),
        )
        replace_program_entries(entries_by_program_id=plan.entries_by_program_id)
    return plan


def plan_import(rows: list[Row]) -> ImportPlan:
    plan = ImportPlan()
    session_index = SessionIndex()
    plan_sessions(plan, [row for row in rows if "program" not in row.cells], session_index)
    plan_programs(plan, [row for row in rows if "program" in row.cells], session_index)
    return plan


def plan_sessions(plan: ImportPlan, rows: list[Row], session_index: SessionIndex) -> None:
    parsers = build_cell_parsers()
    location_by_session_id: dict[str, str] = {}
    for row in rows:
        try:
            session = session_index.find_session(row.cells)
            if session.id in location_by_session_id:
                raise ValidationError(f"The same video as {location_by_session_id[session.id]}.")
            location_by_session_id[session.id] = row.location
            old_cells = format_session_cells(session)
            update_session(session, row, parsers)
        except ValidationError as error:
            plan.errors.append(RowError(row.location, error.messages))
            continue
        differences = [
            Difference(EDITABLE_HEADERS[name], old_cells[name], value)
            for name, value in format_session_cells(session).items()
            if value != old_cells[name]
        ]
        if differences:
            plan.sessions.append(session)
            plan.changes.append(Change(session.title, differences))


def update_session(session: Session, row: Row, parsers: CellParsers) -> None:
    """Sets the fields that `row` has a column for, in memory. Raises every problem of the row."""
    messages = []
    if "week" in row.cells:
        messages.append("A sheet with a Week column also needs a Program column.")
    for name, parse_cell in parsers.items():
        if name not in row.cells:
            continue
        try:
            setattr(session, name, parse_cell(row.cells[name]))
        except ValidationError as error:
            quoted_text = f" “{Truncator(row.cells[name]).chars(40)}”" if row.cells[name] else ""
            messages.append(f"{EDITABLE_HEADERS[name]}{quoted_text}: {error.messages[0]}")
    messages += [
        f"{EDITABLE_HEADERS[name]}: {message}"
        for name, message in get_session_errors(session).items()
    ]
    if messages:
        raise ValidationError(messages)


def plan_programs(plan: ImportPlan, rows: list[Row], session_index: SessionIndex) -> None:
    """Each program that `rows` name gets exactly the sessions listed for it."""
    programs_by_title = {normalize_name(item.title): item for item in Program.objects.all()}
    weeks_by_program: dict[Program, dict[str, int]] = defaultdict(dict)
    for row in rows:
        try:
            program = find_program(programs_by_title, row)
            week = parse_week(row.cells.get("week", ""), max_week=get_max_week(program.schedule))
            session = session_index.find_session(row.cells)
            if session.id in weeks_by_program[program]:
                raise ValidationError(f"“{session}” is already in “{program}”.")
        except ValidationError as error:
            plan.errors.append(RowError(row.location, error.messages))
            continue
        weeks_by_program[program][session.id] = week

    stored_entries: dict[str, Entries] = defaultdict(list)
    for entry in ProgramEntry.objects.filter(program__in=weeks_by_program):
        stored_entries[entry.program_id].append((entry.session_id, entry.week))
    for program, weeks in weeks_by_program.items():
        entries = sorted(weeks.items(), key=lambda entry: entry[1])
        if entries != stored_entries[program.id]:
            plan.entries_by_program_id[program.id] = entries
            differences = compare_weeks(stored_entries[program.id], entries, session_index)
            plan.changes.append(Change(f"{program.title} (program)", differences))


def find_program(programs_by_title: dict[str, Program], row: Row) -> Program:
    if unused_names := row.cells.keys() & (EDITABLE_HEADERS.keys() - {"title"}):
        header = EDITABLE_HEADERS[min(unused_names)]
        raise ValidationError(f"“{header}” and “Program” must be on separate sheets.")
    title = row.cells["program"]
    if not title:
        raise ValidationError("The Program cell is empty.")
    if normalize_name(title) not in programs_by_title:
        raise ValidationError(f"There is no program “{title}”. Add it under Programs first.")
    return programs_by_title[normalize_name(title)]


def compare_weeks(
    old_entries: Entries, new_entries: Entries, session_index: SessionIndex
) -> list[Difference]:
    def format_week(entries: Entries, week: int) -> str:
        session_ids = [session_id for session_id, entry_week in entries if entry_week == week]
        return ", ".join(session_index.sessions_by_id[key].title for key in session_ids)

    differences = [
        Difference(f"Week {week}", format_week(old_entries, week), format_week(new_entries, week))
        for week in sorted({week for _, week in old_entries + new_entries})
    ]
    return [item for item in differences if item.old_value != item.new_value]
