from django.urls import path

from sharing.views import CurrentInviteView, InvitesView, JoinView, MemberView, SharingView

urlpatterns = [
    path("invites/join", JoinView.as_view()),
    path("lists/<uuid:list_id>/invites", InvitesView.as_view()),
    path("lists/<uuid:list_id>/invites/current", CurrentInviteView.as_view()),
    path("lists/<uuid:list_id>/members/<uuid:user_id>", MemberView.as_view()),
    path("lists/<uuid:list_id>/sharing", SharingView.as_view()),
]
