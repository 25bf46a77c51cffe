import json

import pytest

from quota.models import DailyUsage

pytestmark = pytest.mark.django_db

TOO_MANY_ITEMS = "items: Ensure this field has no more than 10 elements."
INVALID_ITEMS = {
    "11 items": (["a"] * 11, TOO_MANY_ITEMS),
    "12,000 blank items": ([""] * 12_000, TOO_MANY_ITEMS),
    "3,001 characters": (
        ["a" * 1500, "b" * 1501],
        "items: Ensure this field has no more than 3000 characters in total (it has 3001).",
    ),
    "empty list": ([], "items: Ensure this field has at least 1 elements."),
    "null": (None, "items: This field may not be null."),
    "string": ("buy milk today", 'items: Expected a list of items but got type "str".'),
    "blank item": (["a", " \n"], "items[1]: This field may not be blank."),
    "null item": ([None], "items[0]: This field may not be null."),
    "number item": ([7], "items[0]: Not a valid string."),
    "list item": ([["a"]], "items[0]: Not a valid string."),
    "NUL": (["a\0"], "items[0]: Null characters are not allowed."),
    "lone surrogate": (["\ud83d"], "items[0]: Surrogate characters are not allowed: U+D83D."),
}
VALID_ITEMS = {
    "10 items and 3,000 characters": ["a" * 300] * 10,
    "3,000 surrogate pairs": ["😀" * 3000],
    "3,000 characters after trimming": [f" {'a' * 3000} "],
    "no letters": ["?!", "42"],
    "Japanese": ["牛乳を買う"],
}
MALFORMED_BODIES = {
    "truncated": b'{"items": ["buy',
    "invalid UTF-8": b'{"items": ["\xff"]}',
    "NaN": b'{"items": [NaN]}',
    "5,000 digits": b"9" * 5000,
    "nested 30,000 deep": b"[" * 30_000,
}


def assert_rejected(response, *, status, code):
    """Assert that the response is the given JSON error, and that no quota was used."""
    assert (response.status_code, response.json()["code"]) == (status, code)
    assert not DailyUsage.objects.exists()


@pytest.mark.parametrize("items", VALID_ITEMS.values(), ids=VALID_ITEMS)
def test_accepts_valid_items(post_sort, items):
    assert len(post_sort(items=items).json()["results"]) == len(items)


@pytest.mark.parametrize(("items", "expected_detail"), INVALID_ITEMS.values(), ids=INVALID_ITEMS)
def test_rejects_invalid_items(post_sort, items, expected_detail):
    response = post_sort(items=items)

    assert_rejected(response, status=400, code="invalid")
    assert response.json()["detail"] == expected_detail


@pytest.mark.parametrize("value", ["", "not-a-uuid", "0" * 32, 7, True, []])
def test_rejects_invalid_install_id(post_sort, value):
    response = post_sort(installId=value)

    assert_rejected(response, status=400, code="invalid")
    assert response.json()["detail"] == "installId: Must be a valid UUID."


@pytest.mark.parametrize(
    ("body", "expected_detail"),
    [
        ("", "installId: This field is required. items: This field is required."),
        ("{}", "installId: This field is required. items: This field is required."),
        ("[]", "body: Invalid data. Expected a dictionary, but got list."),
        ("null", "body: No data provided"),
    ],
)
def test_rejects_body_without_fields(client, body, expected_detail):
    response = client.post("/sort", body, content_type="application/json")

    assert_rejected(response, status=400, code="invalid")
    assert response.json()["detail"] == expected_detail


@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
def test_rejects_malformed_json(client, body):
    response = client.post("/sort", body, content_type="application/json")

    assert_rejected(response, status=400, code="parse_error")


def test_rejects_10_mb_body(post_sort):
    response = post_sort(items=["a" * 10_000_000])

    assert_rejected(response, status=413, code="body_too_large")
    assert response.json()["detail"] == "body: The limit is 65536 bytes."


@pytest.mark.parametrize(
    "content_type", ["text/plain", "application/x-www-form-urlencoded", "multipart/form-data"]
)
def test_rejects_content_type_other_than_json(client, valid_body, content_type):
    response = client.post("/sort", json.dumps(valid_body), content_type=content_type)

    assert_rejected(response, status=415, code="unsupported_media_type")


def test_ignores_charset_parameter(client, valid_body):
    body = json.dumps(valid_body).encode()

    response = client.generic("POST", "/sort", body, "application/json; charset=utf-16")

    assert response.status_code == 200


def test_rejects_trailing_slash_without_redirect(client, valid_body):
    response = client.post("/sort/", valid_body, content_type="application/json")

    assert_rejected(response, status=404, code="not_found")


def test_rejects_get(client):
    assert_rejected(client.get("/sort"), status=405, code="method_not_allowed")
