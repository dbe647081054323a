"""Production settings. docs/self-hosting.md describes each environment variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from config.environment import (
    SERVER_DIRECTORY,
    env,
    read_allowed_hosts,
    read_boolean,
    read_database,
    read_positive_integer,
    read_secret_key,
    read_url,
)
from core.limits import MEBIBYTE

# Application

DEBUG = False
SECRET_KEY = read_secret_key()
ALLOWED_HOSTS = read_allowed_hosts()
ROOT_URLCONF = "config.urls"
USE_I18N = False
TIME_ZONE = "UTC"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

INSTALLED_APPS = [
    "django.contrib.postgres",
    "drf_spectacular",
    "core",
    "keys",
    "sync",
    "timers",
    "media",
    "perdiem",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
APPEND_SLASH = False

# Transport security

SECURE_SSL_REDIRECT = read_boolean("REQUIRE_HTTPS", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = int(timedelta(days=365).total_seconds())
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

# Limits that the operator chooses. The protocol's fixed limits are in core/limits.py.

MAX_KEY_COUNT = read_positive_integer("MAX_KEY_COUNT", default=20)
# Separate quotas, so that a full media store never blocks a time entry.
MAX_RECORD_BYTES_PER_KEY = read_positive_integer("MAX_RECORD_MB_PER_KEY", default=512) * MEBIBYTE
MAX_MEDIA_BYTES_PER_KEY = read_positive_integer("MAX_MEDIA_MB_PER_KEY", default=4096) * MEBIBYTE
KEY_REQUESTS_PER_MINUTE = read_positive_integer("KEY_REQUESTS_PER_MINUTE", default=1200)
ANONYMOUS_REQUESTS_PER_MINUTE = read_positive_integer("ANONYMOUS_REQUESTS_PER_MINUTE", default=30)
SIGNAL_SUBSCRIPTION_TIMEOUT_SECONDS = read_positive_integer(
    "SIGNAL_SUBSCRIPTION_TIMEOUT_SECONDS", default=10
)
DELETED_MEDIA_RETENTION = timedelta(
    days=read_positive_integer("DELETED_MEDIA_RETENTION_DAYS", default=30)
)

# PostgreSQL

# Below the app's 15 s request timeout, so that the app receives the 503.
DATABASE_TIMEOUT_SECONDS = read_positive_integer("DATABASE_TIMEOUT_SECONDS", default=10)

DATABASES = {"default": read_database()}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
# Quoting the arrays of a bulk insert on the client would double the time of a push.
DATABASES["default"].setdefault("OPTIONS", {})["server_side_binding"] = True
DATABASES["default"]["OPTIONS"]["pool"] = {
    "min_size": 1,
    "max_size": read_positive_integer("DATABASE_POOL_SIZE", default=10),
    "timeout": DATABASE_TIMEOUT_SECONDS,
    # The pool backs off exponentially after each failed reconnection and each broken connection.
    # With the defaults of these two, requests fail long after PostgreSQL has restarted.
    "reconnect_timeout": DATABASE_TIMEOUT_SECONDS,
    "max_idle": 1,
}

# Redis. Without it, one process holds the channel layer and the rate counters, and runs the tasks.

REDIS_URL = read_url("REDIS_URL", schemes=("redis", "rediss"))
CHANNEL_LAYERS: dict[str, dict[str, Any]]
if REDIS_URL:
    CACHES = {
        "default": {"BACKEND": "django.core.cache.backends.redis.RedisCache", "LOCATION": REDIS_URL}
    }
    CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            # An idle socket blocks on Redis for 5 s at a time, which is redis-py's default timeout.
            "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_timeout": 10}]},
        }
    }
else:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

CELERY_BROKER_URL = REDIS_URL or "memory://localhost/"
CELERY_TASK_ALWAYS_EAGER = REDIS_URL is None
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    "remove-deleted-media": {
        "task": "media.tasks.remove_deleted_media",
        "schedule": timedelta(days=1),
    }
}

# Media storage

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(SERVER_DIRECTORY / "var" / "media"))
S3_BUCKET = env.str("S3_BUCKET", default="")
STORAGES: dict[str, dict[str, Any]]
if S3_BUCKET:
    STORAGES = {
        "default": {
            "BACKEND": "storages.backends.s3.S3Storage",
            "OPTIONS": {
                "bucket_name": S3_BUCKET,
                "endpoint_url": read_url("S3_ENDPOINT_URL", schemes=("https", "http")),
            },
        }
    }
else:
    STORAGES = {
        "default": {
            "BACKEND": "django.core.files.storage.FileSystemStorage",
            "OPTIONS": {"file_permissions_mode": 0o600, "directory_permissions_mode": 0o700},
        }
    }

# Per diem rates. By default the server serves the file that the app bundles.

PER_DIEM_FILE = Path(
    env.str("PER_DIEM_FILE", default=str(SERVER_DIRECTORY.parent / "assets/perDiem/rates.json"))
)
GSA_API_KEY = env.str("GSA_API_KEY", default="")
GSA_API_URL = "https://api.gsa.gov/travel/perdiem/v2"

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["keys.authentication.SyncKeyAuthentication"],
    # The authentication class refuses a request without a key, and a key may do everything.
    "DEFAULT_PERMISSION_CLASSES": [],
    "DEFAULT_THROTTLE_CLASSES": ["keys.throttling.KeyThrottle"],
    # uvicorn resolves X-Forwarded-For, and only from a trusted proxy.
    "NUM_PROXIES": 0,
    "DEFAULT_PARSER_CLASSES": ["core.parsers.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "core.error_handlers.handle_api_exception",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "UNAUTHENTICATED_USER": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Straight Time server",
    "DESCRIPTION": "The sync relay and per diem file server. See docs/sync-protocol.md.",
    "VERSION": "1",
    "OAS_VERSION": "3.1.0",
    # Inlines each enum, and so drops the generated names.
    "POSTPROCESSING_HOOKS": [],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "core.logging.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        # Replaces Django's default handler, which mails request data to administrators.
        "django": {"handlers": [], "level": "WARNING"},
        # uvicorn's INFO lines and access lines hold client addresses.
        "uvicorn": {"handlers": [], "propagate": True, "level": "WARNING"},
        "uvicorn.access": {"handlers": [], "propagate": False},
    },
}
