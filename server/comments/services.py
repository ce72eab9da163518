import math
from datetime import timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework import status

from accounts.locks import lock_user
from accounts.models import User
from comments.models import Comment, CommentReport, CommentStatus
from core.errors import ApiError
from core.events import publish_thread_event
from core.rate_limits import RateLimitedError

MAX_COMMENTS_PER_WINDOW = 5
RATE_LIMIT_WINDOW = timedelta(minutes=1)
AUTO_HIDE_REPORT_COUNT = 3


@transaction.atomic
def post_comment(
    *, author: User, session_id: str, text: str, public_id: UUID | None = None
) -> tuple[Comment, bool]:
    """Returns the comment and whether it is new. A retry with the same id changes nothing."""
    lock_user(author)
    comment, is_created = Comment.objects.get_or_create(
        public_id=public_id or uuid4(),
        defaults={"author": author, "session_id": session_id, "text": text},
    )
    if comment.author_id != author.id or comment.session_id != session_id:
        raise ApiError(
            code="id_conflict",
            message="id belongs to a different comment.",
            status_code=status.HTTP_409_CONFLICT,
        )
    if is_created:
        check_rate_limit(comment)
        publish_thread_event(session_id)
    return comment, is_created


def check_rate_limit(new_comment: Comment) -> None:
    """Raises, which rolls `new_comment` back, if it exceeds the limit of a sliding window.

    Deleted comments count too. The caller holds the author's lock.
    """
    window_start = timezone.now() - RATE_LIMIT_WINDOW
    recent_times = list(
        Comment.objects.filter(author_id=new_comment.author_id, created_at__gt=window_start)
        .order_by("created_at")
        .values_list("created_at", flat=True)
    )
    if len(recent_times) > MAX_COMMENTS_PER_WINDOW:
        raise RateLimitedError(
            message=(
                f"You can post {MAX_COMMENTS_PER_WINDOW} comments a minute. "
                "Please try again in a moment."
            ),
            retry_after_sec=math.ceil((recent_times[0] - window_start).total_seconds()),
        )


@transaction.atomic
def report_comment(*, comment: Comment, reporter: User) -> None:
    """Counts one report per user, and hides the comment at AUTO_HIDE_REPORT_COUNT."""
    if comment.author_id == reporter.id:
        raise ApiError(code="own_comment", message="You can’t report your own comment.")
    comment = Comment.objects.select_for_update().get(pk=comment.pk)
    _, is_created = CommentReport.objects.get_or_create(comment=comment, reporter=reporter)
    if not is_created or comment.status != CommentStatus.VISIBLE:
        return
    comment.report_count += 1
    if comment.report_count >= AUTO_HIDE_REPORT_COUNT:
        comment.status = CommentStatus.HIDDEN
        publish_thread_event(comment.session_id)
    comment.save(update_fields=["report_count", "status"])


def hide_comment(*, comment: Comment) -> None:
    """A coach's decision, which also closes the comment's reports."""
    update_comments(select_undeleted(comment), status=CommentStatus.HIDDEN, report_count=0)


def restore_comment(*, comment: Comment) -> None:
    """A coach's decision. Earlier reports stay stored, so their reporters cannot count again."""
    update_comments(select_undeleted(comment), status=CommentStatus.VISIBLE, report_count=0)


def delete_comment(*, comment: Comment) -> None:
    update_comments(
        select_undeleted(comment), status=CommentStatus.DELETED, text="", report_count=0
    )


def anonymize_user_comments(*, user: User) -> None:
    update_comments(Comment.objects.filter(author=user), author=None)


def erase_user_comments(*, user: User) -> None:
    """Anonymizes the user's comments and deletes their text."""
    update_comments(
        Comment.objects.filter(author=user),
        author=None,
        status=CommentStatus.DELETED,
        text="",
        report_count=0,
    )


def select_undeleted(comment: Comment) -> QuerySet[Comment]:
    return Comment.objects.filter(pk=comment.pk).exclude(status=CommentStatus.DELETED)


@transaction.atomic
def update_comments(comments: QuerySet[Comment], **values: object) -> None:
    for session_id in comments.values_list("session_id", flat=True).distinct():
        publish_thread_event(session_id)
    comments.update(**values)
