import json

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from catalogue.models import Program
from catalogue.tests.factories import ProgramFactory, SessionFactory
from catalogue.tests.media import create_jpeg

pytestmark = pytest.mark.django_db


def save_program(client, program, weeks, **fields):
    body = {
        "title": "Daily Pilates",
        "description": "Short sessions.",
        "audience": "mothers",
        "level": "beginner",
        "kind": "weeks",
        "schedule": "self_paced",
        "weeks": json.dumps(weeks),
    }
    path = f"{program.id}/change" if program else "add"
    return client.post(f"/console/catalogue/program/{path}/", body | fields, follow=True)


def get_entries(program):
    return list(program.entries.values_list("session_id", "week"))


def test_coach_builds_and_publishes_a_program(coach_client, anonymous_client):
    SessionFactory(id="a")
    SessionFactory(id="b")

    save_program(coach_client, None, [["b"], [], ["a"]], picture=create_jpeg(), _publish="")

    assert anonymous_client.get("/catalogue").json()["programs"][0]["weekIndex"] == {"b": 1, "a": 3}


def test_saving_reorders_the_sessions(coach_client):
    program = ProgramFactory(weeks=[[SessionFactory(id="a"), SessionFactory(id="b")]])

    save_program(coach_client, program, [["b", "a"]])

    assert get_entries(program) == [("b", 1), ("a", 1)]


def test_builder_opens_with_the_stored_weeks(coach_client):
    program = ProgramFactory(weeks=[[SessionFactory(id="a")], [], [SessionFactory(id="b")]])

    response = coach_client.get(f"/console/catalogue/program/{program.id}/change/")

    assert response.context["adminform"].form.initial["weeks"] == [["a"], [], ["b"]]


def test_library_rounds_630_seconds_to_11_minutes(coach_client):
    SessionFactory(duration_sec=630)

    [entry] = coach_client.get("/console/catalogue/program/add/").context["library"]

    assert entry["detail"].startswith("11 min · ")


def test_empty_program_is_saved_but_not_published(coach_client):
    response = save_program(coach_client, None, [], _publish="")

    assert Program.objects.get().status == "draft"
    assert "It still needs a picture and a published session." in response.text


@pytest.mark.parametrize(
    ("weeks", "message"),
    [
        ([["a"], ["a"]], "only once in a program"),
        ([["unknown"]], "has been deleted"),
        ([[]] * 40 + [["a"]], "40 weeks at most"),
        ({"a": 1}, "could not be read"),
    ],
)
def test_invalid_weeks_are_refused(coach_client, weeks, message):
    program = ProgramFactory(weeks=[[SessionFactory(id="a")]])

    assert message in save_program(coach_client, program, weeks, schedule="pregnancy").text
    assert get_entries(program) == [("a", 1)]


def test_title_of_another_program_is_refused(coach_client):
    ProgramFactory(title="daily pilates")

    assert "already a program with this title" in save_program(coach_client, None, []).text


def test_saving_takes_the_same_queries_for_any_session_count(coach_client):
    program = ProgramFactory(title="Daily Pilates", description="Short sessions.")

    def count_queries(session_count):
        weeks = [[session.id] for session in SessionFactory.create_batch(session_count)]
        with CaptureQueriesContext(connection) as queries:
            save_program(coach_client, program, weeks)
        return len(queries)

    count_queries(1)  # Fills Django's content type cache.
    assert count_queries(2) == count_queries(30)
