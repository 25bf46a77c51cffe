from urllib.parse import quote

from django.db import connection


def get_database_address() -> tuple[str, int]:
    """Return the host, or Unix socket directory, and the port that Django is connected to."""
    connection.ensure_connection()
    return connection.connection.info.host, connection.connection.info.port


def build_database_url(address: tuple[str, int] | None = None) -> str:
    """Return the URL of Django's current database, reached at address if one is given."""
    host, port = address or get_database_address()
    user, password, name = (
        quote(connection.settings_dict[key], safe="") for key in ("USER", "PASSWORD", "NAME")
    )
    return f"postgresql://{user}:{password}@{quote(host, safe='')}:{port}/{name}"
