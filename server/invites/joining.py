"""Creates, looks up and accepts invites."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from boards.access import lock_board
from boards.models import Membership, Role, SharedBoard
from boards.sharing import add_member
from invites.codes import parse_code
from invites.exceptions import InviteExpired, InviteNotFound
from invites.models import Invite
from members.models import Member


def create_invite(shared_board_id: UUID, caller: Member) -> Invite:
    with lock_board(shared_board_id, caller) as access:
        access.require_owner()
        return Invite.objects.create(shared_board=access.shared_board, created_by=caller)


def get_valid_invite(raw_code: str) -> Invite:
    """Return the invite for `raw_code`, or raise InviteNotFound or InviteExpired."""
    code = parse_code(raw_code)
    if code is None:
        raise InviteNotFound
    invite = Invite.objects.select_related("shared_board", "created_by").filter(code=code).first()
    if invite is None:
        raise InviteNotFound
    if invite.expires_at <= timezone.now():
        raise InviteExpired
    return invite


@transaction.atomic
def join_board(raw_code: str, member: Member) -> Membership:
    """Return the membership of `member` in the invite's board, creating it if necessary."""
    shared_board_id = get_valid_invite(raw_code).shared_board_id
    SharedBoard.objects.select_for_update().filter(id=shared_board_id).first()
    # The invite is read again because it can be revoked while this request waits for the lock.
    invite = get_valid_invite(raw_code)

    membership = invite.shared_board.memberships.filter(member=member).first()
    if membership is None:
        membership = add_member(invite.shared_board, member, Role.MEMBER)
        invite.used_count += 1
        invite.save(update_fields=["used_count"])
    return membership
