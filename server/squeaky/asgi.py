import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

from core.middleware import BodySizeLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "squeaky.settings.production")

# A full collection visits every open socket's objects and pauses all requests. The default
# threshold starts one every few seconds under load.
gc.set_threshold(10_000)

# Loads the app registry, which the consumers' model imports require.
http_application = get_asgi_application()

from updates.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodySizeLimitMiddleware(http_application),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
