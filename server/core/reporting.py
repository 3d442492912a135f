"""Controls what error mail contains and when it is sent."""

import logging
import re
from http import HTTPStatus

from django.views.debug import SafeExceptionReporterFilter


class ConnectionHidingReporterFilter(SafeExceptionReporterFilter):
    """Also hides the settings that hold connection URLs, which contain passwords."""

    hidden_settings = re.compile(
        f"{SafeExceptionReporterFilter.hidden_settings.pattern}|CACHES|CHANNEL_LAYERS|_URL",
        flags=re.IGNORECASE,
    )


class SkipOutagesFilter(logging.Filter):
    """Drops records of 503 responses, so that an outage does not send one mail per request."""

    def filter(self, record: logging.LogRecord) -> bool:
        return getattr(record, "status_code", None) != HTTPStatus.SERVICE_UNAVAILABLE
