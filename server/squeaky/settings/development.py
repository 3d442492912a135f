"""Opt-in settings for one process that needs only PostgreSQL.

DEBUG stays off so that errors have the same JSON bodies as in production.
"""

from django.core.management.utils import get_random_secret_key

from squeaky.settings.base import *  # noqa: F403
from squeaky.settings.base import INSTALLED_APPS, MIDDLEWARE, REST_FRAMEWORK, env

SECRET_KEY = get_random_secret_key()
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000").rstrip("/")
ALLOWED_HOSTS = ["*"]

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Retry-After"]

REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "NUM_PROXIES": 0,
    "DEFAULT_THROTTLE_RATES": {
        "registration": "1000/second",
        "invite_code": "1000/second",
        "write": "1000/second",
    },
}

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
