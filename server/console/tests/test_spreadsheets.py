from io import BytesIO

import openpyxl
import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from django.test.utils import CaptureQueriesContext

from catalogue.models import Session
from catalogue.tests.factories import ProgramFactory, SessionFactory

HEADER = "File name,Title,Activity,Equipment,MET,Low impact"
ROW = 'core flow.mp4,Café core,Kids yoga,"Mat, Band",2.8,No'


@pytest.fixture
def session(db):
    return SessionFactory(id="a", title="Old title", file_name="core flow.mp4")


@pytest.fixture
def preview(coach_client):
    def post_spreadsheet(content, file_name="sessions.csv"):
        content = content.encode() if isinstance(content, str) else content
        body = {"spreadsheet": SimpleUploadedFile(file_name, content)}
        return coach_client.post("/console/spreadsheets/", body)

    return post_spreadsheet


@pytest.fixture
def confirm(coach_client):
    return lambda preview_response: coach_client.post(
        "/console/spreadsheets/import", {"rows": preview_response.context["signed_rows"]}
    )


def get_errors(response):
    return [(error.location, *error.messages) for error in response.context["plan"].errors]


def download_export(client):
    return client.get("/console/spreadsheets/export").content


@pytest.mark.parametrize(
    "content",
    [
        f"{HEADER}\n{ROW}",
        f"\ufeff{HEADER}\r\n{ROW}\r\n",
        f"Spring shoot,,\n\n{HEADER}\n\n{ROW}\n,,,,,\n",
        f"{HEADER.replace(',', ';')}\ncore flow.mp4;Café core;Kids yoga;Mat, Band;2,8;No",
        f"{HEADER.replace(',', chr(9))}\ncore flow\tCafé core\tkids_yoga\tband + mat\t2.8\t0",
        f'{HEADER.upper()}\n CORE FLOW.MP4 , Café core ,KIDS YOGA, "mat and band",2.80,FALSE',
    ],
    ids=["plain", "BOM and CRLF", "title and empty rows", "semicolons", "tabs", "case and spaces"],
)
def test_csv_as_spreadsheets_save_it_gives_the_same_result(session, preview, confirm, content):
    confirm(preview(content))

    assert Session.objects.values_list("title", "activity", "equipment", "met", "is_low_impact")[
        0
    ] == ("Café core", "kids_yoga", ["mat", "band"], 2.8, False)


def test_preview_shows_old_and_new_values_and_saves_nothing(session, preview):
    response = preview("File name,Title\ncore flow.mp4,New title")

    assert '<td class="muted">Old title</td><td>New title</td>' in response.text
    assert Session.objects.get().title == "Old title"


def test_missing_column_leaves_its_field_alone(session, preview, confirm):
    confirm(preview("File name,Title\ncore flow.mp4,New title"))

    assert Session.objects.get().description == "Slow squats."


def test_one_bad_row_blocks_the_whole_import(session, preview, confirm):
    response = confirm(preview("File name,Title\ncore flow.mp4,New title\nother.mp4,Other"))

    assert get_errors(response) == [
        ("Row 3", "No uploaded video is named “other.mp4”. Upload it first.")
    ]
    assert Session.objects.get().title == "Old title"


@pytest.mark.parametrize(
    ("header", "value", "message"),
    [
        ("MET", "hard", "MET “hard”: Enter a number from 1 to 15, such as 3.5."),
        ("Low impact", "maybe", "Low impact “maybe”: Use Yes or No."),
        ("Low impact", "", "Low impact: Members can see this session, so this is needed."),
        ("Audience", "dads", "Audience “dads”: Use Mothers, Fathers or Children."),
        ("Title", "", "Title: This field is required."),
        ("Equipment", "none+mat", "Equipment: “None” cannot be combined with other equipment."),
        (
            "Coach",
            "Bo",
            "Coach “Bo”: There is no coach of this name. Add them under Coaches first.",
        ),
    ],
)
def test_bad_cell_is_named_with_its_row(session, preview, header, value, message):
    assert get_errors(preview(f"Session ID,{header}\na,{value}")) == [("Row 2", message)]


def test_two_rows_for_one_video_are_refused(session, preview):
    response = preview("File name,Title\ncore flow.mp4,One\ncore flow.mp4,Two")

    assert get_errors(response) == [("Row 3", "The same video as Row 2.")]


def test_ambiguous_file_name_is_refused(session, preview):
    SessionFactory(file_name="Core flow.mp4")

    assert "2 videos are named" in preview("File name,Title\ncore flow.mp4,One").text


def test_unknown_column_is_reported(session, preview):
    assert "“Levle” is not known" in preview("File name,Title,Levle\ncore flow.mp4,One,x").text


@pytest.mark.parametrize(
    ("content", "file_name", "message"),
    [
        ("File name,Title\na.mp4,Café".encode("cp1252"), "a.csv", "not UTF-8 text"),
        ("Name,Notes\na,b", "a.csv", "No header row was found"),
        ("File name,Title\n", "a.csv", "no rows under the header"),
        ("File name,MET\na.mp4,2,8", "a.csv", "Row 2 has more cells than the header"),
        ('File name,Title\na.mp4,"Open\nb.mp4,Two', "a.csv", "misplaced quotation mark"),
        ("File name,Title,title\na,b,c", "a.csv", "appears twice"),
        ("Not a workbook", "a.xlsx", "damaged or has a password"),
        ("Old format", "a.xls", "Save the spreadsheet as an Excel workbook"),
        ("x" * (5 * 1024**2 + 1), "a.csv", "larger than 5 MB"),
    ],
    ids=range(9),
)
def test_unusable_file_is_refused_with_the_cause(preview, content, file_name, message):
    assert message in preview(content, file_name).text


def test_program_gets_exactly_the_listed_sessions(session, preview, confirm):
    program = ProgramFactory(title="Daily Pilates", weeks=[[SessionFactory()]])
    SessionFactory(id="b", file_name="b.mov")

    confirm(preview("Program,Week,File name\ndaily pilates,2,core flow.mp4\nDaily Pilates,1,b.mov"))

    assert list(program.entries.values_list("session_id", "week")) == [("b", 1), ("a", 2)]


@pytest.mark.parametrize(
    ("rows", "message"),
    [
        ("Other,1,a", "There is no program “Other”. Add it under Programs first."),
        ("Bump,41,a", "Week “41”: use a whole number from 1 to 40."),
        ("Bump,1,a\nBump,2,a", "“Old title” is already in “Bump”."),
    ],
)
def test_bad_program_row_is_named(session, preview, rows, message):
    ProgramFactory(title="Bump", schedule="pregnancy")

    assert get_errors(preview(f"Program,Week,Session ID\n{rows}"))[0][1] == message


def test_importing_the_export_changes_nothing(coach_client, session, preview):
    ProgramFactory(weeks=[[session], [SessionFactory(title="=1+1", description="One\r\nTwo")]])
    SessionFactory(status="draft", coach=None, level="", equipment=[], met=None, is_recovery=None)

    assert "Nothing to change" in preview(download_export(coach_client), "library.xlsx").text


def test_edited_workbook_is_imported(coach_client, session, preview, confirm):
    workbook = openpyxl.load_workbook(BytesIO(download_export(coach_client)))
    workbook["Sessions"]["C2"] = "New title"
    buffer = BytesIO()
    workbook.save(buffer)

    confirm(preview(buffer.getvalue(), "library.xlsx"))

    assert Session.objects.get().title == "New title"


@pytest.mark.parametrize("title", ["#N/A", "=SUM(1,2)", "+1", "-1", "@A1"])
def test_exported_text_never_becomes_a_formula(coach_client, title):
    SessionFactory(title=title)

    cell = openpyxl.load_workbook(BytesIO(download_export(coach_client)))["Sessions"]["C2"]

    assert (cell.value, cell.data_type, cell.quotePrefix) == (title, "s", True)


def test_import_takes_the_same_queries_for_any_row_count(preview, confirm):
    def count_queries(row_count):
        rows = "\n".join(f"{item.id},New,Amara" for item in SessionFactory.create_batch(row_count))
        with CaptureQueriesContext(connection) as queries:
            confirm(preview(f"Session ID,Title,Coach\n{rows}"))
        return len(queries)

    assert count_queries(1) == count_queries(20)
