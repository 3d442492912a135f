import pytest

from members.models import Member
from tests.support.clients import get_error


def test_omitted_fields_keep_their_values(owner):
    response = owner.patch("/members/me", json={"notifyAdded": False})

    assert response.json() == {"displayName": "Olga", "notifyAdded": False, "notifyChecked": True}


def test_other_members_see_a_new_display_name(owner, member, board_id):
    member.patch("/members/me", json={"displayName": "Mia B"})

    assert owner.get_member_names(board_id) == ["Olga", "Mia B"]


@pytest.mark.parametrize("display_name", ["", " \u200b", None, 7])
def test_blank_or_non_text_display_name_is_refused(owner, display_name):
    response = owner.patch("/members/me", json={"displayName": display_name})

    assert get_error(response) == (400, "invalid_request")


def test_push_token_is_stored(owner):
    owner.patch("/members/me", json={"pushToken": "device-address"})

    assert Member.objects.get().push_token == "device-address"


def test_null_clears_the_push_token(owner):
    owner.patch("/members/me", json={"pushToken": "device-address"})

    owner.patch("/members/me", json={"pushToken": None})

    assert Member.objects.get().push_token == ""
