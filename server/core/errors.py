"""Converts exceptions into the API's `{code, detail}` responses."""

import logging
from typing import Any

from django.db import DatabaseError, OperationalError
from redis import RedisError
from rest_framework.exceptions import ValidationError
from rest_framework.response import Response
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from core.exceptions import InvalidRequest, ServiceUnavailable

logger = logging.getLogger(__name__)


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, OperationalError | RedisError):
        logger.warning("Request failed with %s: %s", type(error).__name__, get_summary(error))
        error = ServiceUnavailable()
    elif isinstance(error, DatabaseError):
        raise type(error)(get_summary(error)).with_traceback(error.__traceback__) from None
    elif isinstance(error, ValidationError):
        error = InvalidRequest(format_validation_detail(error.detail))

    response = exception_handler(error, context)
    if response is not None:
        detail = response.data["detail"]
        response.data = {"code": detail.code, "detail": detail}
    return response


def get_summary(error: Exception) -> str:
    """Return the first line of `error`. PostgreSQL's later lines can quote note text."""
    return str(error).partition("\n")[0]


def format_validation_detail(detail: Any, path: tuple[str, ...] = ()) -> str:
    """Return the first message of a ValidationError's `detail`, prefixed with its field path."""
    if isinstance(detail, list):
        return format_validation_detail(detail[0], path)
    if isinstance(detail, dict):
        key, value = next(iter(detail.items()))
        is_field = key != api_settings.NON_FIELD_ERRORS_KEY
        return format_validation_detail(value, (*path, str(key)) if is_field else path)
    return f"{'.'.join(path)}: {detail}" if path else str(detail)
