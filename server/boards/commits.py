"""Merges records into a locked board, with a query count that is independent of their number."""

from collections.abc import Collection
from uuid import UUID

from boards import limits
from boards.changes import Changes
from boards.merge import Record, is_tombstone, merge_records
from boards.models import Event, EventType, Membership, Note, SharedBoard, Tombstone
from boards.publishing import publish_changes
from members.models import Member


class NoteLimitError(Exception):
    """The board already stores MAX_NOTES_PER_BOARD notes."""


def get_event_type(stored: Record | None, merged: Record) -> EventType | None:
    """Return the type of the event that replacing `stored` with the note `merged` raises."""
    if stored is None:
        return EventType.NOTE_ADDED if merged["erasedAt"] is None else None
    if not is_tombstone(stored) and stored["crossedAt"] is None and merged["crossedAt"]:
        return EventType.NOTE_CHECKED
    return None


class Commit:
    """Collects merges in memory until `save`. Each merge that changes a record takes a revision.

    The caller holds the row lock of `shared_board`. `note_ids` lists every note or tombstone that
    will be merged.
    """

    def __init__(
        self, shared_board: SharedBoard, memberships: list[Membership], note_ids: Collection[UUID]
    ) -> None:
        self.shared_board = shared_board
        self.memberships = memberships
        self.since = shared_board.revision
        self.events: list[Event] = []
        self.rows_by_id: dict[UUID, Note | Tombstone] = {
            note.id: note for note in shared_board.notes.filter(id__in=note_ids)
        }
        self.stored_note_ids = set(self.rows_by_id)
        if other_ids := set(note_ids) - self.stored_note_ids:
            for tombstone in shared_board.tombstones.filter(id__in=other_ids):
                self.rows_by_id[tombstone.id] = tombstone
        self.stored_tombstone_ids = self.rows_by_id.keys() - self.stored_note_ids

    def merge_board(self, record: Record) -> None:
        stored = self.shared_board.to_record()
        merged = merge_records(stored, record)
        if merged != stored:
            self.shared_board.assign_record(merged)
            self.shared_board.revision += 1

    def merge_note(self, record: Record, actor: Member) -> None:
        stored = self._get_record(record["id"])
        record = {**record, "createdBy": (stored or {}).get("createdBy", actor.id)}
        merged = merge_records(stored, record) if stored else record
        if merged == stored:
            return
        if stored is None or is_tombstone(stored):
            if self.shared_board.note_count >= limits.MAX_NOTES_PER_BOARD:
                raise NoteLimitError(f"A board stores at most {limits.MAX_NOTES_PER_BOARD} notes.")
            self.shared_board.note_count += 1
        self._replace_row(Note, merged)
        if event_type := get_event_type(stored, merged):
            self.events.append(
                Event(
                    shared_board=self.shared_board,
                    revision=self.shared_board.revision,
                    type=event_type,
                    note_id=record["id"],
                    actor=actor,
                )
            )

    def merge_tombstone(self, record: Record) -> None:
        stored = self._get_record(record["id"])
        merged = merge_records(stored, record) if stored else record
        if merged == stored:
            return
        if stored and not is_tombstone(stored):
            self.shared_board.note_count -= 1
        self._replace_row(Tombstone, merged)

    def save(self) -> None:
        """Write the changed rows, and publish them after the transaction commits."""
        revision = self.shared_board.revision
        if revision == self.since:
            return
        rows = [row for row in self.rows_by_id.values() if row.revision > self.since]
        rows.sort(key=lambda row: row.revision)
        notes = [row for row in rows if isinstance(row, Note)]
        tombstones = [row for row in rows if isinstance(row, Tombstone)]
        events = self._get_deliverable_events()

        # A note and a tombstone replace each other, so changed rows are deleted and inserted.
        changed_ids = {row.id for row in rows}
        if replaced_ids := changed_ids & self.stored_note_ids:
            self.shared_board.notes.filter(id__in=replaced_ids).delete()
        if replaced_ids := changed_ids & self.stored_tombstone_ids:
            self.shared_board.tombstones.filter(id__in=replaced_ids).delete()
        Note.objects.bulk_create(notes)
        Tombstone.objects.bulk_create(tombstones)
        Event.objects.bulk_create(events)
        self.shared_board.save()

        publish_changes(
            Changes(
                self.shared_board, self.memberships, self.since, revision, notes, tombstones, events
            )
        )

    def _get_record(self, note_id: UUID) -> Record | None:
        row = self.rows_by_id.get(note_id)
        return row.to_record() if row else None

    def _replace_row(self, model: type[Note | Tombstone], record: Record) -> None:
        self.shared_board.revision += 1
        row = model(shared_board=self.shared_board, revision=self.shared_board.revision)
        self.rows_by_id[record["id"]] = row.assign_record(record)

    def _get_deliverable_events(self) -> list[Event]:
        """Return the events that have a recipient, with the final text of their notes."""
        for event in self.events:
            row = self.rows_by_id[event.note_id]
            event.note_text = row.text if isinstance(row, Note) else None
        return [event for event in self.events if any(map(event.is_for, self.memberships))]
