from datetime import datetime
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from boards import limits
from boards.commits import Commit
from boards.models import Event, Membership, Note, SharedBoard


@shared_task
def purge_erased_notes() -> None:
    """Replace each note that has been erased for ERASED_NOTE_RETENTION with a tombstone."""
    cutoff = timezone.now() - limits.ERASED_NOTE_RETENTION
    while note := Note.objects.filter(erased_at__lte=cutoff).order_by("erased_at").first():
        purge_note_batch(note.shared_board_id, cutoff)


@transaction.atomic
def purge_note_batch(shared_board_id: UUID, cutoff: datetime) -> None:
    shared_board = SharedBoard.objects.select_for_update().filter(id=shared_board_id).first()
    if shared_board is None:
        return
    notes = shared_board.notes.filter(erased_at__lte=cutoff)[: limits.MAX_OPERATIONS_PER_REQUEST]
    memberships = Membership.objects.list_for_board(shared_board_id)
    commit = Commit(shared_board, memberships, [note.id for note in notes])
    for note in notes:
        # Reusing the erasedAt version lets a restore from an offline device win later.
        commit.merge_tombstone({"id": note.id, "purgedVersion": note.versions["erasedAt"]})
    commit.save()


@shared_task
def purge_old_events() -> None:
    Event.objects.filter(created_at__lte=timezone.now() - limits.EVENT_RETENTION).delete()
