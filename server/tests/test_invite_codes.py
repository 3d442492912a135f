import pytest

from invites.codes import format_code, generate_code, parse_code


def test_formatted_code_parses_to_the_original():
    code = generate_code()

    assert parse_code(format_code(code)) == code


@pytest.mark.parametrize(
    "pasted_text", [" abcd efgh jkmn\n", "ABCD\u00a0EFGH\u00a0JKMN", "ABCD\u2013EFGH\u2011JKMN"]
)
def test_pasted_spaces_and_dashes_are_ignored(pasted_text):
    assert parse_code(pasted_text) == "ABCDEFGHJKMN"
