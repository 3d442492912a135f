from django.urls import path

from boards import views

urlpatterns = [
    path("shared-boards", views.SharedBoardListView.as_view()),
    path("shared-boards/<uuid:id>", views.SharedBoardDetailView.as_view()),
    path("shared-boards/<uuid:id>/changes", views.ChangesView.as_view()),
    path("shared-boards/<uuid:id>/ops", views.OperationsView.as_view()),
    path("shared-boards/<uuid:id>/members", views.MemberListView.as_view()),
    path("shared-boards/<uuid:id>/members/<uuid:member_id>", views.MemberDetailView.as_view()),
]
