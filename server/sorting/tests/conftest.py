from uuid import uuid4

import pytest


@pytest.fixture
def install_id():
    return str(uuid4())


@pytest.fixture
def valid_body(install_id):
    return {"installId": install_id, "items": ["buy milk"]}


@pytest.fixture
def post_sort(db, client, valid_body):
    """Return a function that posts valid_body with the given fields replaced."""

    def post(**fields):
        return client.post("/sort", valid_body | fields, content_type="application/json")

    return post


@pytest.fixture
def failing_classifier(monkeypatch):
    """Make classification raise an exception whose message is the item."""

    def raise_key_error(item):
        raise KeyError(item)

    monkeypatch.setattr("sorting.services.classify_item", raise_key_error)
