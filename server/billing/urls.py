from django.urls import path

from billing import views

urlpatterns = [
    path("entitlement", views.EntitlementView.as_view()),
    path("entitlement/verify", views.VerifyReceiptView.as_view()),
]
