from django.apps import apps

from tests.support.clients import get_error
from tests.support.records import create_note, create_tombstone


def test_all_data_of_the_board_is_deleted(owner, member, board_id):
    member.send_records(board_id, create_note(), create_tombstone(create_note()))

    owner.delete(f"/shared-boards/{board_id}")

    assert [model.__name__ for model in apps.get_models() if model.objects.exists()] == ["Member"]


def test_other_boards_keep_their_notes(owner, board_id):
    other_board_id = owner.share_board()
    owner.send_records(other_board_id, create_note(text="Rice"))

    owner.delete(f"/shared-boards/{board_id}")

    assert owner.get_note_texts(other_board_id) == ["Rice"]


def test_current_revision_is_accepted(owner, member, board_id):
    revision = member.send_records(board_id, create_note())["revision"]

    assert owner.delete(f"/shared-boards/{board_id}?revision={revision}").status_code == 204


def test_stale_revision_keeps_the_board(owner, member, board_id):
    member.send_records(board_id, create_note(text="Rice"))

    response = owner.delete(f"/shared-boards/{board_id}?revision=0")

    assert get_error(response) == (409, "stale_revision")
    assert owner.get_note_texts(board_id) == ["Rice"]


def test_repeat_answers_not_a_member(owner, board_id):
    owner.delete(f"/shared-boards/{board_id}")

    assert get_error(owner.delete(f"/shared-boards/{board_id}")) == (403, "not_a_member")
