from unittest.mock import ANY

import pytest

from tests.support.records import get_values


def test_members_are_listed_in_joining_order(owner, member, board_id):
    response = member.get(f"/shared-boards/{board_id}/members")

    assert response.json() == [
        {"id": owner.member_id, "displayName": "Olga", "role": "owner", "joinedAt": ANY},
        {"id": member.member_id, "displayName": "Mia", "role": "member", "joinedAt": ANY},
    ]


@pytest.mark.usefixtures("removed_member")
def test_removed_member_is_not_listed(owner, board_id):
    response = owner.get(f"/shared-boards/{board_id}/members")

    assert get_values(response.json(), "displayName") == ["Olga"]
