"""Development settings: production's, with local defaults, plain HTTP and the dev routes."""

import os
import warnings
from pathlib import Path

import environ
from corsheaders.defaults import default_headers

REPOSITORY_ROOT = Path(__file__).resolve().parents[3]

os.environ.setdefault("DATABASE_URL", "postgres://127.0.0.1:5432/fernwell")
_database_name = environ.Env.db_url_config(os.environ["DATABASE_URL"])["NAME"]

for _variable_name, _default_value in {
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "SECRET_KEY": "development-secret-key-" * 3,
    "ALLOWED_HOSTS": "*",
    "STORAGE_ROOT": str(REPOSITORY_ROOT / ".local" / _database_name),
    "USE_X_ACCEL_REDIRECT": "false",
    "TRUSTED_PROXY_COUNT": "0",
    "EMAIL_URL": "consolemail://",
    "SUPPORT_EMAIL": "support@fernwell.example",
    "TERMS_URL": "https://fernwell.example/terms",
    "PRIVACY_URL": "https://fernwell.example/privacy",
    "SUBSCRIPTION_PRICE": "14.99",
    "SUBSCRIPTION_CURRENCY": "EUR",
}.items():
    os.environ.setdefault(_variable_name, _default_value)

from config.settings import *  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "devserver"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "devserver.urls"

if os.environ["EMAIL_URL"] == "consolemail://":
    EMAIL_BACKEND = "devserver.mail.EmailBackend"

SECURE_PROXY_SSL_HEADER = None
SECURE_SSL_REDIRECT = False
SECURE_CROSS_ORIGIN_OPENER_POLICY = None
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

LOGGING["formatters"]["default"]["class"] = "logging.Formatter"

# The browser preview has another origin than the API.
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [*default_headers, "if-none-match", "range"]
CORS_EXPOSE_HEADERS = ["content-disposition", "etag", "retry-after"]

RATE_LIMITS = {
    limit_name: (max_request_count * 1000, window)
    for limit_name, (max_request_count, window) in RATE_LIMITS.items()
}

# Django warns that it buffers each file response under uvicorn. In production nginx sends them.
warnings.filterwarnings(
    "ignore", message="StreamingHttpResponse must consume synchronous iterators"
)
