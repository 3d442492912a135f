import logging
from uuid import UUID

from celery import shared_task
from kombu.exceptions import OperationalError
from redis import RedisError

from boards.models import Event, Membership
from boards.serializers import EventSerializer
from notifications.gateways import get_push_gateway

logger = logging.getLogger(__name__)


@shared_task
def notify_members(shared_board_id: UUID, since: int, revision: int) -> None:
    """Pass the events of one commit to the push gateway.

    The arguments are only identifiers, which keeps note text out of the broker and task logs.
    """
    gateway = get_push_gateway()
    events = Event.objects.with_details().filter(
        shared_board_id=shared_board_id, revision__gt=since, revision__lte=revision
    )
    memberships = Membership.objects.list_for_board(shared_board_id)
    for event in events.order_by("revision"):
        recipients = [membership.member for membership in memberships if event.is_for(membership)]
        if recipients:
            gateway.notify(shared_board_id, EventSerializer(event).data, recipients)


def queue_notifications(shared_board_id: UUID, since: int, revision: int) -> None:
    """Queue `notify_members`. If the broker is down, clients get the events from `changes`."""
    try:
        notify_members.delay(shared_board_id, since, revision)
    except (OperationalError, RedisError) as error:
        logger.warning("Notifications were not queued: %r", error)
