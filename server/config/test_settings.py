"""Settings for pytest, mypy and OpenAPI generation: production's, with placeholder secrets."""

import os
import tempfile

os.environ.setdefault("DATABASE_URL", "postgres://127.0.0.1:5432/fernwell")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.update(
    SECRET_KEY="test-secret-key-" * 4,
    ALLOWED_HOSTS="testserver,localhost",
    STORAGE_ROOT=f"{tempfile.gettempdir()}/fernwell-test-storage",
    USE_X_ACCEL_REDIRECT="false",
    TRUSTED_PROXY_COUNT="0",
    EMAIL_URL="memorymail://",
    SUPPORT_EMAIL="support@fernwell.example",
    TERMS_URL="https://fernwell.example/terms",
    PRIVACY_URL="https://fernwell.example/privacy",
    SUBSCRIPTION_PRICE="14.99",
    SUBSCRIPTION_CURRENCY="EUR",
    BILLING_EVENTS_SECRET="",
)

from config.settings import *

SECURE_SSL_REDIRECT = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

# Concurrency tests hold one connection in each of 20 threads.
DATABASES["default"]["OPTIONS"]["pool"]["max_size"] = 24
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = f"fernwell.test.{os.getpid()}."
