from collections.abc import Mapping, Sequence
from typing import Any, Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from members.models import Member
from updates.groups import send_to_members


class PushGateway(Protocol):
    def notify(
        self, shared_board_id: UUID, event: Mapping[str, Any], recipients: Sequence[Member]
    ) -> None:
        """Deliver `event`, in its API representation, to the devices of `recipients`."""


class SocketPushGateway:
    """Delivers events over members' open sockets."""

    def notify(
        self, shared_board_id: UUID, event: Mapping[str, Any], recipients: Sequence[Member]
    ) -> None:
        message = {"type": "events", "sharedBoardId": str(shared_board_id), "events": [event]}
        send_to_members([(recipient.id, message) for recipient in recipients])


def get_push_gateway() -> PushGateway:
    gateway_class: type[PushGateway] = import_string(settings.PUSH_GATEWAY)
    return gateway_class()
