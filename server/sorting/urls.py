from django.urls import path

from sorting.views import SortView

urlpatterns = [path("sort", SortView.as_view())]
