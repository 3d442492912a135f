from boards import limits
from invites.models import Invite
from tests.support.clients import get_error
from tests.support.records import create_note


def test_caller_becomes_a_member(non_member, board_id, invite_code):
    response = non_member.post(f"/invites/{invite_code}/join")

    assert response.json() == {"sharedBoardId": board_id, "role": "member"}


def test_new_member_reads_earlier_notes(owner, non_member, board_id):
    owner.send_records(board_id, create_note(text="Rice"))

    owner.add_member(board_id, non_member)

    assert non_member.get_note_texts(board_id) == ["Rice"]


def test_repeat_counts_as_one_use(non_member, invite_code):
    non_member.post(f"/invites/{invite_code}/join")

    response = non_member.post(f"/invites/{invite_code}/join")

    assert response.status_code == 200
    assert Invite.objects.get().used_count == 1


def test_owner_keeps_their_role(owner, invite_code):
    assert owner.post(f"/invites/{invite_code}/join").json()["role"] == "owner"


def test_expired_code_is_gone(non_member, expired_code):
    assert get_error(non_member.post(f"/invites/{expired_code}/join")) == (410, "invite_expired")


def test_full_board_is_refused(non_member, invite_code, monkeypatch):
    monkeypatch.setattr(limits, "MAX_MEMBERS_PER_BOARD", 1)

    assert get_error(non_member.post(f"/invites/{invite_code}/join")) == (409, "member_limit")


def test_member_of_too_many_boards_is_refused(non_member, invite_code, monkeypatch):
    non_member.share_board()
    monkeypatch.setattr(limits, "MAX_BOARDS_PER_MEMBER", 1)

    assert get_error(non_member.post(f"/invites/{invite_code}/join")) == (409, "board_limit")
