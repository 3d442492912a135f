"""Validates and serializes the records that the app and the server exchange."""

from typing import Any

from django.utils import timezone
from rest_framework import serializers

from boards import limits
from boards.merge import Record
from boards.models import RecordModel
from core.fields import NormalizedTextField, TimestampField


class VersionField(serializers.RegexField):
    """13 digits of epoch milliseconds, a hyphen and 8 hex digits of an installation id."""

    def __init__(self) -> None:
        super().__init__(r"^[0-9]{13}-[0-9a-f]{8}$")

    def run_validation(self, *args: Any, **kwargs: Any) -> Any:
        version = super().run_validation(*args, **kwargs)
        max_timestamp = (timezone.now() + limits.MAX_CLOCK_SKEW).timestamp() * 1000
        if int(version.partition("-")[0]) > max_timestamp:
            raise serializers.ValidationError(
                f"The timestamp is more than {limits.MAX_CLOCK_SKEW.days} days ahead."
            )
        return version


class LookIdField(serializers.CharField):
    """An id from the app's look catalog. It is opaque, because newer apps add ids."""

    def __init__(self) -> None:
        super().__init__(min_length=1, max_length=limits.MAX_LOOK_ID_LENGTH, trim_whitespace=False)


class RecordSerializer(serializers.Serializer[Any]):
    def to_representation(self, instance: RecordModel) -> Record:
        return super().to_representation(instance.to_record())


class BoardVersionsSerializer(serializers.Serializer[Any]):
    name = VersionField()
    themeId = VersionField()
    frameId = VersionField()
    patternId = VersionField()
    markerSetId = VersionField()


class BoardRecordSerializer(RecordSerializer):
    name = NormalizedTextField(max_length=limits.MAX_BOARD_NAME_LENGTH)
    themeId = LookIdField()
    frameId = LookIdField()
    patternId = LookIdField()
    markerSetId = LookIdField()
    versions = BoardVersionsSerializer()


class NoteVersionsSerializer(serializers.Serializer[Any]):
    text = VersionField()
    colorId = VersionField()
    position = VersionField()
    crossedAt = VersionField()
    erasedAt = VersionField()


class NoteRecordSerializer(RecordSerializer):
    id = serializers.UUIDField()
    text = NormalizedTextField(max_length=limits.MAX_NOTE_TEXT_LENGTH)
    colorId = LookIdField()
    position = serializers.IntegerField(
        min_value=-limits.MAX_SAFE_INTEGER, max_value=limits.MAX_SAFE_INTEGER
    )
    crossedAt = TimestampField(allow_null=True)
    erasedAt = TimestampField(allow_null=True)
    versions = NoteVersionsSerializer()


class SharedNoteSerializer(NoteRecordSerializer):
    createdBy = serializers.UUIDField(help_text="Id of the member who first uploaded the note.")


class TombstoneSerializer(RecordSerializer):
    id = serializers.UUIDField()
    purgedVersion = VersionField()
