"""Settings that production and development share. docs/deployment.md lists the variables."""

from pathlib import Path
from typing import Any

import environ
from celery.schedules import crontab

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "rest_framework",
    "drf_spectacular",
    "boards",
    "invites",
    "members",
    "notifications",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    # A synchronous middleware in last position makes Django run the whole stack in one thread,
    # instead of switching threads for each hook of each middleware.
    "core.middleware.NoStoreMiddleware",
]

ROOT_URLCONF = "squeaky.urls"
APPEND_SLASH = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {"default": env.db("DATABASE_URL")}
# Persistent connections leak under ASGI, so each request borrows one from a pool.
DATABASES["default"].update(CONN_MAX_AGE=0, CONN_HEALTH_CHECKS=True)
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 5,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

CACHES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"},
    "local": {
        "BACKEND": "django.core.cache.backends.locmem.LocMemCache",
        "LOCATION": "local",
        "OPTIONS": {"MAX_ENTRIES": 10_000},
    },
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["members.authentication.MemberTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_THROTTLE_CLASSES": ["core.throttles.WriteThrottle"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.DepthSafeJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "core.errors.handle_exception",
    "UNAUTHENTICATED_USER": None,
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Squeaky API",
    "DESCRIPTION": "Shared boards. docs/server.md describes the behavior and the WebSocket.",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [],
}

CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "purge-erased-notes": {
        "task": "boards.tasks.purge_erased_notes",
        "schedule": crontab(minute=10),
    },
    "purge-old-events": {
        "task": "boards.tasks.purge_old_events",
        "schedule": crontab(minute=20),
    },
    "purge-expired-invites": {
        "task": "invites.tasks.purge_expired_invites",
        "schedule": crontab(minute=30, hour=3),
    },
}

DEFAULT_EXCEPTION_REPORTER_FILTER = "core.reporting.ConnectionHidingReporterFilter"
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(asctime)s %(levelname)s %(name)s %(message)s"}},
    "filters": {"skip_outages": {"()": "core.reporting.SkipOutagesFilter"}},
    "handlers": {
        "console": {"class": "logging.StreamHandler", "formatter": "plain"},
        "mail_admins": {
            "class": "django.utils.log.AdminEmailHandler",
            "level": "ERROR",
            "filters": ["skip_outages"],
        },
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Warnings about 4xx responses would log request paths, which contain invite codes.
        "django": {"handlers": ["mail_admins"], "level": "ERROR"},
        "django.security.DisallowedHost": {"handlers": ["console"], "propagate": False},
        "celery.app.trace": {"handlers": ["mail_admins"], "level": "WARNING"},
    },
}

SYNC_EPOCH = env.int("SYNC_EPOCH", default=1)
PUSH_GATEWAY = env.str("PUSH_GATEWAY", default="notifications.gateways.SocketPushGateway")

APP_ID = "com.squeakyboards.app"
APPLE_TEAM_ID = env.str("APPLE_TEAM_ID", default="")
ANDROID_CERTIFICATE_FINGERPRINTS = env.list("ANDROID_CERTIFICATE_FINGERPRINTS", default=[])
