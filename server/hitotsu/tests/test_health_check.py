import pytest
from django.db import connection


@pytest.fixture
def second_connection(db):
    second_connection = connection.copy()
    second_connection.ensure_connection()
    yield second_connection
    second_connection.close()


def test_open_connection_is_usable(second_connection):
    assert second_connection.is_usable()


def test_connection_terminated_by_database_is_not_usable(second_connection):
    process_id = second_connection.connection.info.backend_pid
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_terminate_backend(%s, timeout => 2000)", [process_id])

    assert not second_connection.is_usable()
