from unittest.mock import ANY

import pytest

from boards import limits
from tests.support.clients import get_error
from tests.support.records import (
    DATETIME,
    create_board,
    create_note,
    create_notes,
    create_tombstone,
    edit_record,
    get_values,
)


def test_new_board_has_revision_0(owner, board_id):
    assert owner.get(f"/shared-boards/{board_id}/changes").json() == {
        "epoch": 1,
        "revision": 0,
        "hasMore": False,
        "board": create_board(),
        "members": [ANY],
        "notes": [],
        "tombstones": [],
        "events": [],
    }


def test_only_notes_after_the_cursor_are_returned(owner, board_id):
    owner.send_records(board_id, create_note(text="Rice"))
    cursor = owner.get_changes(board_id)["revision"]

    owner.send_records(board_id, create_note(text="Basil"))

    assert get_values(owner.get_changes(board_id, cursor)["notes"], "text") == ["Basil"]


def test_notes_are_in_the_order_of_their_last_change(owner, board_id):
    first, second = create_notes(2)

    owner.send_records(board_id, first, second, edit_record(first, crossedAt=DATETIME))

    assert owner.get_note_texts(board_id) == ["Note 1", "Note 0"]


def test_cursor_ahead_of_the_board_gets_the_boards_revision(owner, board_id):
    assert owner.get_changes(board_id, since=10**30)["revision"] == 0


def test_response_is_not_cacheable(owner, board_id):
    assert owner.get(f"/shared-boards/{board_id}/changes").headers["Cache-Control"] == "no-store"


def test_epoch_comes_from_the_settings(owner, board_id, settings):
    settings.SYNC_EPOCH = 2

    assert owner.get_changes(board_id)["epoch"] == 2


@pytest.mark.parametrize("since", ["-1", "1.5", "undefined", "%00"])
def test_malformed_cursor_is_refused(owner, board_id, since):
    response = owner.get(f"/shared-boards/{board_id}/changes?since={since}")

    assert get_error(response) == (400, "invalid_request")


class TestPaging:
    @pytest.fixture(autouse=True)
    def use_page_size_2(self, monkeypatch):
        monkeypatch.setattr(limits, "CHANGES_PAGE_SIZE", 2)

    @pytest.mark.parametrize(("note_count", "expected"), [(2, [2]), (4, [2, 2]), (5, [2, 2, 1])])
    def test_one_commit_is_split_into_pages(self, owner, board_id, note_count, expected):
        owner.send_records(board_id, *create_notes(note_count))

        assert [len(page["notes"]) for page in owner.get_pages(board_id)] == expected

    def test_each_row_of_each_kind_is_returned_once(self, owner, member, board_id):
        for note in create_notes(5):
            crossed_note = edit_record(note, crossedAt=DATETIME)
            owner.send_records(board_id, note, crossed_note, create_tombstone(create_note()))

        pages = member.get_pages(board_id)

        for kind, expected_count in [("notes", 5), ("tombstones", 5), ("events", 10)]:
            ids = [row["id"] for page in pages for row in page[kind]]
            assert len(ids) == len(set(ids)) == expected_count

    def test_note_edited_between_pages_is_returned_again(self, owner, board_id):
        notes = create_notes(3)
        owner.send_records(board_id, *notes)
        cursor = owner.get_changes(board_id)["revision"]

        owner.send_records(board_id, edit_record(notes[0], text="Edited"))

        page = owner.get_changes(board_id, cursor)
        assert get_values(page["notes"], "text") == ["Note 2", "Edited"]
