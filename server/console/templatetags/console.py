import uuid
from datetime import datetime
from typing import Any

from django import template
from django.urls import reverse
from django.utils.html import format_html
from django.utils.text import get_text_list
from django.utils.timesince import timesince

from catalogue import thumbnails
from catalogue.durations import format_duration
from catalogue.uploads import MAX_UPLOAD_BYTES, TOO_LARGE_MESSAGE
from console.permissions import can_manage_accounts

register = template.Library()
register.filter("duration", format_duration)
register.filter("list_thumbnail_url", thumbnails.get_list_url)
register.filter("full_thumbnail_url", thumbnails.get_full_url)
register.simple_tag(uuid.uuid4, name="generate_uuid")


@register.filter
def join_with_and(labels: list[str]) -> str:
    return str(get_text_list(labels, "and"))


@register.filter(name="age")
def format_age(instant: datetime) -> str:
    return timesince(instant, depth=1)


@register.simple_tag(name="badge")
def render_badge(status: str, label: str) -> str:
    return format_html('<span class="badge badge-{}">{}</span>', status, label)


@register.inclusion_tag("console/includes/navigation.html", takes_context=True, name="navigation")
def build_navigation(context: dict[str, Any]) -> dict[str, Any]:
    request = context["request"]
    links = [
        ("Sessions", "play", reverse("admin:catalogue_session_changelist")),
        ("Upload videos", "upload", reverse("admin:uploads")),
        ("Programs", "calendar", reverse("admin:catalogue_program_changelist")),
        ("Comments", "comment", reverse("admin:comments_index")),
        ("Coaches", "person", reverse("admin:catalogue_coach_changelist")),
        ("Spreadsheets", "table", reverse("admin:spreadsheets")),
    ]
    if can_manage_accounts(request):
        links.append(("Accounts", "key", reverse("admin:accounts_user_changelist")))
    index_url = reverse("admin:index")
    return {
        "links": [
            ("Overview", "home", index_url, request.path == index_url),
            *((label, icon, url, request.path.startswith(url)) for label, icon, url in links),
        ]
    }


@register.inclusion_tag("console/includes/uploader.html", takes_context=True, name="uploader")
def build_uploader(context: dict[str, Any], session: Any = None) -> dict[str, Any]:
    return {
        "csrf_token": context["csrf_token"],
        "session": session,
        "max_bytes": MAX_UPLOAD_BYTES,
        "too_large_message": TOO_LARGE_MESSAGE,
    }
