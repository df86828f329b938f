from django.urls import path

from public_holidays import views

urlpatterns = [path("holidays", views.HolidaysView.as_view())]
