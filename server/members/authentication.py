from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from members.models import Member


class MemberTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Member, None]:
        member = Member.objects.find_by_token(key)
        if member is None:
            raise AuthenticationFailed("No member has this token.", code="unknown_token")
        return member, None


def get_caller(request: Request) -> Member:
    """Return the member who sent an authenticated `request`."""
    return cast(Member, request.user)
