from dataclasses import dataclass
from datetime import timedelta

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from accounts.models import Role
from comments.models import Comment, CommentStatus

RECENT_PERIOD = timedelta(days=30)


@dataclass(frozen=True)
class CommentQueue:
    name: str
    label: str
    description: str
    comments: QuerySet[Comment]


def get_comment_queues() -> dict[str, CommentQueue]:
    comments = Comment.objects.select_related("author__profile", "session").order_by("-created_at")
    later_coach_comments = Comment.objects.filter(
        session=OuterRef("session"),
        pk__gt=OuterRef("pk"),
        author__role=Role.COACH,
        status=CommentStatus.VISIBLE,
    )
    unanswered_comments = comments.filter(
        ~Exists(later_coach_comments),
        status=CommentStatus.VISIBLE,
        created_at__gte=timezone.now() - RECENT_PERIOD,
    ).exclude(author__role=Role.COACH)
    queues = [
        CommentQueue(
            "reported",
            "Reported",
            "Three reports hide a comment until a coach decides.",
            comments.filter(report_count__gt=0).order_by("-report_count", "-created_at"),
        ),
        CommentQueue(
            "unanswered",
            "Unanswered",
            f"Comments of the last {RECENT_PERIOD.days} days with no coach’s comment after them.",
            unanswered_comments,
        ),
        CommentQueue(
            "hidden",
            "Hidden",
            "Comments that a coach has hidden. Members never see their text.",
            comments.filter(status=CommentStatus.HIDDEN, report_count=0),
        ),
    ]
    return {queue.name: queue for queue in queues}
