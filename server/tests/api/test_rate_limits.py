import pytest
from rest_framework.throttling import SimpleRateThrottle

from tests.support.clients import get_error

THROTTLED = (429, "throttled")


@pytest.fixture
def allow_one_request(monkeypatch):
    return lambda scope: monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, scope, "1/hour")


def test_registration_is_limited(anonymous, allow_one_request):
    allow_one_request("registration")
    anonymous.post("/members").raise_for_status()

    response = anonymous.post("/members")

    assert get_error(response) == THROTTLED
    assert int(response.headers["Retry-After"]) > 0


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"), [("192.0.2.2", 201), ("192.0.2.2, 192.0.2.1", 429)]
)
def test_only_the_address_added_by_the_proxy_is_counted(
    anonymous, allow_one_request, settings, forwarded_for, expected_status
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    allow_one_request("registration")
    anonymous.post("/members", headers={"X-Forwarded-For": "192.0.2.1"})

    response = anonymous.post("/members", headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status


@pytest.mark.parametrize("route", ["GET /invites/{}", "POST /invites/{}/join", "GET /join/{}"])
def test_routes_that_take_an_invite_code_share_one_limit(
    non_member, invite_code, allow_one_request, route
):
    allow_one_request("invite_code")
    non_member.get("/invites/ABCDEFGHJKMN")

    assert non_member.request(*route.format(invite_code).split()).status_code == 429


def test_throttled_join_page_does_not_call_the_invite_invalid(
    anonymous, invite_code, allow_one_request
):
    allow_one_request("invite_code")
    anonymous.get(f"/join/{invite_code}")

    assert "Try again in a minute" in anonymous.get(f"/join/{invite_code}").text


def test_writes_are_limited_per_member(owner, non_member, allow_one_request):
    allow_one_request("write")
    board_id = owner.share_board()

    assert get_error(owner.send_operations(board_id, [])) == THROTTLED
    assert non_member.patch("/members/me").status_code == 200


def test_write_limit_does_not_block_reads(owner, allow_one_request):
    allow_one_request("write")
    board_id = owner.share_board()

    assert owner.get(f"/shared-boards/{board_id}/changes").status_code == 200
