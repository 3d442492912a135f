from rest_framework.exceptions import APIException


class InviteNotFound(APIException):
    status_code = 404
    default_code = "invite_not_found"
    default_detail = "The invite code is malformed, unknown or revoked."


class InviteExpired(APIException):
    status_code = 410
    default_code = "invite_expired"
    default_detail = "The invite has expired."
