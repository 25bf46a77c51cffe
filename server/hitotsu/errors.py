"""Convert every failure to a JSON response of the form {code, detail}."""

import logging
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, JsonResponse
from rest_framework import serializers
from rest_framework.exceptions import APIException, Throttled, ValidationError

logger = logging.getLogger(__name__)


class ErrorSerializer(serializers.Serializer[dict[str, str]]):
    code = serializers.CharField(help_text="Stable identifier, such as quota_exceeded.")
    detail = serializers.CharField(help_text="Explanation for developers. Never has task text.")


def create_error_response(*, status: int, code: str, detail: str) -> JsonResponse:
    return JsonResponse(ErrorSerializer({"code": code, "detail": detail}).data, status=status)


def flatten_validation_errors(detail: object, field_path: str = "") -> Iterator[str]:
    """Yield each message of a nested ValidationError.detail as "items[2]: message"."""
    if isinstance(detail, dict):
        for key, child in detail.items():
            child_path = f"{field_path}[{key}]" if field_path else key
            yield from flatten_validation_errors(child, child_path)
    elif isinstance(detail, list):
        for child in detail:
            yield from flatten_validation_errors(child, field_path)
    else:
        yield f"{field_path}: {detail}"


def handle_api_exception(error: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """Return the response for an expected error, or None to pass it to handle_server_error."""
    match error:
        case ValidationError():
            return create_error_response(
                status=HTTPStatus.BAD_REQUEST,
                code="invalid",
                detail=" ".join(flatten_validation_errors(error.detail)),
            )
        case APIException():
            response = create_error_response(
                status=error.status_code, code=error.default_code, detail=str(error.detail)
            )
            if isinstance(error, Throttled):
                # djangorestframework-stubs does not declare Throttled.wait.
                response["Retry-After"] = error.wait  # type: ignore[attr-defined]
            return response
        case RequestDataTooBig():
            return create_error_response(
                status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                code="body_too_large",
                detail=f"body: The limit is {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes.",
            )
        case OperationalError() | InterfaceError():
            # This message is safe to log because no query contains task text.
            logger.error("Database unavailable: %s", error)
            return create_error_response(
                status=HTTPStatus.SERVICE_UNAVAILABLE,
                code="database_unavailable",
                detail="The database is unavailable.",
            )
        case _:
            return None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(
        status=HTTPStatus.BAD_REQUEST,
        code="bad_request",
        detail="The request is malformed, or its Host header is not allowed.",
    )


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return create_error_response(
        status=HTTPStatus.NOT_FOUND, code="not_found", detail="No route matches the path."
    )


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return create_error_response(
        status=HTTPStatus.INTERNAL_SERVER_ERROR,
        code="server_error",
        detail="The server failed to process the request.",
    )
