from typing import Any
from uuid import UUID

from django.core.management import BaseCommand, CommandParser

from accounts.deletion import delete_account
from accounts.models import User


class Command(BaseCommand):
    help = "Deletes accounts by id and erases their comments, to repeat deletions after a restore."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("user_ids", nargs="+", type=UUID)

    def handle(self, *args: Any, user_ids: list[UUID], **options: Any) -> None:
        users = list(User.objects.filter(id__in=user_ids))
        for user in users:
            delete_account(user=user, delete_comments=True)
        self.stdout.write(f"Deleted {len(users)} of {len(user_ids)} accounts.")
