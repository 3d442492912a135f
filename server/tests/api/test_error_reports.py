from unittest.mock import Mock

import pytest
from django.db import OperationalError, connection

from tests.support.clients import get_error
from tests.support.records import create_note, create_operation

NOTE_TEXT = "Collect the prescription"
REDIS_PASSWORD = "redis-password-value"


@pytest.fixture(autouse=True)
def configure_reports(db, settings):
    redis_url = f"redis://:{REDIS_PASSWORD}@redis.invalid"
    settings.ADMINS = [("Operator", "operator@example.com")]
    settings.REDIS_URL = redis_url
    settings.CHANNEL_LAYERS = {**settings.CHANNEL_LAYERS, "unused": {"hosts": [redis_url]}}
    settings.CACHES = {
        **settings.CACHES,
        "unused": {**settings.CACHES["default"], "LOCATION": redis_url},
    }


@pytest.fixture
def failed_response(owner, board_id):
    """The response to a write that PostgreSQL refuses with an error that quotes the row."""
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE boards_note ADD CONSTRAINT refuse_notes CHECK (false)")
    return owner.send_operations(board_id, [create_operation(create_note(text=NOTE_TEXT))])


@pytest.fixture
def report(request, caplog, mailoutbox):
    """The log and the mail that `failed_response` causes."""
    request.getfixturevalue("failed_response")
    [mail] = mailoutbox
    return f"{caplog.text}\n{mail.subject}\n{mail.body}"


def test_unexpected_error_gets_a_json_response(failed_response):
    assert get_error(failed_response) == (500, "server_error")


def test_report_names_the_cause_and_its_location(report):
    assert 'violates check constraint "refuse_notes"' in report
    assert "commits.py" in report


def test_report_omits_note_text(report):
    assert NOTE_TEXT not in report


def test_report_omits_the_token(report, owner):
    assert owner.token not in report


def test_report_omits_the_redis_password(report):
    assert REDIS_PASSWORD not in report


def test_outage_sends_no_mail(anonymous, mailoutbox):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        anonymous.get("/health")

    assert mailoutbox == []
