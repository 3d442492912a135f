from typing import Any

from rest_framework import serializers

from core.fields import NormalizedTextField
from members.models import MAX_DISPLAY_NAME_LENGTH, MAX_PUSH_TOKEN_LENGTH, Member


class RegistrationSerializer(serializers.Serializer[Any]):
    displayName = NormalizedTextField(
        source="display_name", max_length=MAX_DISPLAY_NAME_LENGTH, required=False
    )


class CredentialsSerializer(serializers.Serializer[Any]):
    memberId = serializers.UUIDField(source="member.id")
    token = serializers.CharField()


class SettingsUpdateSerializer(RegistrationSerializer):
    notifyAdded = serializers.BooleanField(source="notify_added", required=False)
    notifyChecked = serializers.BooleanField(source="notify_checked", required=False)
    pushToken = serializers.CharField(
        source="push_token",
        max_length=MAX_PUSH_TOKEN_LENGTH,
        required=False,
        allow_null=True,
        help_text="Opaque device address for the push gateway. null clears it.",
    )

    def validate_pushToken(self, value: str | None) -> str:
        return value or ""

    def update(self, instance: Member, validated_data: dict[str, Any]) -> Member:
        for field_name, value in validated_data.items():
            setattr(instance, field_name, value)
        # Saving only these fields keeps a concurrent update from the member's other device.
        instance.save(update_fields=validated_data)
        return instance


class SettingsSerializer(serializers.Serializer[Member]):
    displayName = serializers.CharField(source="display_name")
    notifyAdded = serializers.BooleanField(source="notify_added")
    notifyChecked = serializers.BooleanField(source="notify_checked")
