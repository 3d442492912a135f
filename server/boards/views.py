from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from boards import serializers, sharing
from boards.access import read_board
from boards.changes import read_changes
from boards.exceptions import (
    BoardIdTaken,
    BoardLimitReached,
    NotAMember,
    OwnerCannotLeave,
    OwnerRequired,
    StaleRevision,
    TooManyOperations,
)
from boards.operations import apply_operations
from core.exceptions import InvalidRequest
from core.schema import describe_errors
from members.authentication import get_caller


class SharedBoardListView(APIView):
    @extend_schema(
        operation_id="shareBoard",
        request=serializers.ShareRequestSerializer,
        responses={
            200: serializers.MembershipSerializer,
            201: serializers.MembershipSerializer,
            **describe_errors(InvalidRequest, BoardIdTaken, BoardLimitReached),
        },
    )
    def post(self, request: Request) -> Response:
        """Share a board. A repeat by its owner merges `board` and answers 200."""
        body = serializers.ShareRequestSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        membership, is_new = sharing.share_board(
            body.validated_data["id"], get_caller(request), body.validated_data["board"]
        )
        data = serializers.MembershipSerializer(membership).data
        return Response(data, status=201 if is_new else 200)


class SharedBoardDetailView(APIView):
    @extend_schema(
        operation_id="stopSharing",
        parameters=[serializers.StopSharingQuerySerializer],
        responses={
            204: None,
            **describe_errors(InvalidRequest, NotAMember, OwnerRequired, StaleRevision),
        },
    )
    def delete(self, request: Request, id: UUID) -> Response:
        """Stop sharing a board and delete all its data."""
        query = serializers.StopSharingQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        sharing.stop_sharing(id, get_caller(request), query.validated_data.get("revision"))
        return Response(status=204)


class MemberListView(APIView):
    @extend_schema(
        operation_id="listMembers",
        responses={
            200: serializers.BoardMemberSerializer(many=True),
            **describe_errors(NotAMember),
        },
    )
    def get(self, request: Request, id: UUID) -> Response:
        """List a board's members in joining order, which puts the owner first."""
        access = read_board(id, get_caller(request))
        return Response(serializers.BoardMemberSerializer(access.memberships, many=True).data)


class MemberDetailView(APIView):
    @extend_schema(
        operation_id="removeMember",
        responses={204: None, **describe_errors(NotAMember, OwnerRequired, OwnerCannotLeave)},
    )
    def delete(self, request: Request, id: UUID, member_id: UUID) -> Response:
        """Leave a board or, as its owner, remove a member and revoke the board's invites."""
        sharing.remove_member(id, get_caller(request), member_id)
        return Response(status=204)


class OperationsView(APIView):
    @extend_schema(
        operation_id="applyOperations",
        request=serializers.OperationsRequestSerializer,
        responses={
            200: serializers.OperationsResultSerializer,
            **describe_errors(InvalidRequest, TooManyOperations, NotAMember),
        },
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Merge operations in order, in one transaction. An invalid one is rejected alone."""
        body = serializers.OperationsRequestSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        result = apply_operations(id, get_caller(request), body.validated_data["ops"])
        return Response(serializers.OperationsResultSerializer(result).data)


class ChangesView(APIView):
    @extend_schema(
        operation_id="getChanges",
        parameters=[serializers.ChangesQuerySerializer],
        responses={
            200: serializers.ChangesSerializer,
            **describe_errors(InvalidRequest, NotAMember),
        },
    )
    def get(self, request: Request, id: UUID) -> Response:
        """Read one page of the changes after the cursor `since`."""
        query = serializers.ChangesQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        changes = read_changes(read_board(id, get_caller(request)), query.validated_data["since"])
        return Response(serializers.serialize_changes(changes))
