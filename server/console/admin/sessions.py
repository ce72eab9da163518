from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import OuterRef, QuerySet, Subquery
from django.http import HttpRequest, HttpResponse

from catalogue.choices import Equipment, UploadStatus
from catalogue.durations import format_duration
from catalogue.ffmpeg import PREVIEW_FILE_NAME
from catalogue.models import (
    MAX_DURATION_SEC,
    CatalogueItem,
    Chapter,
    Coach,
    Program,
    Session,
    VideoUpload,
)
from catalogue.playback import sign_video_path
from catalogue.publishing import get_missing_session_fields, get_session_errors, publish_sessions
from console.admin.base import CatalogueItemAdmin, CatalogueItemForm
from console.fields import MetField, TimestampField, YesNoField
from console.permissions import ContentPermissionsMixin
from console.templatetags.console import render_badge


class SessionForm(CatalogueItemForm):
    coach = forms.ModelChoiceField(Coach.objects.all(), required=False)
    equipment = forms.MultipleChoiceField(
        choices=Equipment.choices, required=False, widget=forms.CheckboxSelectMultiple
    )
    met = MetField(
        label="Effort (MET)",
        help_text="Sets the calories. Relaxation 1, yoga 2.3, pilates 2.8, strength 3.5, barre 5, "
        "cardio 4 to 6, running 6 to 7.5.",
    )
    is_low_impact = YesNoField(
        label="Is it low impact?",
        required=False,
        help_text="Yes means no jumping and no running, from start to finish.",
    )
    is_recovery = YesNoField(
        label="Is it safe before the postnatal check?",
        required=False,
        help_text="Yes lets the app suggest it in the first weeks after a birth.",
    )

    def _post_clean(self) -> None:
        # Runs after the base class has copied the cleaned values to the instance.
        super()._post_clean()  # type: ignore[misc]
        for field_name, message in get_session_errors(self.instance).items():
            if field_name not in self.errors:
                self.add_error(field_name, message)


class ChapterForm(forms.ModelForm[Chapter]):
    start_sec = TimestampField(label="Starts at")

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # The table has no labels, and on a phone no headers either.
        for field in self.fields.values():
            field.widget.attrs["aria-label"] = field.label
            field.widget.attrs.setdefault("placeholder", field.label)


class ChapterFormSet(forms.BaseInlineFormSet[Chapter, Session, forms.ModelForm[Chapter]]):
    def clean(self) -> None:
        super().clean()
        duration_sec = self.instance.duration_sec or MAX_DURATION_SEC
        for form in self.forms:
            start_sec = form.cleaned_data.get("start_sec", 0)
            if "start_sec" in form.changed_data and start_sec >= duration_sec:
                form.add_error("start_sec", f"The video ends at {format_duration(duration_sec)}.")

    def get_unique_error_message(self, unique_check: Any) -> str:
        return "Two chapters start at the same time."


class ChapterInline(ContentPermissionsMixin, admin.TabularInline[Chapter, Session]):
    model = Chapter
    form = ChapterForm
    formset = ChapterFormSet
    extra = 0


class SessionAdmin(CatalogueItemAdmin):
    form = SessionForm
    list_title = "Sessions"
    inlines = [ChapterInline]
    change_form_template = "console/session_form.html"
    fieldsets = [
        (
            "Details",
            {
                "fields": [
                    "title",
                    "description",
                    ("coach", "audience"),
                    ("level", "activity"),
                    "equipment",
                    "met",
                ]
            },
        ),
        ("Safety", {"fields": ["is_low_impact", "is_recovery"]}),
    ]
    list_display = ["render_title", "level", "activity", "render_video", "render_status"]
    list_filter = ["status", "level", "activity", "audience", "coach"]
    list_select_related = ["coach"]
    ordering = ["-created_at"]
    search_fields = ["title", "file_name", "coach__name"]
    search_help_text = "Title, coach or file name"

    def get_queryset(self, request: HttpRequest) -> QuerySet[Session]:
        uploads = VideoUpload.objects.filter(session=OuterRef("pk")).order_by("-created_at")
        sessions: QuerySet[Session] = super().get_queryset(request)
        return sessions.annotate(upload_status=Subquery(uploads.values("status")[:1]))

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        """Uploading a video creates the session."""
        return False

    def publish_items(self, items: QuerySet[Session]) -> dict[CatalogueItem, list[str]]:
        return publish_sessions(sessions=items)

    def describe_item(self, item: Session) -> str:
        return f"with {item.coach}" if item.coach else item.file_name

    @admin.display(description="Video", ordering="duration_sec")
    def render_video(self, session: Any) -> str:
        if session.upload_status in {UploadStatus.PROCESSING, UploadStatus.FAILED}:
            return render_badge(session.upload_status, UploadStatus(session.upload_status).label)
        return format_duration(session.duration_sec or 0)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        session: Session = context["original"]
        context.update(
            missing_parts=list(get_missing_session_fields(session).values()),
            programs=Program.objects.filter(entries__session=session).order_by("title"),
        )
        if session.playlist_path:
            directory_name = session.playlist_path.partition("/")[0]
            context.update(
                playlist_url=sign_video_path(session.playlist_path),
                preview_url=sign_video_path(f"{directory_name}/{PREVIEW_FILE_NAME}"),
            )
        return super().render_change_form(request, context, *args, **kwargs)
