from django.urls import path

from members import views

urlpatterns = [
    path("members", views.RegistrationView.as_view()),
    path("members/me", views.SettingsView.as_view()),
]
