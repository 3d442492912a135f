"""Reads what changed on a board after a cursor."""

from dataclasses import dataclass, field
from typing import TypeVar

from django.conf import settings
from django.db.models import QuerySet

from boards import limits
from boards.access import BoardAccess
from boards.models import Event, Membership, Note, SharedBoard, Tombstone

Row = TypeVar("Row", Note, Tombstone, Event)


@dataclass(frozen=True)
class Changes:
    """The rows of a board whose revision is greater than `since` and at most `revision`."""

    shared_board: SharedBoard
    memberships: list[Membership]
    since: int
    revision: int
    notes: list[Note] = field(default_factory=list)
    tombstones: list[Tombstone] = field(default_factory=list)
    events: list[Event] = field(default_factory=list)

    @property
    def epoch(self) -> int:
        return int(settings.SYNC_EPOCH)

    @property
    def has_more(self) -> bool:
        return self.revision < self.shared_board.revision


def read_changes(access: BoardAccess, since: int) -> Changes:
    """Return the first page after `since`, with the events that are for the caller.

    Rows that commit after the board was read have a greater revision, so a later call finds them.
    """
    shared_board = access.shared_board
    if since >= shared_board.revision:
        return Changes(shared_board, access.memberships, since, shared_board.revision)

    notes = _read_rows(Note.objects.all(), shared_board, since)
    tombstones = _read_rows(Tombstone.objects.all(), shared_board, since)
    events = _read_rows(Event.objects.with_details(), shared_board, since)

    # The page ends before the first row, of any kind, that does not fit in it.
    revision = shared_board.revision
    for rows in (notes, tombstones, events):
        if len(rows) > limits.CHANGES_PAGE_SIZE:
            revision = min(revision, rows[-1].revision - 1)

    return Changes(
        shared_board,
        access.memberships,
        since,
        revision,
        notes=[note for note in notes if note.revision <= revision],
        tombstones=[tombstone for tombstone in tombstones if tombstone.revision <= revision],
        events=[
            event for event in events if event.revision <= revision and event.is_for(access.caller)
        ],
    )


def _read_rows(rows: QuerySet[Row], shared_board: SharedBoard, since: int) -> list[Row]:
    """Return up to a page of `rows`, plus one row if more follow."""
    changed_rows = rows.filter(
        shared_board=shared_board, revision__gt=since, revision__lte=shared_board.revision
    )
    return list(changed_rows.order_by("revision")[: limits.CHANGES_PAGE_SIZE + 1])
