from unittest.mock import Mock

from django.db import OperationalError, connection

from tests.support.clients import get_error


def test_health_is_ok_when_the_database_answers(anonymous):
    assert anonymous.get("/health").json() == {"status": "ok"}


def test_health_is_unavailable_when_the_database_fails(anonymous):
    with connection.execute_wrapper(Mock(side_effect=OperationalError)):
        response = anonymous.get("/health")

    assert get_error(response) == (503, "service_unavailable")
