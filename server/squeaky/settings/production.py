"""The default settings: several processes behind an HTTPS proxy, with Redis and Celery."""

from urllib.parse import urlsplit

import redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from squeaky.settings.base import *  # noqa: F403
from squeaky.settings.base import CACHES, REST_FRAMEWORK, env

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

CSRF_COOKIE_SECURE = True
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_SSL_REDIRECT = True

REST_FRAMEWORK = {
    **REST_FRAMEWORK,
    "NUM_PROXIES": env.int("NUM_PROXIES", default=1),
    "DEFAULT_THROTTLE_RATES": {
        "registration": env.str("REGISTRATION_RATE_LIMIT", default="30/hour"),
        "invite_code": env.str("INVITE_CODE_RATE_LIMIT", default="30/minute"),
        "write": env.str("WRITE_RATE_LIMIT", default="300/minute"),
    },
}

REDIS_URL = env.str("REDIS_URL")
# A stopped or stalled Redis must not delay a write beyond the app's 10 s timeout.
REDIS_TIMEOUTS = {"socket_timeout": 1, "socket_connect_timeout": 1}

CACHES = {
    **CACHES,
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": REDIS_TIMEOUTS,
    },
}

# One retry replaces a connection that a restart of Redis closed while it was idle.
REDIS_RETRY = Retry(NoBackoff(), retries=1, supported_errors=(redis.ConnectionError,))
CHANNEL_LAYERS = {
    "default": {
        # Unlike RedisChannelLayer, this layer keeps sockets open while Redis is down.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "retry": REDIS_RETRY, **REDIS_TIMEOUTS}]},
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, **REDIS_TIMEOUTS}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_PUBLISH_RETRY = False

ADMINS = [(address, address) for address in env.list("ADMINS", default=[])]
SERVER_EMAIL = env.str("SERVER_EMAIL", default=f"server@{urlsplit(PUBLIC_URL).hostname}")
EMAIL_TIMEOUT = 5
vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
