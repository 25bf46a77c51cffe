import os
import secrets
import subprocess
import sys

import pytest
from django.core.management import call_command

from testing.gunicorn_server import SERVER_DIRECTORY


def test_passes_deployment_checks():
    environment = os.environ | {"SECRET_KEY": secrets.token_urlsafe(50), "REQUIRE_HTTPS": "true"}

    process = subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy"],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )

    assert process.stderr == ""
    assert process.stdout == "System check identified no issues (0 silenced).\n"


@pytest.mark.django_db
def test_migrations_match_models(capsys):
    call_command("makemigrations", "--dry-run")

    assert capsys.readouterr().out == "No changes detected\n"


def test_returns_json_400_for_host_outside_allowed_hosts(client):
    response = client.get("/version", headers={"Host": "unknown.invalid"})

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")
