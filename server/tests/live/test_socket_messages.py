import json

import pytest

from tests.support.clients import receive_message
from tests.support.records import DATETIME, create_note, create_tombstone


def receive_pending_messages(socket, client):
    """Return what `socket` receives before a sentinel, which is caused by sharing a new board."""
    sentinel = {"type": "membership", "sharedBoardId": client.share_board()}
    return list(iter(lambda: receive_message(socket), sentinel))


@pytest.fixture
def membership_message(board_id):
    return {"type": "membership", "sharedBoardId": board_id}


@pytest.mark.parametrize("role", ["owner", "member"])
def test_commit_arrives_as_changes_returns_it(request, role, member, board_id, subscribe_client):
    client = request.getfixturevalue(role)
    cursor = member.send_records(board_id, create_note())["revision"]
    socket = subscribe_client(client)

    member.send_records(board_id, create_note(crossedAt=DATETIME), create_tombstone(create_note()))

    assert receive_message(socket) == {
        "type": "changes",
        "sharedBoardId": board_id,
        "since": cursor,
        **client.get_changes(board_id, cursor),
    }


def test_notification_reaches_every_device_of_a_member(owner, member, board_id, subscribe_client):
    sockets = [subscribe_client(owner), subscribe_client(owner)]

    member.send_records(board_id, create_note())

    events = owner.get_changes(board_id)["events"]
    expected = {"type": "events", "sharedBoardId": board_id, "events": events}
    assert [receive_message(socket, "events") for socket in sockets] == [expected, expected]


def test_neither_device_of_the_actor_is_notified(member, board_id, subscribe_client):
    sockets = [subscribe_client(member), subscribe_client(member)]

    member.send_records(board_id, create_note())

    for socket in sockets:
        assert not any(entry.get("events") for entry in receive_pending_messages(socket, member))


def test_repeated_batch_sends_nothing(owner, member, board_id, subscribe_client):
    note = create_note()
    member.send_records(board_id, note)
    socket = subscribe_client(owner)

    member.send_records(board_id, note)

    assert receive_pending_messages(socket, owner) == []


@pytest.mark.parametrize("role", ["removed_member", "non_member"])
def test_outsider_receives_nothing(request, role, member, board_id, subscribe_client):
    client = request.getfixturevalue(role)
    socket = subscribe_client(client)

    member.send_records(board_id, create_note())

    assert receive_pending_messages(socket, client) == []


def test_socket_receives_nothing_before_its_token(owner, member, board_id):
    with owner.open_socket() as socket:
        member.send_records(board_id, create_note())
        socket.send(json.dumps({"token": owner.token}))

        assert receive_message(socket) == {"type": "ready"}
        assert receive_pending_messages(socket, owner) == []


@pytest.mark.parametrize("remover", ["owner", "member"])
def test_open_socket_receives_no_commit_after_its_membership_ends(
    request, remover, owner, member, board_id, subscribe_client, membership_message
):
    socket = subscribe_client(member)

    request.getfixturevalue(remover).remove_member(board_id, member)
    owner.send_records(board_id, create_note())

    assert receive_pending_messages(socket, member) == [membership_message]


def test_open_socket_receives_commits_after_joining(owner, non_member, board_id, subscribe_client):
    socket = subscribe_client(non_member)

    owner.add_member(board_id, non_member)
    owner.send_records(board_id, create_note(text="Rice"))

    assert receive_message(socket, "changes")["notes"][0]["text"] == "Rice"


def test_joining_is_announced(owner, non_member, board_id, subscribe_client, membership_message):
    socket = subscribe_client(owner)

    owner.add_member(board_id, non_member)

    assert receive_message(socket) == membership_message


def test_renaming_is_announced(owner, member, subscribe_client, membership_message):
    socket = subscribe_client(owner)

    member.patch("/members/me", json={"displayName": "Mia B"})

    assert receive_message(socket) == membership_message


def test_stopping_is_announced(owner, member, board_id, subscribe_client, membership_message):
    socket = subscribe_client(member)

    owner.delete(f"/shared-boards/{board_id}")

    assert receive_message(socket) == membership_message
