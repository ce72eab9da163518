"""Production settings. docs/deployment.md describes every environment variable."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from config.api_settings import *

env = environ.Env()

MIN_SECRET_LENGTH = 50


def read_secret(variable_name: str, *, is_required: bool = True) -> str:
    secret: str = env.str(variable_name) if is_required else env.str(variable_name, default="")
    if (is_required or secret) and len(secret) < MIN_SECRET_LENGTH:
        raise ImproperlyConfigured(
            f"{variable_name} has {len(secret)} characters; the minimum is {MIN_SECRET_LENGTH}."
        )
    return secret


DEBUG = False
SECRET_KEY = read_secret("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

INSTALLED_APPS = [
    "console",
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "core",
    "accounts",
    "billing",
    "catalogue",
    "sync",
    "training",
    "progress",
    "comments",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "core.middleware.reject_nul_in_url",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

LANGUAGE_CODE = "en-gb"
USE_I18N = False
TIME_ZONE = "UTC"

# Database

DATABASES = {"default": env.db("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=8),
    "timeout": 10,
    # Caps the pool's exponential backoff, which would outlast a long outage by minutes.
    "reconnect_timeout": 3,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Accounts

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["accounts.hashers.BoundedArgon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "accounts.password_validation.MaximumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

# Limit name: (maximum request count, window)
RATE_LIMITS = {
    "sign_up_by_address": (30, timedelta(hours=1)),
    "sign_in_by_address": (100, timedelta(minutes=15)),
    "password_check_by_email": (10, timedelta(minutes=15)),
    "password_reset_by_address": (30, timedelta(hours=1)),
    "password_reset_by_email": (5, timedelta(hours=1)),
    "reset_code_check_by_address": (60, timedelta(hours=1)),
    "reset_code_check_by_email": (20, timedelta(days=1)),
    "export_by_user": (10, timedelta(hours=1)),
    "console_sign_in": (10, timedelta(minutes=15)),
}

# HTTPS

TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=1)
SECURE_PROXY_SSL_HEADER: tuple[str, str] | None = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

# Files

STORAGE_ROOT = Path(env.str("STORAGE_ROOT"))
MEDIA_ROOT = STORAGE_ROOT / "public"
MEDIA_URL = "/media/"
STATIC_ROOT = STORAGE_ROOT / "static"
STATIC_URL = "/static/"
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "private": {"BACKEND": "core.files.PrivateFileStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
USE_X_ACCEL_REDIRECT = env.bool("USE_X_ACCEL_REDIRECT", default=True)
# A larger upload goes to a temporary file as it arrives.
FILE_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

# Live updates and background jobs

REDIS_URL = env.str("REDIS_URL")
CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": 2,
                    # After a Redis restart, an idle connection fails on its first command.
                    "retry": Retry(NoBackoff(), retries=1),
                }
            ],
            # Redis pub/sub ignores the database index, so the prefix separates installations.
            "prefix": f"fernwell.{DATABASES['default']['NAME']}.",
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 2, "socket_timeout": 5}
CELERY_TASK_IGNORE_RESULT = True
# Transcoding has its own worker, so that a password reset code never waits for a video.
CELERY_TASK_ROUTES = {"catalogue.tasks.transcode_*": {"queue": "video"}}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
# Across all workers. One ffmpeg process uses several cores.
MAX_CONCURRENT_TRANSCODES = env.int("MAX_CONCURRENT_TRANSCODES", default=1)
TRANSCODE_LEASE_DURATION = timedelta(minutes=2)
CELERY_BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "queue-trial-reminders": {
        "task": "billing.tasks.queue_trial_reminders",
        "schedule": timedelta(minutes=15),
    },
    "purge-expired-records": {
        "task": "accounts.tasks.purge_expired_records",
        "schedule": timedelta(hours=1),
    },
    "transcode-next-upload": {
        "task": "catalogue.tasks.transcode_next_upload",
        "schedule": timedelta(seconds=30),
        "options": {"expires": 30},
    },
    "delete-unused-videos": {
        "task": "catalogue.tasks.delete_unused_videos",
        "schedule": timedelta(hours=1),
    },
}

# Mail

_email_settings = env.email("EMAIL_URL")
EMAIL_BACKEND = _email_settings["EMAIL_BACKEND"]
EMAIL_HOST = _email_settings["EMAIL_HOST"]
EMAIL_PORT = _email_settings["EMAIL_PORT"]
EMAIL_HOST_USER = _email_settings["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email_settings["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _email_settings.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email_settings.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 20

# Logs

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "core.log_formatter.RedactingFormatter",
            "format": "%(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {
        "accounts": {"level": "INFO"},
        "django": {"handlers": [], "level": "WARNING"},
        # nginx's access log has the 4xx responses.
        "django.request": {"level": "ERROR"},
    },
}

# Operator

SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")
DEFAULT_FROM_EMAIL = env.str("FROM_EMAIL", default=f"Fernwell <{SUPPORT_EMAIL}>")
TERMS_URL = env.str("TERMS_URL")
PRIVACY_URL = env.str("PRIVACY_URL")
SUBSCRIPTION_PRICE = env.float("SUBSCRIPTION_PRICE")
SUBSCRIPTION_CURRENCY = env.str("SUBSCRIPTION_CURRENCY").upper()
BILLING_EVENTS_SECRET = read_secret("BILLING_EVENTS_SECRET", is_required=False)
