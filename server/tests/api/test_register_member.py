from members.models import Member
from tests.support.clients import get_error


def test_registration_needs_no_body(anonymous):
    response = anonymous.post("/members")

    assert response.status_code == 201
    assert response.json().keys() == {"memberId", "token"}


def test_token_is_not_stored(owner):
    assert owner.token not in str(Member.objects.values().get())


def test_display_name_is_normalized(anonymous):
    anonymous.register_member("  Zoe\u0308\n")

    assert Member.objects.get().display_name == "Zoë"


def test_display_name_over_the_limit_is_refused_with_the_limit(anonymous):
    response = anonymous.post("/members", json={"displayName": "x" * 31})

    assert get_error(response) == (400, "invalid_request")
    assert response.json()["detail"] == (
        "displayName: Ensure this field has no more than 30 characters."
    )
