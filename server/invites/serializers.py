from typing import Any

from rest_framework import serializers

from boards.serializers import MembershipSerializer
from core.fields import TimestampField


class InviteSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    url = serializers.URLField()
    expiresAt = TimestampField(source="expires_at")


class InvitePreviewSerializer(serializers.Serializer[Any]):
    boardName = serializers.CharField(source="invite.shared_board.name")
    inviterName = serializers.CharField(
        source="invite.created_by.display_name", help_text="Can be empty."
    )
    membership = MembershipSerializer(
        allow_null=True, help_text="The caller's membership, if they already belong to the board."
    )
