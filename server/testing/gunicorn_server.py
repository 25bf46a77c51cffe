import json
import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import closing, contextmanager
from dataclasses import dataclass
from http.client import HTTPConnection
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
HOST = "127.0.0.1"
REQUEST_TIMEOUT_SECONDS = 30


def send_request(connection: HTTPConnection, path: str, body: object = None) -> int:
    """GET path, or POST body to it as JSON, and return the response status."""
    if body is None:
        connection.request("GET", path)
    else:
        connection.request("POST", path, json.dumps(body), {"Content-Type": "application/json"})
    with connection.getresponse() as response:
        response.read()
        return response.status


@dataclass(frozen=True)
class GunicornServer:
    process_id: int
    port: int

    def open_connection(self) -> closing[HTTPConnection]:
        return closing(HTTPConnection(HOST, self.port, timeout=REQUEST_TIMEOUT_SECONDS))

    def fetch_status(self, path: str, body: object = None) -> int:
        with self.open_connection() as connection:
            return send_request(connection, path, body)


@contextmanager
def run_gunicorn(*options: str, database_url: str) -> Iterator[GunicornServer]:
    """Run gunicorn.conf.py, with extra command-line options, on a free loopback port."""
    environment = os.environ | {
        "ALLOWED_HOSTS": HOST,
        "DATABASE_URL": database_url,
        "REQUIRE_HTTPS": "false",
    }
    with socket.create_server((HOST, 0)) as listener:
        port = listener.getsockname()[1]
        bind_option = f"--bind=fd://{listener.fileno()}"
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", bind_option, "--log-level=warning", *options],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
        )
    try:
        server = GunicornServer(process_id=process.pid, port=port)
        # The socket is already listening, so this request waits until a worker has started.
        server.fetch_status("/version")
        yield server
    finally:
        process.terminate()
        process.wait()
