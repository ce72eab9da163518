"""Connection checks whose errors name the environment variable and the address."""

from typing import Any
from urllib.parse import urlsplit

import psycopg
import redis
from django.conf import settings
from django.core.management import CommandError

CONNECT_TIMEOUT_SEC = 3


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    """Connects to the `postgres` database of the server in DATABASE_URL."""
    database: dict[str, Any] = settings.DATABASES["default"]
    try:
        return psycopg.connect(
            dbname="postgres",
            host=database["HOST"] or None,
            port=database["PORT"] or None,
            user=database["USER"] or None,
            password=database["PASSWORD"] or None,
            connect_timeout=CONNECT_TIMEOUT_SEC,
            autocommit=True,
        )
    except psycopg.OperationalError as error:
        address = f"{database['HOST'] or 'localhost'}:{database['PORT'] or 5432}"
        raise CommandError(
            f"Cannot connect to PostgreSQL at {address}. Start it, or set DATABASE_URL to "
            f"postgres://USER:PASSWORD@HOST:PORT/{database['NAME']}.\n{error}"
        ) from None


def check_postgres_connection() -> None:
    connect_to_maintenance_database().close()


def check_redis_connection() -> None:
    try:
        with redis.Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=CONNECT_TIMEOUT_SEC,
            socket_timeout=CONNECT_TIMEOUT_SEC,
        ) as client:
            client.ping()
    except (redis.RedisError, ValueError) as error:
        address = urlsplit(settings.REDIS_URL).netloc.rpartition("@")[2]
        raise CommandError(
            f"Cannot connect to Redis at {address}. Start it, or set REDIS_URL to "
            f"redis://HOST:PORT/INDEX.\n{error}"
        ) from None
