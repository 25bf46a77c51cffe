from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from releases.serializers import VersionSerializer


class VersionView(APIView):
    @extend_schema(operation_id="getVersion", responses=VersionSerializer)
    def get(self, request: Request) -> Response:
        """Return the newest released app version."""
        return Response(VersionSerializer({"latest": settings.LATEST_APP_VERSION}).data)
