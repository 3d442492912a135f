from rest_framework.exceptions import APIException

from boards import limits


class TooManyOperations(APIException):
    status_code = 400
    default_code = "too_many_operations"
    default_detail = f"ops exceeds the limit of {limits.MAX_OPERATIONS_PER_REQUEST} operations."


class NotAMember(APIException):
    status_code = 403
    default_code = "not_a_member"
    default_detail = "The board does not exist, or the caller is not one of its members."


class OwnerRequired(APIException):
    status_code = 403
    default_code = "owner_required"
    default_detail = "The request requires the role owner."


class BoardIdTaken(APIException):
    status_code = 409
    default_code = "board_id_taken"
    default_detail = "Another member owns a shared board with this id."


class BoardLimitReached(APIException):
    status_code = 409
    default_code = "board_limit"
    default_detail = f"A member can belong to at most {limits.MAX_BOARDS_PER_MEMBER} boards."


class MemberLimitReached(APIException):
    status_code = 409
    default_code = "member_limit"
    default_detail = f"A board can have at most {limits.MAX_MEMBERS_PER_BOARD} members."


class OwnerCannotLeave(APIException):
    status_code = 409
    default_code = "owner_cannot_leave"
    default_detail = "The owner cannot leave. Delete the shared board instead."


class StaleRevision(APIException):
    status_code = 409
    default_code = "stale_revision"
    default_detail = "revision is behind the board's revision. Read the changes and retry."
