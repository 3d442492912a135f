import os
import subprocess
import sys
from io import StringIO

import pytest
from django.core.management import call_command

from tests.support.processes import SERVER_DIRECTORY, create_production_environment


def run_deployment_check(*omitted_variables):
    """Run `check --deploy` with the default settings module. It opens no connection."""
    environment = {**os.environ, **create_production_environment("redis://redis.invalid")}
    for name in ("DJANGO_SETTINGS_MODULE", *omitted_variables):
        del environment[name]
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


def test_default_settings_pass_the_deployment_check():
    result = run_deployment_check()

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", ["DATABASE_URL", "PUBLIC_URL", "REDIS_URL", "SECRET_KEY"])
def test_required_variable_has_no_default(name):
    assert f"Set the {name} environment variable" in run_deployment_check(name).stderr


@pytest.mark.django_db
def test_no_migration_is_pending():
    output = StringIO()

    call_command("makemigrations", dry_run=True, stdout=output)

    assert output.getvalue() == "No changes detected\n"


def test_openapi_file_is_current():
    output = StringIO()

    call_command("spectacular", validate=True, fail_on_warn=True, stdout=output)

    assert output.getvalue() == (SERVER_DIRECTORY / "openapi.yaml").read_text(), (
        "Run `python manage.py spectacular --file openapi.yaml`."
    )


@pytest.mark.parametrize(
    ("origin", "expected"), [("http://localhost:8082", True), ("https://example.com", False)]
)
def test_development_settings_allow_only_local_origins(anonymous, origin, expected):
    response = anonymous.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == expected
