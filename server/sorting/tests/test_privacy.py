import logging
from io import StringIO

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from testing.database_url import build_database_url
from testing.gunicorn_server import run_gunicorn

MARKER = "privatetaskmarker"


@pytest.fixture
def console_log(monkeypatch):
    """Capture what the console handler in settings.LOGGING writes."""
    stream = StringIO()
    (handler,) = (handler for handler in logging.root.handlers if handler.name == "console")
    monkeypatch.setattr(handler, "stream", stream)
    return stream


def test_sends_no_task_text_to_database(post_sort):
    with CaptureQueriesContext(connection) as context:
        post_sort(items=[MARKER])

    assert "quota_dailyusage" in str(context.captured_queries)
    assert MARKER not in str(context.captured_queries)


@pytest.mark.parametrize("items", [[MARKER], [MARKER] * 11, [f"{MARKER}\0"], {MARKER: MARKER}])
def test_returns_no_task_text(post_sort, items):
    assert MARKER not in post_sort(items=items).text


@pytest.mark.usefixtures("failing_classifier")
def test_logs_exception_without_task_text(client, post_sort, console_log):
    client.raise_request_exception = False

    post_sort(items=[MARKER])

    assert "in sort_items" in console_log.getvalue()
    assert "KeyError: [redacted]" in console_log.getvalue()
    assert MARKER not in console_log.getvalue()


@pytest.mark.django_db(transaction=True)
def test_gunicorn_logs_no_task_text_at_debug_level(install_id, capfd):
    options = ["--log-level=debug", "--access-logfile=-"]
    with run_gunicorn(*options, database_url=build_database_url()) as server:
        statuses = [
            server.fetch_status("/sort", {"installId": install_id, "items": [MARKER] * item_count})
            for item_count in (1, 11, 4000)
        ]

    output = "".join(capfd.readouterr())
    assert statuses == [200, 400, 413]
    assert "POST /sort" in output
    assert MARKER not in output
