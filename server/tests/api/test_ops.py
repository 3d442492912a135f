import pytest

from tests.support.records import (
    DATETIME,
    create_board,
    create_note,
    create_tombstone,
    edit_record,
)


def test_note_reaches_other_members_with_its_writer(owner, member, board_id):
    note = create_note()

    result = member.send_records(board_id, note)

    assert result == {"revision": 1, "rejected": []}
    assert owner.get_notes(board_id) == [{**note, "createdBy": member.member_id}]


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("text", "😀" * 200),
        ("text", "\u200fחלב <b>'; --"),
        ("colorId", "color-from-a-newer-app"),
        ("position", 2**53 - 1),
        ("position", -(2**53 - 1)),
        ("crossedAt", "2027-01-08T00:00:00.000Z"),
        ("erasedAt", "2027-01-08T23:59:59.990Z"),
    ],
)
def test_value_is_returned_unchanged(owner, board_id, key, value):
    owner.send_records(board_id, create_note(**{key: value}))

    assert owner.get_notes(board_id)[0][key] == value


def test_datetime_is_returned_in_utc_with_milliseconds(owner, board_id):
    owner.send_records(board_id, create_note(crossedAt="2027-01-08T10:00:00+02:00"))

    assert owner.get_notes(board_id)[0]["crossedAt"] == "2027-01-08T08:00:00.000Z"


def test_client_cannot_choose_the_writer(owner, member, board_id):
    member.send_records(board_id, {**create_note(), "createdBy": owner.member_id})

    assert owner.get_notes(board_id)[0]["createdBy"] == member.member_id


def test_edit_keeps_the_original_writer(owner, member, board_id):
    note = create_note()
    owner.send_records(board_id, note)

    member.send_records(board_id, edit_record(note, text="Oat milk"))

    assert owner.get_notes(board_id)[0]["createdBy"] == owner.member_id


def test_concurrent_edits_of_different_fields_both_hold(owner, member, board_id):
    note = create_note()

    owner.send_records(board_id, edit_record(note, text="Oat milk"))
    member.send_records(board_id, edit_record(note, crossedAt=DATETIME))

    [stored] = owner.get_notes(board_id)
    assert (stored["text"], stored["crossedAt"]) == ("Oat milk", DATETIME)


def test_delayed_edit_does_not_revert_a_newer_one(owner, board_id):
    note = create_note()
    owner.send_records(board_id, edit_record(note, version_offset=2, text="Newer"))

    owner.send_records(board_id, edit_record(note, version_offset=1, text="Older"))

    assert owner.get_note_texts(board_id) == ["Newer"]


def test_batch_can_edit_the_note_that_it_creates(owner, board_id):
    note = create_note()

    owner.send_records(board_id, note, edit_record(note, text="Oat milk"))

    assert owner.get_note_texts(board_id) == ["Oat milk"]


def test_repeated_batch_changes_nothing(owner, member, board_id):
    board = edit_record(create_board(), name="Errands")
    records = [create_note(crossedAt=DATETIME), board, create_tombstone(create_note())]
    member.send_records(board_id, *records)
    initial_changes = owner.get_changes(board_id)

    member.send_records(board_id, *records)

    assert owner.get_changes(board_id) == initial_changes


def test_member_changes_the_name_and_the_look(owner, member, board_id):
    board = edit_record(create_board(), name="Errands", themeId="theme-from-a-newer-app")

    member.send_records(board_id, board)

    assert owner.get_changes(board_id)["board"] == board


def test_note_ids_are_scoped_to_their_board(owner, non_member, board_id):
    note = create_note(text="Rice")
    owner.send_records(board_id, note)
    other_board_id = non_member.share_board()

    non_member.send_records(other_board_id, edit_record(note, text="Basil"))
    non_member.send_records(other_board_id, create_tombstone(note))

    assert owner.get_note_texts(board_id) == ["Rice"]


def test_tombstone_replaces_its_note(owner, board_id):
    note = create_note()
    owner.send_records(board_id, note)

    owner.send_records(board_id, create_tombstone(note))

    changes = owner.get_changes(board_id)
    assert (changes["notes"], changes["tombstones"]) == ([], [create_tombstone(note)])


def test_later_text_edit_does_not_revive_a_purged_note(owner, board_id):
    note = create_note()
    owner.send_records(board_id, create_tombstone(note))

    owner.send_records(board_id, edit_record(note, version_offset=2, text="Oat milk"))

    assert owner.get_notes(board_id) == []


def test_later_restore_replaces_a_tombstone(owner, board_id):
    note = create_note(text="Rice")
    owner.send_records(board_id, create_tombstone(note))

    owner.send_records(board_id, edit_record(note, version_offset=2, erasedAt=None))

    assert owner.get_note_texts(board_id) == ["Rice"]
    assert owner.get_changes(board_id)["tombstones"] == []
