from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("", include("boards.urls")),
    path("", include("invites.urls")),
    path("", include("members.urls")),
    path("health", HealthView.as_view()),
]

handler400 = "core.views.handle_bad_request"
handler404 = "core.views.handle_not_found"
handler500 = "core.views.handle_server_error"
