from django.urls import path

from releases.views import VersionView

urlpatterns = [path("version", VersionView.as_view())]
