from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("auth/password-reset", views.PasswordResetView.as_view()),
    path("auth/password-reset/confirm", views.PasswordResetConfirmView.as_view()),
    path("me", views.MeView.as_view()),
    path("me/export", views.ExportView.as_view()),
]
