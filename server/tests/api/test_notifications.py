import pytest

from notifications.tasks import notify_members
from tests.support.gateways import FakePushGateway, Notification
from tests.support.records import create_note, create_tombstone


@pytest.fixture
def notifications(settings, monkeypatch):
    settings.PUSH_GATEWAY = "tests.support.gateways.FakePushGateway"
    monkeypatch.setattr(FakePushGateway, "notifications", [])
    return FakePushGateway.notifications


@pytest.fixture
def commit_records(owner, board_id, django_capture_on_commit_callbacks):
    """Return a function that sends records as the owner and runs the on-commit callbacks."""

    def commit_records(*records):
        with django_capture_on_commit_callbacks(execute=True):
            owner.send_records(board_id, *records)

    return commit_records


def test_every_member_but_the_actor_is_notified(
    owner, member, non_member, board_id, commit_records, notifications
):
    owner.add_member(board_id, non_member)

    commit_records(create_note())

    [event] = member.get_changes(board_id)["events"]
    assert notifications == [Notification(board_id, event, ["Mia", "Noah"])]


def test_member_with_a_disabled_toggle_is_skipped(
    owner, member, non_member, board_id, commit_records, notifications
):
    owner.add_member(board_id, non_member)
    member.patch("/members/me", json={"notifyAdded": False})

    commit_records(create_note())

    assert notifications[0].recipient_names == ["Noah"]


def test_upload_before_anyone_joins_notifies_nobody(
    owner, non_member, board_id, commit_records, notifications
):
    commit_records(create_note())

    owner.add_member(board_id, non_member)

    assert notifications == []
    assert non_member.get_changes(board_id)["events"] == []


@pytest.mark.usefixtures("member")
def test_retried_batch_notifies_once(commit_records, notifications):
    note = create_note()

    commit_records(note)
    commit_records(note)

    assert len(notifications) == 1


@pytest.mark.usefixtures("member")
def test_note_added_and_purged_in_one_batch_notifies_nobody(commit_records, notifications):
    note = create_note()

    commit_records(note, create_tombstone(note))

    assert notifications == []


def test_member_removed_before_the_task_runs_is_skipped(owner, member, board_id, notifications):
    owner.send_records(board_id, create_note())
    owner.remove_member(board_id, member)

    notify_members(board_id, since=0, revision=1)

    assert notifications == []
