from django.urls import path

from progress.views import PhotoImageView, PhotoListView, PhotoView

urlpatterns = [
    path("photos", PhotoListView.as_view()),
    path("photos/<uuid:pk>", PhotoView.as_view()),
    path("photos/<uuid:pk>/image", PhotoImageView.as_view()),
]
