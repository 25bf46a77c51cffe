"""Django's PostgreSQL backend with a timeout on the connection health check."""

import select

import psycopg
from django.db.backends.postgresql import base
from psycopg.pq import ExecStatus

HEALTH_CHECK_TIMEOUT_SECONDS = 0.5


class DatabaseWrapper(base.DatabaseWrapper):
    def is_usable(self) -> bool:
        """Return whether the database answers an empty query in time. Django reconnects if not.

        The inherited check blocks indefinitely when the database stops responding but keeps the
        socket open: statement_timeout is enforced by the database, and libpq has no read timeout.
        """
        if self.connection is None:
            return False
        libpq_connection = self.connection.pgconn
        try:
            libpq_connection.send_query(b"")
            readable_sockets, _, _ = select.select(
                [libpq_connection.socket], [], [], HEALTH_CHECK_TIMEOUT_SECONDS
            )
            if not readable_sockets:
                return False
            statuses = [result.status for result in iter(libpq_connection.get_result, None)]
        except psycopg.Error:
            return False
        return statuses == [ExecStatus.EMPTY_QUERY]
