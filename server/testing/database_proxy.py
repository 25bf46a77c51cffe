"""A loopback proxy in front of PostgreSQL that simulates outages without stopping it."""

import select
import socket
import socketserver
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from enum import StrEnum, auto

from testing.database_url import build_database_url, get_database_address

HOST = "127.0.0.1"
BUFFER_SIZE = 65536


class Outage(StrEnum):
    DISCONNECTED = auto()  # Connections are closed, as when the database crashes.
    UNRESPONSIVE = auto()  # Connections stay open and receive nothing, as when it hangs.


def connect_to_database(host: str, port: int) -> socket.socket:
    if not host.startswith("/"):
        return socket.create_connection((host, port))
    unix_socket = socket.socket(socket.AF_UNIX)
    unix_socket.connect(f"{host}/.s.PGSQL.{port}")
    return unix_socket


class DatabaseProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self) -> None:
        super().__init__((HOST, 0), ForwardingHandler)
        self.outage: Outage | None = None
        self.database_address = get_database_address()
        self.url = build_database_url(self.socket.getsockname())


class ForwardingHandler(socketserver.BaseRequestHandler):
    server: DatabaseProxy

    def handle(self) -> None:
        database_socket = connect_to_database(*self.server.database_address)
        destination_by_source = {self.request: database_socket, database_socket: self.request}
        with database_socket, suppress(ConnectionError):
            while True:
                readable_sockets, _, _ = select.select(destination_by_source, [], [])
                source = readable_sockets[0]
                data = source.recv(BUFFER_SIZE)
                if not data or self.server.outage is Outage.DISCONNECTED:
                    return
                if self.server.outage is None:
                    destination_by_source[source].sendall(data)


@contextmanager
def run_database_proxy() -> Iterator[DatabaseProxy]:
    with DatabaseProxy() as proxy:
        threading.Thread(target=proxy.serve_forever).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
