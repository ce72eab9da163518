from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.defaultfilters import pluralize
from django.template.loader import render_to_string
from django.urls import reverse
from django.utils.text import get_text_list

from catalogue.choices import PublicationStatus
from catalogue.models import CatalogueItem
from catalogue.publishing import withdraw_items
from catalogue.thumbnails import store_thumbnail
from console.fields import PictureField
from console.permissions import ContentPermissionsMixin
from console.templatetags.console import render_badge

MAX_LISTED_PROBLEM_COUNT = 5


class ConsoleModelAdmin(ContentPermissionsMixin, admin.ModelAdmin):  # type: ignore[type-arg]
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER
    list_title: str
    # The list's button and the title of the empty form.
    add_label = ""

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        context = {"title": self.list_title, "add_label": self.add_label}
        return super().changelist_view(request, context)

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        if context["original"]:
            context.update(title=context["subtitle"], subtitle=None)
        else:
            context["title"] = self.add_label
        return super().render_change_form(request, context, *args, **kwargs)


class CatalogueItemForm(forms.ModelForm):  # type: ignore[type-arg]
    picture = PictureField(
        label="New picture",
        required=False,
        help_text="JPEG, PNG or WebP. It is cropped to 16:9, around its centre.",
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        for field in self.fields.values():
            if isinstance(field.widget, forms.Select):
                choices = field.widget.choices
                field.widget.choices = [
                    (key, label if key else "Choose…") for key, label in choices
                ]


class CatalogueItemAdmin(ConsoleModelAdmin):
    """The list, picture and publication controls that sessions and programs share."""

    actions = ["publish_selected", "withdraw_selected"]
    change_form_template = "console/item_form.html"

    def publish_items(self, items: QuerySet[Any]) -> dict[CatalogueItem, list[str]]:
        raise NotImplementedError

    def describe_item(self, item: Any) -> str:
        raise NotImplementedError

    @admin.display(description="Title", ordering="title")
    def render_title(self, item: CatalogueItem) -> str:
        context = {"item": item, "detail": self.describe_item(item)}
        return render_to_string("console/includes/item_title.html", context)

    @admin.display(description="Status", ordering="status")
    def render_status(self, item: CatalogueItem) -> str:
        return render_badge(item.status, item.get_status_display())

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        """Members' records may refer to anything that was ever published."""
        is_draft = obj is None or obj.status == PublicationStatus.DRAFT
        return is_draft and super().has_delete_permission(request)

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> Any:
        """Lists only the drafts themselves; nothing of a member's can depend on a draft."""
        return [str(item) for item in objs], {}, set(), []

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        # Only edited columns are written: a worker may have attached a video in the meantime.
        field_names = [field.name for field in self.opts.fields if field.name in form.changed_data]
        if picture := form.cleaned_data["picture"]:
            obj.thumbnail_key = store_thumbnail(picture)
            field_names.append("thumbnail_key")
        obj.save(update_fields=field_names if change else None)

    def response_add(
        self, request: HttpRequest, obj: Any, post_url_continue: str | None = None
    ) -> HttpResponse:
        return self.response_change(request, obj)

    def response_change(self, request: HttpRequest, obj: Any) -> HttpResponse:
        items = self.model.objects.filter(pk=obj.pk)
        level, outcome = messages.SUCCESS, "saved."
        if "_withdraw" in request.POST:
            withdraw_items(items=items)
            outcome = "saved and unpublished. Members keep their history."
        elif "_publish" in request.POST:
            if parts := self.publish_items(items).get(obj):
                level = messages.WARNING
                outcome = f"saved, but not published. {format_missing_parts(parts)}"
            else:
                outcome = "saved and published."
        self.message_user(request, f"“{obj}” is {outcome}", level)
        return redirect(reverse(f"admin:catalogue_{self.opts.model_name}_change", args=[obj.pk]))

    @admin.action(description="Publish")
    def publish_selected(self, request: HttpRequest, items: QuerySet[Any]) -> None:
        item_count = items.count()
        missing_parts = self.publish_items(items)
        if published_count := item_count - len(missing_parts):
            message = f"{self.format_count(published_count)} published."
            self.message_user(request, message, messages.SUCCESS)
        for item, parts in list(missing_parts.items())[:MAX_LISTED_PROBLEM_COUNT]:
            message = f"“{item}” is not published. {format_missing_parts(parts)}"
            self.message_user(request, message, messages.WARNING)
        if (unlisted_count := len(missing_parts) - MAX_LISTED_PROBLEM_COUNT) > 0:
            message = f"{unlisted_count} more could not be published either."
            self.message_user(request, message, messages.WARNING)

    @admin.action(description="Unpublish")
    def withdraw_selected(self, request: HttpRequest, items: QuerySet[Any]) -> None:
        item_count = self.format_count(withdraw_items(items=items))
        message = f"{item_count} unpublished. Members keep their history."
        self.message_user(request, message, messages.SUCCESS)

    def format_count(self, item_count: int) -> str:
        return f"{item_count} {self.opts.verbose_name}{pluralize(item_count)}"


def format_missing_parts(parts: list[str]) -> str:
    return f"It still needs {get_text_list(parts, 'and')}."
