from tests.support.clients import get_error
from tests.support.records import create_note


def test_member_can_leave(owner, member, board_id):
    response = member.remove_member(board_id, member)

    assert response.status_code == 204
    assert owner.get_member_names(board_id) == ["Olga"]


def test_owner_cannot_leave(owner, board_id):
    assert get_error(owner.remove_member(board_id, owner)) == (409, "owner_cannot_leave")


def test_member_cannot_remove_the_owner(owner, member, board_id):
    assert get_error(member.remove_member(board_id, owner)) == (403, "owner_required")


def test_removal_revokes_existing_invites(owner, member, board_id, invite_code):
    owner.remove_member(board_id, member)

    assert get_error(member.post(f"/invites/{invite_code}/join")) == (404, "invite_not_found")


def test_leaving_keeps_existing_invites(member, board_id, invite_code):
    member.remove_member(board_id, member)

    assert member.get(f"/invites/{invite_code}").status_code == 200


def test_repeated_removal_keeps_newer_invites(owner, removed_member, board_id):
    invite_code = owner.create_invite(board_id)

    response = owner.remove_member(board_id, removed_member)

    assert response.status_code == 204
    assert owner.get(f"/invites/{invite_code}").status_code == 200


def test_notes_of_a_removed_member_remain(owner, member, board_id):
    member.send_records(board_id, create_note(text="Rice"))

    owner.remove_member(board_id, member)

    assert owner.get_note_texts(board_id) == ["Rice"]
