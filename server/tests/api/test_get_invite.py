import pytest

from tests.support.clients import get_error


def test_preview_names_the_board_and_the_inviter(anonymous, invite_code):
    response = anonymous.get(f"/invites/{invite_code}")

    assert response.json() == {"boardName": "Groceries", "inviterName": "Olga", "membership": None}


def test_existing_member_gets_their_membership(member, board_id, invite_code):
    response = member.get(f"/invites/{invite_code}")

    assert response.json()["membership"] == {"sharedBoardId": board_id, "role": "member"}


def test_non_member_gets_no_membership(non_member, invite_code):
    assert non_member.get(f"/invites/{invite_code}").json()["membership"] is None


@pytest.mark.parametrize("separator", ["", "-", " "])
def test_letter_case_and_separators_are_ignored(anonymous, invite_code, separator):
    typed_code = f"{invite_code[:4]}{separator}{invite_code[4:]}".lower()

    assert anonymous.get(f"/invites/{typed_code}").status_code == 200


@pytest.mark.parametrize("code", ["ABCDEFGHJKMN", "ABC", "ABCDEFGHJKM%00", "A" * 500])
def test_unknown_or_malformed_code_is_not_found(anonymous, code):
    assert get_error(anonymous.get(f"/invites/{code}")) == (404, "invite_not_found")


def test_expired_code_is_gone(anonymous, expired_code):
    assert get_error(anonymous.get(f"/invites/{expired_code}")) == (410, "invite_expired")
