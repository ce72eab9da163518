from django.urls import path, re_path

from catalogue import views

urlpatterns = [
    path("catalogue", views.CatalogueView.as_view()),
    path("sessions/<str:session_id>", views.SessionDetailView.as_view()),
    path("sessions/<str:session_id>/playback", views.PlaybackView.as_view()),
    # `file_name` has no slash and one dot, so it cannot leave the token's directory.
    re_path(
        r"^videos/(?P<token>[^/]+)/(?P<file_name>[a-z0-9-]{1,64}\.(?:m3u8|ts|mp4))\Z",
        views.serve_video_file,
        name="video-file",
    ),
]
