from django.conf import settings
from django.contrib.staticfiles.views import serve as serve_static_file
from django.urls import include, path
from django.views.decorators.cache import cache_control
from django.views.static import serve as serve_file

from config.urls import handler400, handler404, handler500
from devserver.views import FakeBillingEventView, MailboxView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/billing/events", FakeBillingEventView.as_view()),
    path("dev/mail", MailboxView.as_view()),
    # nginx serves these two prefixes in production.
    path(
        "media/<path:path>",
        cache_control(public=True, max_age=3600)(serve_file),
        {"document_root": settings.MEDIA_ROOT},
    ),
    path("static/<path:path>", serve_static_file, {"insecure": True}),
    path("", include("config.urls")),
]
