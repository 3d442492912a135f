"""Fixtures for tests that reach real server processes over loopback."""

import json
from contextlib import ExitStack

import pytest
from django.core.management import call_command
from django.db import connection

from tests.support.clients import ApiClient, receive_message
from tests.support.processes import Server, get_database_url, run_processes


@pytest.fixture(scope="session")
def database_url(django_db_setup):
    return get_database_url(connection.settings_dict["NAME"])


@pytest.fixture(scope="module", autouse=True)
def flush_database(django_db_setup, django_db_blocker):
    """Delete the rows that server processes committed to the test database."""
    yield
    with django_db_blocker.unblock():
        call_command("flush", interactive=False)


@pytest.fixture(scope="session")
def server(database_url, tmp_path_factory):
    environment = {
        "DATABASE_URL": database_url,
        "DJANGO_SETTINGS_MODULE": "squeaky.settings.development",
    }
    server = Server(tmp_path_factory.mktemp("logs") / "server.log", environment)
    with run_processes(server):
        yield server


@pytest.fixture
def exit_stack():
    with ExitStack() as stack:
        yield stack


@pytest.fixture
def create_client(db, server, exit_stack):
    return lambda base_url=server.url: exit_stack.enter_context(ApiClient(base_url))


@pytest.fixture
def subscribe_client(exit_stack):
    """Return a function that opens a client's socket and waits for `ready`."""

    def subscribe_client(client):
        socket = exit_stack.enter_context(client.open_socket())
        socket.send(json.dumps({"token": client.token}))
        assert receive_message(socket) == {"type": "ready"}
        return socket

    return subscribe_client
