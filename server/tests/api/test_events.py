from unittest.mock import ANY

import pytest

from tests.support.records import DATETIME, create_note, create_tombstone, edit_record, get_values


def get_event_types(client, board_id):
    return get_values(client.get_changes(board_id)["events"], "type")


def test_new_note_raises_note_added(owner, member, board_id):
    note = create_note(text="Rice")

    member.send_records(board_id, note)

    assert owner.get_changes(board_id)["events"] == [
        {
            "id": ANY,
            "sharedBoardId": board_id,
            "type": "note_added",
            "noteId": note["id"],
            "noteText": "Rice",
            "actorId": member.member_id,
            "actorName": "Mia",
            "at": ANY,
        }
    ]


@pytest.mark.parametrize(
    ("initial_values", "edited_values", "expected"),
    [
        ({}, {"crossedAt": DATETIME}, ["note_checked"]),
        ({}, {"text": "Oat milk"}, []),
        ({}, {"erasedAt": DATETIME}, []),
        ({"crossedAt": DATETIME}, {"crossedAt": None}, []),
        ({"crossedAt": DATETIME}, {"crossedAt": "2025-01-01T00:00:00.000Z"}, []),
        ({"erasedAt": DATETIME}, {"erasedAt": None}, []),
    ],
)
def test_only_an_edit_that_crosses_a_note_raises_an_event(
    owner, member, board_id, initial_values, edited_values, expected
):
    note = create_note(**initial_values)
    owner.send_records(board_id, note)

    member.send_records(board_id, edit_record(note, **edited_values))

    assert get_event_types(owner, board_id) == expected


def test_note_that_arrives_crossed_raises_only_note_added(owner, member, board_id):
    member.send_records(board_id, create_note(crossedAt=DATETIME))

    assert get_event_types(owner, board_id) == ["note_added"]


def test_note_that_arrives_erased_raises_no_event(owner, member, board_id):
    member.send_records(board_id, create_note(erasedAt=DATETIME))

    assert get_event_types(owner, board_id) == []


def test_actor_gets_no_event(member, board_id):
    member.send_records(board_id, create_note())

    assert get_event_types(member, board_id) == []


def test_new_member_gets_no_event_from_before_joining(owner, member, non_member, board_id):
    member.send_records(board_id, create_note())

    owner.add_member(board_id, non_member)

    assert get_event_types(non_member, board_id) == []


@pytest.mark.parametrize(
    ("toggle", "expected"), [("notifyAdded", ["note_checked"]), ("notifyChecked", ["note_added"])]
)
def test_disabled_toggle_hides_its_events(owner, member, board_id, toggle, expected):
    owner.patch("/members/me", json={toggle: False})
    note = create_note()

    member.send_records(board_id, note, edit_record(note, crossedAt=DATETIME))

    assert get_event_types(owner, board_id) == expected


def test_events_keep_the_order_of_their_operations(owner, member, board_id):
    notes = [create_note(text="Rice"), create_note(text="Basil")]
    owner.send_records(board_id, *notes)

    member.send_records(board_id, *[edit_record(note, crossedAt=DATETIME) for note in notes[::-1]])

    assert get_values(owner.get_changes(board_id)["events"], "noteText") == ["Basil", "Rice"]


def test_events_of_a_purged_note_are_omitted(owner, member, board_id):
    note = create_note()
    member.send_records(board_id, note)

    member.send_records(board_id, create_tombstone(note))

    assert get_event_types(owner, board_id) == []
