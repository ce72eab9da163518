import subprocess
import sys
from pathlib import Path

import pytest
from django.core.management import call_command

from accounts.models import User

SERVER_DIRECTORY = Path(__file__).parents[2]
SECRET = "3f9c1e7a5b2d8046" * 4


@pytest.fixture
def environment():
    """The operator's example file, with its secret filled in."""
    lines = (SERVER_DIRECTORY.parent / "deploy/fernwell.env.example").read_text().splitlines()
    variables = dict(line.split("=", 1) for line in lines if line and not line.startswith("#"))
    return variables | {"SECRET_KEY": SECRET}


def run_python(environment, *arguments):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_deployment_check_is_clean(environment):
    result = run_python(environment, "manage.py", "check", "--deploy", "--fail-level=WARNING")

    assert (result.stdout, result.stderr) == (
        "System check identified no issues (0 silenced).\n",
        "",
    )


@pytest.mark.parametrize("variable_name", ["SECRET_KEY", "DATABASE_URL", "EMAIL_URL"])
def test_server_refuses_to_start_without_a_required_variable(environment, variable_name):
    del environment[variable_name]

    result = run_python(environment, "-c", "import config.wsgi")

    assert f"Set the {variable_name} environment variable" in result.stderr


@pytest.mark.parametrize("variable_name", ["SECRET_KEY", "BILLING_EVENTS_SECRET"])
def test_server_refuses_to_start_with_a_short_secret(environment, variable_name):
    result = run_python(environment | {variable_name: "secret"}, "-c", "import config.wsgi")

    assert f"{variable_name} has 6 characters; the minimum is 50." in result.stderr


@pytest.mark.parametrize("path", ["/dev/mail", "/dev/billing/events"])
def test_development_routes_do_not_exist(user_client, path):
    assert user_client.post(path, {"type": "purchased"}).status_code == 404


def test_migrations_create_no_account(db):
    assert not User.objects.exists()


def test_migrations_match_the_models(db):
    # The command raises SystemExit when a model has changes without a migration.
    assert call_command("makemigrations", check=True, dry_run=True, verbosity=0) is None
