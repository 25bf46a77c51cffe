from django.urls import include, path

from hitotsu import errors

urlpatterns = [path("", include("releases.urls")), path("", include("sorting.urls"))]

handler400 = errors.handle_bad_request
handler404 = errors.handle_not_found
handler500 = errors.handle_server_error
