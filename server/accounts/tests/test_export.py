import csv
import io
import json
from zipfile import ZipFile

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts import export
from accounts.export import EXPORT_TABLES
from accounts.tests.user_data import (
    PHOTO_BYTES,
    create_photo,
    create_user_data,
    create_workout_log,
    get_user_foreign_keys,
)
from catalogue.tests.factories import SessionFactory
from core.files import get_private_storage

# The foreign keys to User whose rows are not data that she stored.
NOT_EXPORTED = {
    "accounts.DeviceSession.user",  # credentials
    "accounts.PasswordResetCode.user",  # credentials
    "admin.LogEntry.user",  # the console's history of a coach's edits
    "comments.UserBlock.blocked_user",  # another member's choice
    "progress.DeletedPhoto.user",  # ids of deleted photos
    "sync.SyncState.user",  # a counter
    "sync.Tombstone.user",  # ids of deleted records
}


def download_export(client):
    return ZipFile(io.BytesIO(b"".join(client.get("/me/export").streaming_content)))


def read_json(archive, table_name):
    return json.loads(archive.read(f"json/{table_name}.json"))


def read_csv(archive, table_name):
    text = archive.read(f"spreadsheets/{table_name}.csv").decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def count_export_queries(client):
    with CaptureQueriesContext(connection) as queries:
        download_export(client)
    return len(queries)


def test_every_model_that_points_at_a_user_is_exported_or_listed_as_not_exported():
    exported = {f"{table.model._meta.label}.{table.user_field_name}" for table in EXPORT_TABLES}

    assert {str(field) for field in get_user_foreign_keys()} - exported == NOT_EXPORTED


def test_each_table_holds_her_row_and_nobody_elses(user, other_user, user_client):
    create_user_data(user)
    create_user_data(other_user)

    archive = download_export(user_client)

    for table in EXPORT_TABLES:
        row_counts = (len(read_json(archive, table.name)), len(read_csv(archive, table.name)))
        assert row_counts == (1, 1), table.name


def test_log_is_exported_with_its_session_title(user, user_client):
    create_workout_log(user, SessionFactory(title="Core pilates"), loads_kg=2.5)

    [log] = read_json(download_export(user_client), "workout_logs")

    assert (log["sessionTitle"], log["calories"], log["loadsKg"]) == ("Core pilates", 140, 2.5)


def test_rows_of_several_chunks_are_all_exported(user, user_client, monkeypatch):
    monkeypatch.setattr(export, "QUERY_CHUNK_SIZE", 2)
    for _ in range(5):
        create_workout_log(user, SessionFactory())

    archive = download_export(user_client)

    assert len(read_json(archive, "workout_logs")) == len(read_csv(archive, "workout_logs")) == 5


def test_only_her_photos_are_included(user, other_user, user_client):
    photo = create_photo(user)
    create_photo(other_user)

    archive = download_export(user_client)

    photos = {name: archive.read(name) for name in archive.namelist() if name.endswith(".jpg")}
    assert photos == {f"photos/2027-06-12-side-{photo.record_id}.jpg": PHOTO_BYTES}


def test_photo_deleted_during_the_export_leaves_a_valid_archive(user, user_client):
    get_private_storage().delete(create_photo(user).get_file_name())

    assert download_export(user_client).testzip() is None


def test_password_hash_is_not_exported(user, user_client):
    archive = download_export(user_client)

    assert [name for name in archive.namelist() if user.password in str(archive.read(name))] == []


@pytest.mark.parametrize("note", ["=1+1", "+33 6 12", "-2 kg", "@coach", "\t=1+1", "＝1+1"])
def test_note_that_looks_like_a_formula_is_text_in_the_spreadsheet(user, user_client, note):
    create_workout_log(user, SessionFactory(), note=note)

    archive = download_export(user_client)

    assert read_csv(archive, "workout_logs")[0]["note"] == f"'{note}"
    assert read_json(archive, "workout_logs")[0]["note"] == note


def test_quotes_line_breaks_and_emoji_survive_in_the_spreadsheet(user, user_client):
    create_workout_log(user, SessionFactory(), note='Très "dur",\nmais 💪')

    [log] = read_csv(download_export(user_client), "workout_logs")

    assert log["note"] == 'Très "dur",\nmais 💪'


def test_query_count_does_not_grow_with_the_row_count(user, user_client):
    download_export(user_client)
    query_count = count_export_queries(user_client)
    for _ in range(5):
        create_workout_log(user, SessionFactory())
        create_photo(user)

    assert count_export_queries(user_client) == query_count


def test_export_is_an_uncached_attachment(user_client):
    response = user_client.get("/me/export", HTTP_ACCEPT="application/zip")

    assert response["Content-Disposition"].startswith('attachment; filename="fernwell-export-')
    assert response["Cache-Control"] == "no-store"


def test_export_needs_authentication(anonymous_client):
    assert anonymous_client.get("/me/export").status_code == 401
