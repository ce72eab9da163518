from typing import Any

from django.conf import settings
from django.core.management import BaseCommand

from config import celery_app
from devserver.connections import check_postgres_connection, check_redis_connection


class Command(BaseCommand):
    help = "Runs the Celery worker with its scheduler."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        check_postgres_connection()
        check_redis_connection()
        settings.STORAGE_ROOT.mkdir(parents=True, exist_ok=True)
        celery_app.start(
            [
                "--quiet",
                "worker",
                "--beat",
                f"--schedule={settings.STORAGE_ROOT / 'celery-schedule'}",
                "--queues=celery,video",
                "--concurrency=2",
                "--without-gossip",
                "--without-mingle",
            ]
        )
