import pytest

from members.models import Member
from tests.support.clients import get_error

UNPARSABLE_BODIES = {
    "truncated": b'{"ops": [',
    "invalid UTF-8": b'{"ops": "\xff"}',
    "deeply nested arrays": b"[" * 200_000 + b"]" * 200_000,
    "deeply nested objects": b'{"a":' * 100_000 + b"1" + b"}" * 100_000,
    "unescaped NUL": b'{"displayName": "a\x00"}',
    "NaN": b'{"ops": NaN}',
    "huge integer": b"9" * 100_000,
}


@pytest.fixture(params=["/members", "/shared-boards", "/shared-boards/{}/ops"])
def path(request, board_id):
    return request.param.format(board_id)


@pytest.mark.parametrize("name", UNPARSABLE_BODIES)
def test_unparsable_body_is_refused(owner, path, name):
    assert get_error(owner.post_json(path, UNPARSABLE_BODIES[name])) == (400, "parse_error")


@pytest.mark.parametrize("body", ["[]", "null", '"text"'])
def test_body_that_is_no_object_is_refused(owner, path, body):
    assert get_error(owner.post_json(path, body)) == (400, "invalid_request")


@pytest.mark.parametrize("key", ["displayName", "pushToken"])
def test_nul_in_a_string_is_refused(owner, key):
    assert get_error(owner.patch("/members/me", json={key: "a\0b"})) == (400, "invalid_request")


def test_lone_surrogate_in_text_becomes_a_replacement_character(anonymous):
    anonymous.post_json("/members", r'{"displayName": "a\ud800"}')

    assert Member.objects.get().display_name == "a\ufffd"


def test_charset_parameter_is_ignored(anonymous):
    headers = {"Content-Type": "application/json; charset=utf-16"}

    assert anonymous.post("/members", content="{}", headers=headers).status_code == 201


def test_form_body_is_refused(anonymous):
    response = anonymous.post("/members", data={"displayName": "Olga"})

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("unknown_path", ["/", "/members/", "/shared-boards/no-uuid/changes"])
def test_unknown_path_gets_a_json_error(owner, unknown_path):
    assert get_error(owner.get(unknown_path)) == (404, "not_found")


def test_unsupported_method_gets_a_json_error(anonymous):
    assert get_error(anonymous.put("/members")) == (405, "method_not_allowed")
