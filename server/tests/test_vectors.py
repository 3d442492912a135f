"""The rules that the app and the server must implement identically."""

import json

import pytest
from django.conf import settings

from boards.merge import merge_records
from core.text import normalize_text

VECTOR_DIRECTORY = settings.BASE_DIR.parent / "test" / "vectors"


def load_vectors(file_name):
    vectors = json.loads((VECTOR_DIRECTORY / file_name).read_bytes())
    return [pytest.param(vector, id=vector["name"]) for vector in vectors]


@pytest.mark.parametrize("vector", load_vectors("merge.json"))
def test_merge_matches_the_app_in_both_argument_orders(vector):
    assert merge_records(vector["left"], vector["right"]) == vector["expected"]
    assert merge_records(vector["right"], vector["left"]) == vector["expected"]


@pytest.mark.parametrize("vector", load_vectors("text.json"))
def test_text_normalization_matches_the_app(vector):
    text = normalize_text(vector["input"])

    assert (text, len(text)) == (vector["expected"], vector["length"])
