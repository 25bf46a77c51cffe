from datetime import datetime

import pytest

from quota.models import DailyUsage


@pytest.fixture
def exhausted_quota(db, monkeypatch, install_id):
    now = datetime.fromisoformat("2027-01-13T23:00:00+09:00")
    monkeypatch.setattr("django.utils.timezone.now", lambda: now)
    DailyUsage.objects.create(install_id=install_id, jst_date=now.date(), call_count=20)


def test_returns_one_result_per_item_in_order(post_sort):
    response = post_sort(items=["buy milk", "email boss tomorrow", "clean the garage someday"])

    assert response.json() == {
        "results": [
            {"index": 0, "bucket": "today", "typeName": "Errands"},
            {"index": 1, "bucket": "tomorrow", "typeName": "Contact"},
            {"index": 2, "bucket": "later", "typeName": "Chores"},
        ]
    }


def test_counts_one_call_for_10_items(post_sort, install_id):
    post_sort(items=["buy milk"] * 10)

    assert DailyUsage.objects.get(install_id=install_id).call_count == 1


def test_ignores_case_of_install_id(post_sort, install_id):
    post_sort(installId=install_id.lower())
    post_sort(installId=install_id.upper())

    assert DailyUsage.objects.get().call_count == 2


@pytest.mark.usefixtures("exhausted_quota")
def test_returns_429_after_daily_call_limit(post_sort):
    response = post_sort()

    assert response.status_code == 429
    assert response.json()["code"] == "quota_exceeded"
    assert "20 calls" in response.json()["detail"]


@pytest.mark.usefixtures("exhausted_quota")
def test_sets_retry_after_to_seconds_until_midnight_in_japan(post_sort):
    assert post_sort().headers["Retry-After"] == "3600"


@pytest.mark.usefixtures("failing_classifier")
def test_returns_json_500_when_classification_fails(client, post_sort):
    client.raise_request_exception = False

    response = post_sort()

    assert response.status_code == 500
    assert response.json()["code"] == "server_error"


@pytest.mark.usefixtures("failing_classifier")
def test_counts_call_when_classification_fails(post_sort):
    with pytest.raises(KeyError):
        post_sort()

    assert DailyUsage.objects.get().call_count == 1
