import pytest
from django.db import OperationalError, connection

from testing.database_proxy import Outage, run_database_proxy
from testing.gunicorn_server import run_gunicorn


@pytest.fixture
def proxy(transactional_db):
    with run_database_proxy() as proxy:
        yield proxy


@pytest.fixture
def server(proxy):
    # With one thread, every request uses the same persistent database connection.
    with run_gunicorn("--workers=1", "--threads=1", database_url=proxy.url) as server:
        yield server


@pytest.mark.parametrize("outage", Outage)
def test_sort_returns_503_only_during_outage(proxy, server, valid_body, outage):
    assert server.fetch_status("/sort", valid_body) == 200

    proxy.outage = outage
    assert server.fetch_status("/sort", valid_body) == 503

    proxy.outage = None
    assert server.fetch_status("/sort", valid_body) == 200


def test_starts_and_serves_version_during_outage(proxy):
    proxy.outage = Outage.DISCONNECTED

    with run_gunicorn(database_url=proxy.url) as server:
        assert server.fetch_status("/version") == 200


def test_omits_database_error_message_from_503(post_sort):
    def raise_operational_error(*args):
        raise OperationalError("password authentication failed")

    with connection.execute_wrapper(raise_operational_error):
        response = post_sort()

    assert response.json() == {
        "code": "database_unavailable",
        "detail": "The database is unavailable.",
    }
