"""Loads a shared board on behalf of a member. Every board route goes through this module."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from boards.exceptions import NotAMember, OwnerRequired
from boards.models import Membership, SharedBoard
from members.models import Member


@dataclass(frozen=True)
class BoardAccess:
    shared_board: SharedBoard
    memberships: list[Membership]
    caller: Membership

    def require_owner(self) -> None:
        if not self.caller.is_owner:
            raise OwnerRequired


def find_membership(memberships: list[Membership], member_id: UUID) -> Membership | None:
    return next((entry for entry in memberships if entry.member_id == member_id), None)


def read_board(shared_board_id: UUID, member: Member) -> BoardAccess:
    """Return the board for reading, or raise NotAMember."""
    return _load_board(SharedBoard.objects.all(), shared_board_id, member)


@contextmanager
def lock_board(shared_board_id: UUID, member: Member) -> Iterator[BoardAccess]:
    """Yield the board in a transaction that holds its row lock, or raise NotAMember.

    Memberships are read after the lock is acquired, so they reflect every earlier removal.
    """
    with transaction.atomic():
        yield _load_board(SharedBoard.objects.select_for_update(), shared_board_id, member)


def _load_board(
    shared_boards: QuerySet[SharedBoard], shared_board_id: UUID, member: Member
) -> BoardAccess:
    shared_board = shared_boards.filter(id=shared_board_id).first()
    memberships = Membership.objects.list_for_board(shared_board_id)
    caller = find_membership(memberships, member.id)
    if shared_board is None or caller is None:
        raise NotAMember
    return BoardAccess(shared_board, memberships, caller)
