from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.utils import timezone
from django.utils.text import slugify

from accounts.models import Role, User
from catalogue.models import Coach
from comments.models import Comment, CommentReport, CommentStatus
from devserver.seed.accounts import create_account
from devserver.seed.sessions import derive_id
from devserver.seed.sources import read_data_file


def create_threads() -> None:
    now = timezone.now()
    for title, entries in read_data_file("threads.toml").items():
        for entry in entries:
            reporters = [get_or_create_author(name) for name in entry.get("reporters", [])]
            comment = Comment.objects.create(
                session_id=derive_id(title),
                author=get_or_create_author(entry["author"]),
                text=entry.get("text", ""),
                status=entry.get("status", CommentStatus.VISIBLE),
                report_count=len(reporters),
                created_at=now - timedelta(hours=entry["hours_ago"]),
            )
            CommentReport.objects.bulk_create(
                CommentReport(comment=comment, reporter=reporter) for reporter in reporters
            )


def get_or_create_author(display_name: str) -> User:
    return User.objects.filter(profile__display_name=display_name).first() or create_account(
        slugify(display_name),
        password_hash=make_password(None),
        role=Role.COACH if Coach.objects.filter(name=display_name).exists() else Role.MEMBER,
        display_name=display_name,
    )
