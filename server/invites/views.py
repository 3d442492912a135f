from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from boards.exceptions import BoardLimitReached, MemberLimitReached, NotAMember, OwnerRequired
from boards.serializers import MembershipSerializer
from core.schema import describe_errors
from core.throttles import InviteCodeThrottle
from invites.exceptions import InviteExpired, InviteNotFound
from invites.joining import create_invite, get_valid_invite, join_board
from invites.serializers import InvitePreviewSerializer, InviteSerializer
from members.authentication import get_caller


class InviteListView(APIView):
    @extend_schema(
        operation_id="createInvite",
        request=None,
        responses={201: InviteSerializer, **describe_errors(NotAMember, OwnerRequired)},
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Create an invite that any number of people can use for 7 days."""
        return Response(InviteSerializer(create_invite(id, get_caller(request))).data, status=201)


class InviteDetailView(APIView):
    permission_classes = (AllowAny,)
    throttle_classes = (InviteCodeThrottle,)

    @extend_schema(
        operation_id="getInvite",
        responses={200: InvitePreviewSerializer, **describe_errors(InviteNotFound, InviteExpired)},
    )
    def get(self, request: Request, code: str) -> Response:
        """Preview an invite. The token is optional."""
        invite = get_valid_invite(code)
        memberships = invite.shared_board.memberships
        membership = (
            memberships.filter(member=get_caller(request)).first() if request.user else None
        )
        return Response(InvitePreviewSerializer({"invite": invite, "membership": membership}).data)


class JoinView(APIView):
    throttle_classes = (InviteCodeThrottle,)

    @extend_schema(
        operation_id="joinBoard",
        request=None,
        responses={
            200: MembershipSerializer,
            **describe_errors(InviteNotFound, BoardLimitReached, MemberLimitReached, InviteExpired),
        },
    )
    def post(self, request: Request, code: str) -> Response:
        """Join the invite's board. An existing member keeps their role."""
        return Response(MembershipSerializer(join_board(code, get_caller(request))).data)
