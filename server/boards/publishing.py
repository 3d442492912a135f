"""Publishes changes to members' sockets after the current transaction commits."""

from collections.abc import Iterable
from functools import partial

from django.db import transaction

from boards.changes import Changes
from boards.models import Membership
from boards.serializers import serialize_changes
from members.models import Member
from notifications.tasks import queue_notifications
from updates.groups import send_to_members


def publish_changes(changes: Changes) -> None:
    """Send `changes` to each member, with that member's events, and queue the notifications."""
    shared_board_id = changes.shared_board.id
    message = {
        "type": "changes",
        "sharedBoardId": str(shared_board_id),
        "since": changes.since,
        **serialize_changes(changes),
    }
    serialized_events = list(zip(changes.events, message["events"], strict=True))
    messages = []
    for membership in changes.memberships:
        events = [data for event, data in serialized_events if event.is_for(membership)]
        messages.append((membership.member_id, {**message, "events": events}))

    transaction.on_commit(partial(send_to_members, messages))
    if changes.events:
        transaction.on_commit(
            partial(queue_notifications, shared_board_id, changes.since, changes.revision)
        )


def publish_membership_change(recipients: Iterable[Membership]) -> None:
    """Tell each of `recipients` that the member list of their board changed."""
    messages = [
        (entry.member_id, {"type": "membership", "sharedBoardId": str(entry.shared_board_id)})
        for entry in recipients
    ]
    transaction.on_commit(partial(send_to_members, messages))


def publish_member_rename(member: Member) -> None:
    publish_membership_change(Membership.objects.filter(shared_board__memberships__member=member))
