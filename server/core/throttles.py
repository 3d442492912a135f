from typing import TYPE_CHECKING

from django.core.cache import caches
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle, UserRateThrottle

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView


class AddressThrottle(SimpleRateThrottle):
    """Counts requests per client IP address, in the cache that all processes share."""

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        return self.cache_format % {"scope": self.scope, "ident": self.get_ident(request)}


class RegistrationThrottle(AddressThrottle):
    scope = "registration"


class InviteCodeThrottle(AddressThrottle):
    scope = "invite_code"


class WriteThrottle(UserRateThrottle):
    """Counts writes per member in process memory, so that writes do not depend on Redis."""

    scope = "write"
    cache = caches["local"]

    def allow_request(self, request: Request, view: "APIView") -> bool:
        return request.method in SAFE_METHODS or super().allow_request(request, view)
