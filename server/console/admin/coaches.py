from typing import Any

from django.contrib import admin
from django.db.models import Count, QuerySet
from django.http import HttpRequest
from django.template.defaultfilters import pluralize

from catalogue.models import Coach
from console.admin.base import ConsoleModelAdmin


class CoachAdmin(ConsoleModelAdmin):
    list_title = "Coaches"
    add_label = "Add a coach"
    fieldsets = [
        (
            None,
            {
                "fields": ["name", "qualifications"],
                "description": "Members see both on every session that this coach leads.",
            },
        )
    ]
    list_display = ["name", "qualifications", "format_session_count"]
    ordering = ["name"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Coach]:
        coaches: QuerySet[Coach] = super().get_queryset(request)
        return coaches.annotate(session_count=Count("sessions"))

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        has_sessions = obj is not None and obj.sessions.exists()
        return not has_sessions and super().has_delete_permission(request)

    @admin.display(description="Leads", ordering="session_count")
    def format_session_count(self, coach: Any) -> str:
        return f"{coach.session_count} session{pluralize(coach.session_count)}"
