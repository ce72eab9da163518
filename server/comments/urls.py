from django.urls import path

from comments import views

urlpatterns = [
    path("sessions/<str:pk>/comments", views.ThreadView.as_view()),
    path("comments/<uuid:pk>", views.CommentView.as_view()),
    path("comments/<uuid:pk>/report", views.CommentReportView.as_view()),
    path("comments/<uuid:pk>/hide", views.CommentHideView.as_view()),
    path("user-blocks", views.UserBlockListView.as_view()),
    path("user-blocks/<uuid:userId>", views.UserBlockView.as_view()),
]
