from collections import Counter
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.db.models import Count, Max, QuerySet
from django.http import HttpRequest, HttpResponse
from django.template.defaultfilters import pluralize

from catalogue.models import MAX_PROGRAM_WEEK, CatalogueItem, Program, Session
from catalogue.publishing import get_max_week, publish_programs, replace_program_entries
from console.admin.base import CatalogueItemAdmin, CatalogueItemForm
from console.program_library import list_library_entries


class ProgramForm(CatalogueItemForm):
    # A list of weeks, each a list of session ids. program-builder.js edits it.
    weeks = forms.JSONField(required=False, widget=forms.HiddenInput)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        weeks: list[list[str]] = []
        for session_id, week in self.instance.entries.values_list("session_id", "week"):
            weeks += [[] for _ in range(week - len(weeks))]
            weeks[-1].append(session_id)
        self.initial["weeks"] = weeks

    def clean_weeks(self) -> list[tuple[str, int]]:
        """Returns (session id, week) pairs in program order."""
        weeks = self.cleaned_data["weeks"] or []
        if not isinstance(weeks, list) or not all(isinstance(week, list) for week in weeks):
            raise ValidationError("The weeks could not be read. Please reload the page.")
        entries = [
            (str(session_id), week)
            for week, session_ids in enumerate(weeks, start=1)
            for session_id in session_ids
        ]
        use_counts = Counter(session_id for session_id, _ in entries)
        if max(use_counts.values(), default=1) > 1:
            raise ValidationError("A session can appear only once in a program.")
        if not use_counts.keys() <= set(Session.objects.values_list("id", flat=True)):
            raise ValidationError("One of these sessions has been deleted. Please save again.")
        max_week = get_max_week(self.cleaned_data.get("schedule", ""))
        if entries and entries[-1][1] > max_week:
            raise ValidationError(f"This program can have {max_week} weeks at most.")
        return entries


class ProgramAdmin(CatalogueItemAdmin):
    form = ProgramForm
    list_title = "Programs"
    add_label = "Add a program"
    change_form_template = "console/program_form.html"
    fieldsets = [
        (
            "Details",
            {
                "fields": [
                    "title",
                    "description",
                    ("audience", "level"),
                    ("schedule", "kind"),
                    "is_weight_loss",
                ]
            },
        )
    ]
    list_display = ["render_title", "audience", "level", "schedule", "render_status"]
    list_filter = ["status", "audience", "level"]
    ordering = ["created_at"]
    search_fields = ["title"]
    search_help_text = "Title"

    def get_form(
        self, request: HttpRequest, obj: Any = None, change: bool = False, **kwargs: Any
    ) -> Any:
        return super().get_form(
            request,
            obj,
            change,
            labels={"kind": "Length shown as", "schedule": "Weeks open"},
            help_texts={"is_weight_loss": "Never suggested in pregnancy or after a loss."},
            **kwargs,
        )

    def get_queryset(self, request: HttpRequest) -> QuerySet[Program]:
        programs: QuerySet[Program] = super().get_queryset(request)
        return programs.annotate(
            session_count=Count("entries"), week_count=Max("entries__week", default=0)
        )

    def publish_items(self, items: QuerySet[Program]) -> dict[CatalogueItem, list[str]]:
        return publish_programs(programs=items)

    def describe_item(self, item: Any) -> str:
        return (
            f"{item.session_count} session{pluralize(item.session_count)} in "
            f"{item.week_count} week{pluralize(item.week_count)}"
        )

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        if "weeks" in form.changed_data:
            replace_program_entries(entries_by_program_id={obj.id: form.cleaned_data["weeks"]})

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        context["library"] = list_library_entries()
        context["max_week"] = MAX_PROGRAM_WEEK
        return super().render_change_form(request, context, *args, **kwargs)
