"""Create the development database in DATABASE_URL if it is missing, then migrate it."""

import os
import subprocess
import sys
from pathlib import Path

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

MANAGE_SCRIPT = Path(__file__).resolve().parent.parent / "server" / "manage.py"


def create_database_if_missing(database_url: str) -> None:
    database_name = str(conninfo_to_dict(database_url)["dbname"])
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=2
    ) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if cursor.fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(database_name)))


def main() -> int:
    try:
        create_database_if_missing(os.environ["DATABASE_URL"])
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        print(f"Cannot use PostgreSQL at DATABASE_URL; starting without it: {reason}")
        return 0
    return subprocess.call([sys.executable, MANAGE_SCRIPT, "migrate", "--verbosity", "0"])


if __name__ == "__main__":
    sys.exit(main())
