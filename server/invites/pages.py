"""What browsers and operating systems request when an invite link is opened."""

from pathlib import Path

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.views.decorators.cache import cache_control
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.renderers import TemplateHTMLRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.throttles import InviteCodeThrottle
from invites.codes import format_code
from invites.exceptions import InviteExpired, InviteNotFound
from invites.joining import get_valid_invite

FONT_PATH = Path(__file__).parent / "fonts" / "ShantellSans-Bold.woff2"
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'",
    "X-Robots-Tag": "noindex",
}


@extend_schema(exclude=True)
class JoinPageView(APIView):
    authentication_classes = ()
    permission_classes = ()
    renderer_classes = (TemplateHTMLRenderer,)
    throttle_classes = (InviteCodeThrottle,)

    def get(self, request: Request, code: str) -> Response:
        invite = get_valid_invite(code)
        context = {"invite": invite, "formatted_code": format_code(invite.code)}
        return Response(context, template_name="invites/join.html", headers=PAGE_HEADERS)

    def handle_exception(self, exc: Exception) -> Response:
        return Response(
            {"is_invalid": isinstance(exc, InviteExpired | InviteNotFound)},
            status=super().handle_exception(exc).status_code,
            template_name="invites/error.html",
            headers=PAGE_HEADERS,
        )


@require_safe
@cache_control(public=True, max_age=30 * 24 * 60 * 60)
def get_font(request: HttpRequest) -> HttpResponse:
    """Serve the only static file, which saves deployments a static file server."""
    return HttpResponse(FONT_PATH.read_bytes(), content_type="font/woff2")


@require_safe
def get_apple_app_site_association(request: HttpRequest) -> JsonResponse:
    app = {
        "appIDs": [f"{settings.APPLE_TEAM_ID}.{settings.APP_ID}"],
        "components": [{"/": "/join/*"}],
    }
    return JsonResponse({"applinks": {"details": [app] if settings.APPLE_TEAM_ID else []}})


@require_safe
def get_android_asset_links(request: HttpRequest) -> JsonResponse:
    fingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.APP_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return JsonResponse([statement] if fingerprints else [], safe=False)
