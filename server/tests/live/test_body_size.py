import pytest

from tests.support.clients import get_error

MAX_BODY_SIZE = 1024 * 1024


@pytest.fixture(params=["content-length", "chunked"])
def post_body(request, anonymous):
    """Return a function that registers with a valid body of the given size."""

    def post_body(size):
        body = b"{}".ljust(size)
        return anonymous.post_json("/members", iter([body]) if request.param == "chunked" else body)

    return post_body


def test_body_at_the_limit_is_accepted(post_body):
    assert post_body(MAX_BODY_SIZE).status_code == 201


def test_body_over_the_limit_is_refused_with_the_limit(post_body):
    response = post_body(MAX_BODY_SIZE + 1)

    assert get_error(response) == (413, "body_too_large")
    assert str(MAX_BODY_SIZE) in response.json()["detail"]
