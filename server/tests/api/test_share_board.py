from uuid import uuid4

import pytest

from boards import limits
from boards.models import SharedBoard
from tests.support.clients import get_error
from tests.support.records import create_board, edit_record


def post_board(client, board_id, board):
    return client.post("/shared-boards", json={"id": str(board_id), "board": board})


def test_caller_becomes_the_owner(owner):
    board_id = str(uuid4())

    response = post_board(owner, board_id, create_board())

    assert response.status_code == 201
    assert response.json() == {"sharedBoardId": board_id, "role": "owner"}


def test_repeat_by_the_owner_answers_200(owner, board_id):
    assert post_board(owner, board_id, create_board()).status_code == 200


def test_repeat_merges_a_newer_name(owner, board_id):
    post_board(owner, board_id, edit_record(create_board(), name="Errands"))

    assert owner.get_changes(board_id)["board"]["name"] == "Errands"


@pytest.mark.parametrize("role", ["member", "removed_member", "non_member"])
def test_id_of_another_owners_board_is_refused(request, role, board_id):
    response = post_board(request.getfixturevalue(role), board_id, create_board())

    assert get_error(response) == (409, "board_id_taken")


def test_personal_fields_are_not_stored(owner):
    board_id = owner.share_board(position=3, membership=None)

    assert owner.get_changes(board_id)["board"] == create_board()


def test_name_over_the_limit_is_refused(owner):
    response = post_board(owner, uuid4(), create_board(name="x" * 41))

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.usefixtures("board_id")
def test_board_over_the_limit_is_refused_and_not_stored(owner, monkeypatch):
    monkeypatch.setattr(limits, "MAX_BOARDS_PER_MEMBER", 1)

    response = post_board(owner, uuid4(), create_board())

    assert get_error(response) == (409, "board_limit")
    assert SharedBoard.objects.count() == 1
