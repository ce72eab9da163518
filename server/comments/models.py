import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from catalogue.models import Session
from training.models import DEFAULT_DISPLAY_NAME

TEXT_MAX_LENGTH = 1000
ANONYMIZED_AUTHOR_NAME = "Former member"


class CommentStatus(models.TextChoices):
    VISIBLE = "visible"
    HIDDEN = "hidden"
    DELETED = "deleted"


def get_display_name(user: object) -> str:
    # An account made in the console or with createsuperuser can lack a profile.
    profile = getattr(user, "profile", None)
    return profile.display_name if profile else DEFAULT_DISPLAY_NAME


class Comment(models.Model):
    """The primary key orders a thread. The API identifies a comment by `public_id`."""

    public_id = models.UUIDField(unique=True, default=uuid.uuid4, editable=False)
    session = models.ForeignKey(
        Session, on_delete=models.PROTECT, related_name="comments", db_index=False
    )
    author = models.ForeignKey(
        settings.AUTH_USER_MODEL,
        on_delete=models.SET_NULL,
        null=True,
        blank=True,
        related_name="comments",
        db_index=False,
    )
    text = models.TextField(max_length=TEXT_MAX_LENGTH, blank=True)
    status = models.CharField(max_length=10, choices=CommentStatus, default=CommentStatus.VISIBLE)
    report_count = models.PositiveIntegerField(
        default=0, help_text="Reports since a coach last hid or restored the comment."
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = (
            models.Index(fields=("session", "id"), name="comment_thread"),
            models.Index(fields=("author", "created_at"), name="comment_author"),
            models.Index(
                fields=("session",),
                condition=models.Q(status=CommentStatus.VISIBLE),
                name="comment_visible",
            ),
        )
        constraints = (
            models.CheckConstraint(
                condition=~models.Q(status=CommentStatus.DELETED) | models.Q(text=""),
                name="comment_deleted_has_no_text",
            ),
        )

    def __str__(self) -> str:
        return f"Comment {self.public_id}"

    @property
    def author_name(self) -> str:
        return get_display_name(self.author) if self.author else ANONYMIZED_AUTHOR_NAME

    @property
    def is_coach(self) -> bool:
        return self.author is not None and self.author.is_coach


class CommentReport(models.Model):
    comment = models.ForeignKey(
        Comment, on_delete=models.CASCADE, related_name="reports", db_index=False
    )
    reporter = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+"
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("comment", "reporter"), name="commentreport_unique"),
        )

    def __str__(self) -> str:
        return f"Report of comment {self.comment_id}"


class UserBlock(models.Model):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+", db_index=False
    )
    blocked_user = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+"
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("user", "blocked_user"), name="userblock_unique"),
            models.CheckConstraint(
                condition=~models.Q(user=models.F("blocked_user")), name="userblock_not_self"
            ),
        )

    def __str__(self) -> str:
        return f"Block of user {self.blocked_user_id}"

    @property
    def display_name(self) -> str:
        return get_display_name(self.blocked_user)
