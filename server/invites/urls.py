from django.urls import path

from invites import pages, views

urlpatterns = [
    path("shared-boards/<uuid:id>/invites", views.InviteListView.as_view()),
    path("invites/<str:code>", views.InviteDetailView.as_view()),
    path("invites/<str:code>/join", views.JoinView.as_view()),
    path("join/<str:code>", pages.JoinPageView.as_view(), name="join-page"),
    path("fonts/ShantellSans-Bold.woff2", pages.get_font, name="font"),
    path(".well-known/apple-app-site-association", pages.get_apple_app_site_association),
    path(".well-known/assetlinks.json", pages.get_android_asset_links),
]
