from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx
import pytest
from django.db import connection, transaction

from boards.models import SharedBoard
from tests.support.records import (
    create_board,
    create_note,
    create_notes,
    create_operation,
    edit_record,
    get_values,
)


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=4) as executor:
        yield executor


def test_cursor_skips_no_concurrent_commit(owner, member, board_id, executor):
    notes = create_notes(40)
    writes = [executor.submit(member.send_records, board_id, note) for note in notes]

    received_ids, cursor, is_finished = [], 0, False
    while not is_finished:
        is_finished = all(write.done() for write in writes)
        changes = owner.get_changes(board_id, cursor)
        received_ids += get_values(changes["notes"], "id")
        cursor = changes["revision"]

    assert sorted(received_ids) == sorted(get_values(notes, "id"))


def test_greatest_version_wins_among_concurrent_edits(owner, board_id, executor):
    note = create_note()
    edits = [edit_record(note, offset, text=f"Edit {offset}") for offset in range(12, 0, -1)]

    list(executor.map(lambda edit: owner.send_records(board_id, edit), edits))

    assert owner.get_note_texts(board_id) == ["Edit 12"]


def test_concurrent_repeats_share_a_board_once(owner, executor):
    body = {"id": str(uuid4()), "board": create_board()}

    responses = executor.map(lambda _: owner.post("/shared-boards", json=body), range(4))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


def test_concurrent_repeats_join_a_board_once(non_member, board_id, invite_code, executor):
    responses = executor.map(non_member.post, [f"/invites/{invite_code}/join"] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert non_member.get_member_names(board_id) == ["Olga", "Noah"]


def test_abandoned_requests_release_their_database_connections(owner, board_id):
    pool_size = connection.settings_dict["OPTIONS"]["pool"]["max_size"]
    body = {"ops": [create_operation(create_note())]}
    # The row lock keeps each request in progress until its client has disconnected.
    with transaction.atomic():
        SharedBoard.objects.select_for_update().get(id=board_id)
        for _ in range(pool_size):
            with pytest.raises(httpx.TimeoutException):
                owner.post(f"/shared-boards/{board_id}/ops", json=body, timeout=0.1)
        transaction.set_rollback(True)

    assert owner.send_records(board_id, create_note())["rejected"] == []
