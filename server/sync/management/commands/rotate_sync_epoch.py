from typing import Any

from django.core.management.base import BaseCommand

from sync.services import rotate_sync_epoch


class Command(BaseCommand):
    help = "Run after restoring a backup: every device then uploads and downloads all its records."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"The sync epoch is now {rotate_sync_epoch()}.")
