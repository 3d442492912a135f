"""Describes error responses in the OpenAPI file."""

from collections import defaultdict
from typing import Any

from drf_spectacular.utils import OpenApiResponse
from rest_framework import serializers
from rest_framework.exceptions import APIException


class ErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="Stable identifier of the error.")
    detail = serializers.CharField(help_text="Explanation for developers, not for display.")


def describe_errors(*error_classes: type[APIException]) -> dict[Any, Any]:
    """Return OpenAPI responses for a route's `error_classes` and for the errors of all routes."""
    codes_by_status = defaultdict(list)
    for error_class in error_classes:
        codes_by_status[error_class.status_code].append(f"`{error_class.default_code}`")

    responses: dict[int | str, OpenApiResponse] = {
        status: OpenApiResponse(ErrorSerializer, " or ".join(codes))
        for status, codes in codes_by_status.items()
    }
    responses["default"] = OpenApiResponse(ErrorSerializer, "An error common to all routes.")
    return responses
