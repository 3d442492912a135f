from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from boards.publishing import publish_member_rename
from core.exceptions import InvalidRequest
from core.schema import describe_errors
from core.throttles import RegistrationThrottle
from members.authentication import get_caller
from members.models import Member
from members.serializers import (
    CredentialsSerializer,
    RegistrationSerializer,
    SettingsSerializer,
    SettingsUpdateSerializer,
)


class RegistrationView(APIView):
    authentication_classes = ()
    permission_classes = ()
    throttle_classes = (RegistrationThrottle,)

    @extend_schema(
        operation_id="registerMember",
        request=RegistrationSerializer,
        responses={201: CredentialsSerializer, **describe_errors(InvalidRequest)},
    )
    def post(self, request: Request) -> Response:
        """Create a member. The token is returned only once."""
        serializer = RegistrationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        member, token = Member.objects.create_with_token(**serializer.validated_data)
        return Response(CredentialsSerializer({"member": member, "token": token}).data, status=201)


class SettingsView(APIView):
    @extend_schema(
        operation_id="updateSettings",
        request=SettingsUpdateSerializer,
        responses={200: SettingsSerializer, **describe_errors(InvalidRequest)},
    )
    def patch(self, request: Request) -> Response:
        """Change the caller's display name, notification toggles or push token."""
        member = get_caller(request)
        previous_name = member.display_name
        serializer = SettingsUpdateSerializer(member, data=request.data)
        serializer.is_valid(raise_exception=True)
        serializer.save()
        if member.display_name != previous_name:
            publish_member_rename(member)
        return Response(SettingsSerializer(member).data)
