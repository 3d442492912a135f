"""Starts and ends boards' sharing and members' access."""

from uuid import UUID

from django.db import transaction

from boards import exceptions, limits
from boards.access import find_membership, lock_board
from boards.commits import Commit
from boards.merge import Record
from boards.models import Membership, Role, SharedBoard
from boards.publishing import publish_membership_change
from members.models import Member


@transaction.atomic
def share_board(shared_board_id: UUID, owner: Member, record: Record) -> tuple[Membership, bool]:
    """Return the owner's membership and whether the board is new. A repeat merges `record`."""
    # ON CONFLICT DO NOTHING makes a concurrent repeat wait for the first request instead of fail.
    new_board = SharedBoard(id=shared_board_id).assign_record(record)
    SharedBoard.objects.bulk_create([new_board], ignore_conflicts=True)
    shared_board = SharedBoard.objects.select_for_update().get(id=shared_board_id)

    memberships = Membership.objects.list_for_board(shared_board_id)
    if not memberships:
        return add_member(shared_board, owner, Role.OWNER), True

    membership = find_membership(memberships, owner.id)
    if membership is None or not membership.is_owner:
        raise exceptions.BoardIdTaken
    commit = Commit(shared_board, memberships, note_ids=[])
    commit.merge_board(record)
    commit.save()
    return membership, False


def stop_sharing(shared_board_id: UUID, caller: Member, revision: int | None = None) -> None:
    """Delete the board and all its data, unless it changed after the caller's `revision`."""
    with lock_board(shared_board_id, caller) as access:
        access.require_owner()
        if revision is not None and revision < access.shared_board.revision:
            raise exceptions.StaleRevision
        publish_membership_change(access.memberships)
        access.shared_board.delete()


def add_member(shared_board: SharedBoard, member: Member, role: Role) -> Membership:
    """Create a membership. The caller holds the row lock of `shared_board`."""
    if shared_board.memberships.count() >= limits.MAX_MEMBERS_PER_BOARD:
        raise exceptions.MemberLimitReached
    if member.memberships.count() >= limits.MAX_BOARDS_PER_MEMBER:
        raise exceptions.BoardLimitReached
    membership = shared_board.memberships.create(
        member=member, role=role, joined_revision=shared_board.revision
    )
    publish_membership_change(shared_board.memberships.all())
    return membership


def remove_member(shared_board_id: UUID, caller: Member, member_id: UUID) -> None:
    """End the membership of `member_id`. A removal by the owner also revokes all invites."""
    with lock_board(shared_board_id, caller) as access:
        is_leaving = member_id == caller.id
        if not is_leaving:
            access.require_owner()
        elif access.caller.is_owner:
            raise exceptions.OwnerCannotLeave

        membership = find_membership(access.memberships, member_id)
        if membership is None:
            return
        membership.delete()
        if not is_leaving:
            access.shared_board.invites.all().delete()
        publish_membership_change(access.memberships)
