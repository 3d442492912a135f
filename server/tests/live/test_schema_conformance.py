"""Sends valid and invalid requests that Schemathesis generates from openapi.yaml."""

import schemathesis
from hypothesis import HealthCheck, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.support.clients import TIMEOUT_SECONDS
from tests.support.processes import SERVER_DIRECTORY

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.yaml")


@schema.parametrize()
@schema.given(uses_existing_ids=strategies.booleans())
@settings(
    max_examples=50,
    database=None,
    deadline=None,
    derandomize=True,
    suppress_health_check=list(HealthCheck),
)
def test_response_is_documented_and_no_server_error(
    case, uses_existing_ids, server, owner, member, board_id, invite_code
):
    # Generated ids alone would never get past 403 and 404.
    if uses_existing_ids:
        existing_ids = {"id": board_id, "memberId": member.member_id, "code": invite_code}
        case.path_parameters = {name: existing_ids[name] for name in case.path_parameters or {}}

    case.call_and_validate(
        base_url=server.url,
        headers={"Authorization": owner.headers["Authorization"]},
        timeout=TIMEOUT_SECONDS,
        checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
    )
