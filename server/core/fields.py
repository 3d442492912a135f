from datetime import UTC, datetime
from typing import Any

from django.core.validators import ProhibitNullCharactersValidator
from rest_framework import serializers

from core.text import normalize_text


class NormalizedTextField(serializers.CharField):
    """Non-blank user text. `max_length` counts code points after normalization."""

    def __init__(self, *, max_length: int, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=max_length, trim_whitespace=False, **kwargs)
        # NFC takes quadratic time on long runs of combining marks, so huge input is not normalized.
        self.max_raw_length = max_length * 10

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        if len(data) > self.max_raw_length:
            self.fail("max_length", max_length=self.max_length)
        ProhibitNullCharactersValidator()(data)
        return normalize_text(data)


class TimestampField(serializers.DateTimeField):
    """An ISO 8601 datetime, written exactly as JavaScript's `toISOString` writes it."""

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
