from typing import Any

from django.urls import path, re_path

from updates.consumers import UnknownPathConsumer, UpdatesConsumer

# django-stubs types `path` and `re_path` for HTTP views only.
websocket_urlpatterns: list[Any] = [
    path("updates", UpdatesConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type]
]
