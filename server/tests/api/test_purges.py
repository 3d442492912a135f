from datetime import timedelta

import pytest
from django.utils import timezone

from boards import limits
from boards.models import Event
from boards.tasks import purge_erased_notes, purge_old_events
from invites.models import Invite
from invites.tasks import purge_expired_invites
from tests.support.records import create_note, create_tombstone, edit_record, get_values


def create_erased_note(age_in_days):
    erased_at = timezone.now() - timedelta(days=age_in_days)
    return edit_record(create_note(), version_offset=5, erasedAt=erased_at.isoformat())


def test_note_erased_for_30_days_becomes_a_tombstone_of_its_erasure_version(owner, board_id):
    note = create_erased_note(age_in_days=30)
    cursor = owner.send_records(board_id, note)["revision"]

    purge_erased_notes()

    tombstones = owner.get_changes(board_id, cursor)["tombstones"]
    assert tombstones == [create_tombstone(note, version_offset=5)]


def test_live_and_recently_erased_notes_are_kept(owner, board_id):
    owner.send_records(board_id, create_note(), create_erased_note(age_in_days=29))

    purge_erased_notes()

    assert len(owner.get_notes(board_id)) == 2


def test_purge_covers_every_batch_of_every_board(owner, monkeypatch):
    board_ids = [owner.share_board(), owner.share_board()]
    for board_id in board_ids:
        owner.send_records(board_id, *[create_erased_note(age_in_days=31) for _ in range(3)])
    monkeypatch.setattr(limits, "MAX_OPERATIONS_PER_REQUEST", 2)

    purge_erased_notes()

    assert [owner.get_notes(board_id) for board_id in board_ids] == [[], []]


def test_only_events_older_than_7_days_are_deleted(owner, member, board_id):
    member.send_records(board_id, create_note(text="Old"))
    Event.objects.update(created_at=timezone.now() - timedelta(days=7))
    member.send_records(board_id, create_note(text="New"))

    purge_old_events()

    assert get_values(owner.get_changes(board_id)["events"], "noteText") == ["New"]


@pytest.mark.usefixtures("expired_code")
def test_only_expired_invites_are_deleted(owner, board_id):
    valid_code = owner.create_invite(board_id)

    purge_expired_invites()

    assert Invite.objects.get().code == valid_code


def test_every_purge_is_scheduled(settings):
    tasks = [purge_erased_notes, purge_old_events, purge_expired_invites]

    scheduled_names = get_values(settings.CELERY_BEAT_SCHEDULE.values(), "task")

    assert scheduled_names == [task.name for task in tasks]
