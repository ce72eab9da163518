from rest_framework import serializers

from catalogue import thumbnails
from catalogue.choices import (
    Activity,
    Audience,
    Equipment,
    ProgramKind,
    ProgramSchedule,
    SessionLevel,
)
from catalogue.models import CatalogueItem, Program
from core.serializers import CamelCaseSerializer, FlatSerializer


class CatalogueItemSerializer(FlatSerializer):
    id = serializers.CharField()
    title = serializers.CharField()
    description = serializers.CharField()
    audience = serializers.ChoiceField(Audience.choices)
    level = serializers.ChoiceField(SessionLevel.choices)
    thumb_url = serializers.SerializerMethodField()
    list_thumb_url = serializers.SerializerMethodField()

    def get_thumb_url(self, item: CatalogueItem) -> str:
        return thumbnails.get_full_url(item.thumbnail_key)

    def get_list_thumb_url(self, item: CatalogueItem) -> str:
        return thumbnails.get_list_url(item.thumbnail_key)


class SessionSerializer(CatalogueItemSerializer):
    coach_name = serializers.CharField(source="coach.name")
    coach_qualifications = serializers.CharField(source="coach.qualifications")
    activity = serializers.ChoiceField(Activity.choices)
    equipment = serializers.ListField(child=serializers.ChoiceField(Equipment.choices))
    met = serializers.FloatField()
    is_low_impact = serializers.BooleanField()
    is_recovery = serializers.BooleanField()
    published = serializers.BooleanField(source="is_published")
    duration_sec = serializers.IntegerField()


class ChapterSerializer(CamelCaseSerializer):
    start_sec = serializers.IntegerField()
    exercise_name = serializers.CharField()
    cue = serializers.CharField()


class SessionDetailSerializer(SessionSerializer):
    chapters = ChapterSerializer(many=True, source="playable_chapters")
    comment_count = serializers.SerializerMethodField()

    def get_comment_count(self, session: CatalogueItem) -> int:
        return int(self.context["comment_count"])


class ProgramSerializer(CatalogueItemSerializer):
    """Expects `entries` to be prefetched with the published sessions only."""

    kind = serializers.ChoiceField(ProgramKind.choices)
    schedule = serializers.ChoiceField(ProgramSchedule.choices)
    is_weight_loss = serializers.BooleanField()
    weeks = serializers.SerializerMethodField()
    session_ids = serializers.SerializerMethodField()
    week_index = serializers.SerializerMethodField()

    def get_weeks(self, program: Program) -> int | None:
        if program.kind != ProgramKind.WEEKS:
            return None
        return max(self.get_week_index(program).values())

    def get_session_ids(self, program: Program) -> list[str]:
        return list(self.get_week_index(program))

    def get_week_index(self, program: Program) -> dict[str, int]:
        return {entry.session_id: entry.week for entry in program.entries.all()}


class CatalogueSerializer(CamelCaseSerializer):
    sessions = SessionSerializer(many=True)
    programs = ProgramSerializer(many=True)


class PlaybackSerializer(CamelCaseSerializer):
    video_url = serializers.URLField()
    expires_at = serializers.DateTimeField()
