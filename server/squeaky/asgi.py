import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

from core.middleware import BodySizeLimitMiddleware

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "squeaky.settings.production")

# Loads the app registry, which the consumers' model imports require.
http_application = get_asgi_application()

from updates.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodySizeLimitMiddleware(http_application),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
