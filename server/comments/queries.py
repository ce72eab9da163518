from dataclasses import dataclass

from django.db.models import Exists, OuterRef, QuerySet

from accounts.models import User
from comments.models import Comment, CommentReport, CommentStatus, UserBlock

PAGE_SIZE = 30


@dataclass(frozen=True)
class CommentPage:
    comments: list[Comment]
    older_cursor: int | None
    comment_count: int


def count_visible_comments(session_id: str) -> int:
    """Returns the number of visible comments in the session's thread."""
    return Comment.objects.filter(session_id=session_id, status=CommentStatus.VISIBLE).count()


def get_comments_for_viewer(viewer: User) -> QuerySet[Comment]:
    """Returns comments with everything that CommentSerializer reads."""
    own_reports = CommentReport.objects.filter(comment=OuterRef("pk"), reporter=viewer)
    return Comment.objects.select_related("author__profile").annotate(
        is_reported_by_me=Exists(own_reports)
    )


def get_comment_page(*, viewer: User, session_id: str, before: int | None = None) -> CommentPage:
    """Returns the newest comments older than the cursor `before`, oldest first."""
    blocks = UserBlock.objects.filter(user=viewer, blocked_user=OuterRef("author"))
    thread = get_comments_for_viewer(viewer).filter(~Exists(blocks), session_id=session_id)
    if before is not None:
        thread = thread.filter(pk__lt=before)
    newest_first = list(thread.order_by("-pk")[: PAGE_SIZE + 1])
    comments = newest_first[:PAGE_SIZE][::-1]
    return CommentPage(
        comments=comments,
        older_cursor=comments[0].pk if len(newest_first) > PAGE_SIZE else None,
        comment_count=count_visible_comments(session_id),
    )
