from typing import Any

from django.contrib.admin import AdminSite
from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, URLResolver, path

from console.authentication import ConsolePasswordChangeView, ConsoleSignInForm
from console.permissions import can_edit_content
from console.views import comments, dashboard, spreadsheets, uploads
from console.views.errors import add_error_pages


class ConsoleSite(AdminSite):
    site_title = "Fernwell console"
    site_header = "Fernwell"
    site_url = None
    empty_value_display = "–"
    login_form = ConsoleSignInForm

    def has_permission(self, request: HttpRequest) -> bool:
        return can_edit_content(request)

    def admin_view(self, view: Any, cacheable: bool = False) -> Any:
        return super().admin_view(add_error_pages(view), cacheable)

    def index(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> TemplateResponse:
        return super().index(request, dashboard.build_dashboard_context())

    def password_change(  # type: ignore[override]
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponseBase:
        return ConsolePasswordChangeView.as_view()(request)

    def app_index(  # type: ignore[override]
        self, request: HttpRequest, app_label: str, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        return redirect("admin:index")

    def get_urls(self) -> list[URLPattern | URLResolver]:
        routes: list[tuple[str, Any, str]] = [
            ("uploads/", uploads.show_uploads, "uploads"),
            ("uploads/file", uploads.receive_file, "upload_file"),
            ("uploads/<uuid:upload_id>/retry", uploads.retry_processing, "upload_retry"),
            ("spreadsheets/", spreadsheets.preview_import, "spreadsheets"),
            ("spreadsheets/import", spreadsheets.confirm_import, "spreadsheet_import"),
            ("spreadsheets/export", spreadsheets.download_export, "spreadsheet_export"),
            ("comments/", comments.show_queue, "comments_index"),
            ("comments/<slug:queue_name>/", comments.show_queue, "comments"),
            ("comments/<int:comment_id>/hide", comments.submit_hide, "comment_hide"),
            ("comments/<int:comment_id>/restore", comments.submit_restore, "comment_restore"),
            ("comments/<int:comment_id>/reply", comments.submit_reply, "comment_reply"),
        ]
        patterns = [path(route, self.admin_view(view), name=name) for route, view, name in routes]
        return [*patterns, *super().get_urls()]


site = ConsoleSite()
# Deletion is one record at a time, from its own page.
site.disable_action("delete_selected")
