"""Scale-out and faults, with two servers, Redis and a worker on the production settings."""

import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx
import pytest
from django.db import connection

from tests.support.clients import get_error, receive_message
from tests.support.processes import run_cluster, wait_until
from tests.support.records import create_note, get_values

APP_TIMEOUT_SECONDS = 10


@pytest.fixture(scope="module")
def cluster(database_url, tmp_path_factory):
    with run_cluster(database_url, tmp_path_factory.mktemp("logs")) as cluster:
        yield cluster


@pytest.fixture(scope="module")
def server(cluster):
    """The server of every client but `member`."""
    return cluster.servers[0]


@pytest.fixture
def member(cluster, create_client, owner, board_id):
    return owner.add_member(board_id, create_client(cluster.servers[1].url).register_member("Mia"))


def test_edit_crosses_between_servers(owner, member, board_id, subscribe_client):
    socket = subscribe_client(member)

    owner.send_records(board_id, create_note(text="Rice"))

    assert receive_message(socket, "changes")["notes"][0]["text"] == "Rice"


def test_notification_crosses_through_the_worker(owner, member, board_id, subscribe_client):
    socket = subscribe_client(member)

    owner.send_records(board_id, create_note(text="Rice"))

    [event] = receive_message(socket, "events")["events"]
    assert (event["actorName"], event["type"], event["noteText"]) == ("Olga", "note_added", "Rice")


def test_notification_waits_for_a_restarted_worker(
    cluster, owner, member, board_id, subscribe_client
):
    socket = subscribe_client(member)

    with cluster.worker.simulate_outage():
        owner.send_records(board_id, create_note(text="Rice"))

    assert receive_message(socket, "events")["events"][0]["noteText"] == "Rice"


def test_killing_a_server_loses_no_acknowledged_edit(server, owner, board_id):
    acknowledged_ids = set()

    def write_until_disconnected():
        with suppress(httpx.TransportError):
            while True:
                note = create_note()
                owner.send_records(board_id, note)
                acknowledged_ids.add(note["id"])

    with ThreadPoolExecutor() as executor:
        writer = executor.submit(write_until_disconnected)
        wait_until(lambda: len(acknowledged_ids) >= 10, "10 edits are acknowledged")
        with server.simulate_outage():
            writer.result()

    assert acknowledged_ids <= set(get_values(owner.get_notes(board_id), "id"))


def test_requests_succeed_after_postgresql_drops_the_connections(owner, board_id):
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = 'squeaky-cluster'"
        )
        assert cursor.rowcount > 0

    assert owner.send_records(board_id, create_note()) == {"revision": 1, "rejected": []}


def test_killing_redis_loses_no_edit_or_event(cluster, owner, member, board_id):
    owner.send_records(board_id, create_note(text="Before"))
    with cluster.redis.simulate_outage():
        owner.send_records(board_id, create_note(text="During"))
    owner.send_records(board_id, create_note(text="After"))

    changes = member.get_changes(board_id)
    assert get_values(changes["notes"], "text") == ["Before", "During", "After"]
    assert get_values(changes["events"], "noteText") == ["Before", "During", "After"]


def test_polling_works_without_redis(cluster, owner, member, board_id):
    with cluster.redis.simulate_outage():
        owner.send_records(board_id, create_note(text="Rice"))

        assert member.get_note_texts(board_id) == ["Rice"]


def test_registration_is_unavailable_without_redis(cluster, anonymous):
    with cluster.redis.simulate_outage():
        assert get_error(anonymous.post("/members")) == (503, "service_unavailable")


def test_write_is_acknowledged_while_redis_is_stalled(cluster, member, board_id, exit_stack):
    member.timeout = APP_TIMEOUT_SECONDS
    cluster.redis.popen.send_signal(signal.SIGSTOP)
    exit_stack.callback(cluster.redis.popen.send_signal, signal.SIGCONT)

    assert member.send_records(board_id, create_note()) == {"revision": 1, "rejected": []}


def test_open_socket_is_notified_again_after_redis_restarts(
    cluster, owner, member, board_id, subscribe_client
):
    socket = subscribe_client(member)
    with cluster.redis.simulate_outage():
        owner.send_records(board_id, create_note(text="During"))

    # Messages are lost until each process has reconnected, so the edit is repeated.
    with ThreadPoolExecutor() as executor:
        message = executor.submit(receive_message, socket, "events")

        def edit_and_check_delivery():
            owner.send_records(board_id, create_note(text="After"))
            return message.done()

        wait_until(edit_and_check_delivery, "a notification arrives")

    assert message.result()["events"][0]["noteText"] == "After"


def test_logs_contain_no_token_note_text_or_invite_code(
    cluster, owner, member, board_id, invite_code, subscribe_client
):
    text = "Collect the prescription"
    socket = subscribe_client(member)
    member.get(f"/invites/{invite_code}")
    owner.send_records(board_id, create_note(text=text), create_note(text=text, position=None))
    receive_message(socket, "events")
    with cluster.redis.simulate_outage():
        owner.send_records(board_id, create_note(text=text))

    log = "".join(process.read_log() for process in [*cluster.servers, cluster.worker])

    assert "Socket messages were not published" in log
    assert [value for value in (owner.token, member.token, text, invite_code) if value in log] == []
