from django.db.models import BigIntegerField
from rest_framework import serializers

from comments.models import TEXT_MAX_LENGTH, Comment, CommentStatus
from core.fields import InstantField
from core.serializers import CamelCaseSerializer, FlatSerializer


class CommentSerializer(FlatSerializer):
    id = serializers.UUIDField(source="public_id")
    session_id = serializers.CharField()
    author_id = serializers.UUIDField(allow_null=True)
    author_name = serializers.CharField()
    is_coach = serializers.BooleanField()
    text = serializers.SerializerMethodField()
    status = serializers.ChoiceField(CommentStatus.choices)
    created_at = InstantField()
    is_reported_by_me = serializers.BooleanField()

    def get_text(self, comment: Comment) -> str:
        return comment.text if comment.status == CommentStatus.VISIBLE else ""


class CommentPageSerializer(CamelCaseSerializer):
    comments = CommentSerializer(many=True)
    older_cursor = serializers.CharField(allow_null=True)
    comment_count = serializers.IntegerField()


class CommentPageQuerySerializer(CamelCaseSerializer):
    before = serializers.IntegerField(
        min_value=1, max_value=BigIntegerField.MAX_BIGINT, required=False
    )


class CommentRequestSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="public_id", required=False)
    text = serializers.CharField(
        max_length=TEXT_MAX_LENGTH,
        error_messages={
            "blank": "Write a comment first.",
            "max_length": f"A comment can have up to {TEXT_MAX_LENGTH:,} characters.",
        },
    )


class UserBlockSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(source="blocked_user_id")
    display_name = serializers.CharField()
    created_at = InstantField()


class UserBlockRequestSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(source="blocked_user_id")
