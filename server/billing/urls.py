from django.urls import path

from billing import views

urlpatterns = [
    path("billing/offer", views.OfferView.as_view()),
    path("billing/entitlement", views.EntitlementView.as_view()),
    path("billing/trial", views.TrialView.as_view()),
    path("billing/events", views.BillingEventView.as_view()),
]
