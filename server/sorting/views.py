from django.utils import timezone
from django.views.decorators.debug import sensitive_variables
from drf_spectacular.utils import OpenApiParameter, OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from hitotsu.errors import ErrorSerializer
from sorting.serializers import SortRequestSerializer, SortResponseSerializer
from sorting.services import sort_items

RETRY_AFTER_HEADER = OpenApiParameter(
    name="Retry-After",
    type=int,
    location=OpenApiParameter.HEADER,
    required=True,
    description="Seconds until the quota resets at 00:00 Asia/Tokyo.",
    response=[429],
)


class SortView(APIView):
    @extend_schema(
        operation_id="sortItems",
        request=SortRequestSerializer,
        parameters=[RETRY_AFTER_HEADER],
        responses={
            200: OpenApiResponse(SortResponseSerializer, "The items were classified."),
            400: OpenApiResponse(ErrorSerializer, "The body is malformed or a field is invalid."),
            413: OpenApiResponse(ErrorSerializer, "The body is too large."),
            415: OpenApiResponse(ErrorSerializer, "The content type is not application/json."),
            429: OpenApiResponse(ErrorSerializer, "The install reached its daily call limit."),
            500: OpenApiResponse(ErrorSerializer, "The server failed. The call may have counted."),
            503: OpenApiResponse(ErrorSerializer, "The database is unavailable."),
        },
    )
    @sensitive_variables()
    def post(self, request: Request) -> Response:
        """Predict a bucket and a type for each item, using one call of the daily quota."""
        serializer = SortRequestSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        results = sort_items(**serializer.validated_data, now=timezone.now())
        return Response(SortResponseSerializer({"results": results}).data)
