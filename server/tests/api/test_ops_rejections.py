import pytest

from boards import limits
from tests.support.clients import get_error
from tests.support.records import (
    DATETIME,
    create_board,
    create_note,
    create_notes,
    create_operation,
    create_tombstone,
    edit_record,
)

CENTURY_MILLISECONDS = 100 * 365 * 24 * 60 * 60 * 1000
INVALID_RECORDS = {
    "blank text": create_note(text=" \u200b"),
    "long text": create_note(text="x" * 201),
    "long run of combining marks": create_note(text="a" + "\u0301\u0316" * 50_000),
    "NUL in text": create_note(text="a\0b"),
    "NUL in an id": create_note(colorId="a\0b"),
    "surrogate in an id": create_note(colorId="\ud800"),
    "unsafe position": create_note(position=2**53),
    "fractional position": create_note(position=1.5),
    "month 13": create_note(crossedAt="2027-13-01T00:00:00.000Z"),
    "datetime before year 1": create_note(crossedAt="0001-01-01T00:00:00+10:00"),
    "id that is no UUID": {**create_note(), "id": "note-1"},
    "missing versions": {**create_note(), "versions": {}},
    "version far ahead": edit_record(create_note(), CENTURY_MILLISECONDS, text="Future"),
    "malformed version": {**create_tombstone(create_note()), "purgedVersion": "1-a"},
    "long board name": create_board(name="x" * 41),
}
INVALID_OPERATIONS = {
    **{name: create_operation(record) for name, record in INVALID_RECORDS.items()},
    "null": None,
    "string": "note",
    "unknown type": {"type": "sticker", "record": {}},
    "list as type": {"type": [], "record": {}},
    "missing record": {"type": "note"},
    "list as record": {"type": "note", "record": []},
}


def get_rejections(result):
    return [(rejection["index"], rejection["code"]) for rejection in result["rejected"]]


@pytest.mark.parametrize("name", INVALID_OPERATIONS)
def test_invalid_operation_is_rejected_alone(owner, board_id, name):
    first, last = [create_operation(note) for note in create_notes(2)]

    response = owner.send_operations(board_id, [first, INVALID_OPERATIONS[name], last])

    assert get_rejections(response.json()) == [(1, "invalid_operation")]
    assert owner.get_note_texts(board_id) == ["Note 0", "Note 1"]


def test_rejection_names_the_field_and_the_limit(owner, board_id):
    [rejection] = owner.send_records(board_id, create_note(text="x" * 201))["rejected"]

    assert rejection["detail"] == "record.text: Ensure this field has no more than 200 characters."


def test_201_operations_are_refused(owner, board_id):
    response = owner.send_operations(board_id, [create_operation(create_note())] * 201)

    assert get_error(response) == (400, "too_many_operations")


@pytest.mark.parametrize("operations", [None, "note", {"type": "note"}])
def test_ops_must_be_a_list(owner, board_id, operations):
    assert get_error(owner.send_operations(board_id, operations)) == (400, "invalid_request")


@pytest.fixture
def only_note(owner, board_id, monkeypatch):
    """An erased note that fills the board."""
    monkeypatch.setattr(limits, "MAX_NOTES_PER_BOARD", 1)
    note = create_note(erasedAt=DATETIME)
    owner.send_records(board_id, note)
    return note


def test_full_board_rejects_new_notes_but_accepts_edits(owner, board_id, only_note):
    result = owner.send_records(board_id, create_note(), edit_record(only_note, text="Rice"))

    assert get_rejections(result) == [(0, "note_limit")]
    assert owner.get_note_texts(board_id) == ["Rice"]


def test_tombstone_frees_capacity_within_its_batch(owner, board_id, only_note):
    owner.send_records(board_id, create_tombstone(only_note), create_note(text="Rice"))

    assert owner.get_note_texts(board_id) == ["Rice"]


def test_note_limit_counts_earlier_notes_of_the_batch(owner, board_id, monkeypatch):
    monkeypatch.setattr(limits, "MAX_NOTES_PER_BOARD", 2)

    assert get_rejections(owner.send_records(board_id, *create_notes(3))) == [(2, "note_limit")]
