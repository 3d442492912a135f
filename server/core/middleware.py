import json
from collections.abc import Callable

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)
from django.conf import settings
from django.http import HttpRequest, HttpResponse


class NoStoreMiddleware:
    """Keeps responses, which hold tokens and note text, out of proxies' and phones' caches."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        response = self.get_response(request)
        response.headers.setdefault("Cache-Control", "no-store")
        return response


class BodySizeLimitMiddleware:
    """ASGI middleware that answers 413 before Django buffers an oversized request body."""

    def __init__(self, application: ASGI3Application) -> None:
        self.application = application
        self.max_size: int = settings.DATA_UPLOAD_MAX_MEMORY_SIZE

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        declared_size = int(dict(scope["headers"]).get(b"content-length", 0))
        if declared_size > self.max_size:
            await self.send_error(send)
            return

        received_size = 0

        # A chunked body declares no size, so its bytes are counted as they arrive.
        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal received_size
            message = await receive()
            if message["type"] == "http.request":
                received_size += len(message.get("body", b""))
            if received_size <= self.max_size:
                return message
            await self.send_error(send)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)

    async def send_error(self, send: ASGISendCallable) -> None:
        detail = f"The request body exceeds the limit of {self.max_size} bytes."
        body = json.dumps({"code": "body_too_large", "detail": detail}).encode()
        headers = [(b"content-type", b"application/json"), (b"content-length", b"%d" % len(body))]
        await send(
            {"type": "http.response.start", "status": 413, "headers": headers, "trailers": False}
        )
        await send({"type": "http.response.body", "body": body, "more_body": False})
