def test_returns_configured_latest_version(client, settings):
    settings.LATEST_APP_VERSION = "1.10.0"

    response = client.get("/version")

    assert response.json() == {"latest": "1.10.0"}


def test_rejects_post(client):
    assert client.post("/version").status_code == 405
