"""Each route, called in each role."""

from uuid import uuid4

import pytest
import yaml
from django.conf import settings

from tests.support.clients import get_error
from tests.support.records import create_board, create_note, create_operation

ROLES = ["owner", "member", "removed_member", "non_member", "anonymous"]
NO_TOKEN = (401, "not_authenticated")
NOT_MEMBER = (403, "not_a_member")
NOT_OWNER = (403, "owner_required")
OUTSIDERS = [NOT_MEMBER, NOT_MEMBER, NO_TOKEN]

# The expected status, or error, for each of ROLES.
RESULTS_BY_ROUTE = {
    "GET /health": [200, 200, 200, 200, 200],
    "POST /members": [201, 201, 201, 201, 201],
    "PATCH /members/me": [200, 200, 200, 200, NO_TOKEN],
    "POST /shared-boards": [201, 201, 201, 201, NO_TOKEN],
    "DELETE /shared-boards/{id}": [204, NOT_OWNER, *OUTSIDERS],
    "GET /shared-boards/{id}/changes": [200, 200, *OUTSIDERS],
    "POST /shared-boards/{id}/ops": [200, 200, *OUTSIDERS],
    "GET /shared-boards/{id}/members": [200, 200, *OUTSIDERS],
    "DELETE /shared-boards/{id}/members/{memberId}": [204, NOT_OWNER, *OUTSIDERS],
    "POST /shared-boards/{id}/invites": [201, NOT_OWNER, *OUTSIDERS],
    "GET /invites/{code}": [200, 200, 200, 200, 200],
    "POST /invites/{code}/join": [200, 200, 200, 200, NO_TOKEN],
}
BODIES_BY_ROUTE = {
    "PATCH /members/me": {"displayName": "Renamed"},
    "POST /shared-boards": {"id": str(uuid4()), "board": create_board()},
    "POST /shared-boards/{id}/ops": {"ops": [create_operation(create_note())]},
}
CASES = [
    (route, role, expected)
    for route, results in RESULTS_BY_ROUTE.items()
    for role, expected in zip(ROLES, results, strict=True)
]
ALLOWED_CASES = [case for case in CASES if isinstance(case[2], int)]
REFUSED_CASES = [case for case in CASES if case not in ALLOWED_CASES]


@pytest.fixture
def call_route(request, route, role, create_client, owner, board_id):
    client = request.getfixturevalue(role)
    other_member = owner.add_member(board_id, create_client().register_member("Tess"))
    method, path_template = route.split()
    path = path_template.format(
        id=board_id, memberId=other_member.member_id, code=owner.create_invite(board_id)
    )
    return lambda: client.request(method, path, json=BODIES_BY_ROUTE.get(route))


@pytest.mark.parametrize(("route", "role", "expected"), ALLOWED_CASES)
def test_permitted_role_succeeds(call_route, expected):
    assert call_route().status_code == expected


@pytest.mark.parametrize(("route", "role", "expected"), REFUSED_CASES)
def test_other_role_is_refused_without_effect(call_route, expected, owner, board_id):
    initial_changes = owner.get_changes(board_id)

    response = call_route()

    assert get_error(response) == expected
    assert owner.get_changes(board_id) == initial_changes


def test_matrix_covers_every_documented_route():
    paths = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())["paths"]

    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == RESULTS_BY_ROUTE.keys()


def test_unknown_token_is_refused(anonymous):
    response = anonymous.patch("/members/me", headers={"Authorization": "Bearer unknown"})

    assert get_error(response) == (401, "unknown_token")


def test_unknown_board_is_indistinguishable_from_a_foreign_board(non_member, board_id):
    unknown_response = non_member.get(f"/shared-boards/{uuid4()}/changes")
    foreign_response = non_member.get(f"/shared-boards/{board_id}/changes")

    assert unknown_response.json() == foreign_response.json()


def test_owning_one_board_grants_nothing_on_another(member, board_id):
    member.share_board()

    assert get_error(member.delete(f"/shared-boards/{board_id}")) == NOT_OWNER
