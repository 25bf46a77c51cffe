from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from testing.database_url import build_database_url
from testing.gunicorn_server import run_gunicorn


def post_concurrently(servers, body):
    """Post body once to each element of servers, all at the same time, and return the statuses."""
    barrier = Barrier(len(servers))

    def post_after_barrier(server):
        barrier.wait()
        return server.fetch_status("/sort", body)

    with ThreadPoolExecutor(len(servers)) as executor:
        return list(executor.map(post_after_barrier, servers))


@pytest.mark.django_db(transaction=True)
def test_admits_20_of_200_concurrent_calls_across_two_instances(valid_body):
    with (
        run_gunicorn(database_url=build_database_url()) as first_server,
        run_gunicorn(database_url=build_database_url()) as second_server,
    ):
        statuses = post_concurrently([first_server, second_server] * 100, valid_body)

    assert Counter(statuses) == {200: 20, 429: 180}
