from django.urls import include, path

from console.site import site
from core.views import HealthView

urlpatterns = [
    path("", include("sync.urls")),
    path("", include("catalogue.urls")),
    path("", include("comments.urls")),
    path("", include("progress.urls")),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("health", HealthView.as_view()),
    path("console/", site.urls),
]

handler400 = "core.error_views.handle_bad_request"
handler404 = "core.error_views.handle_not_found"
handler500 = "core.error_views.handle_server_error"
