from django.urls import include, path

from api.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("public_holidays.urls")),
    path("", include("sharing.urls")),
    path("", include("sync.urls")),
]

handler400 = "api.views.handle_bad_request"
handler404 = "api.views.handle_not_found"
handler500 = "api.views.handle_server_error"
