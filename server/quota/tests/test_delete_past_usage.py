from datetime import date, datetime
from uuid import uuid4

import pytest
from django.core.management import call_command

from quota.models import DailyUsage


@pytest.mark.django_db
def test_deletes_only_dates_before_today_in_japan(monkeypatch, capsys):
    start_of_14th_jst = datetime.fromisoformat("2027-01-13T15:00:00Z")
    monkeypatch.setattr("django.utils.timezone.now", lambda: start_of_14th_jst)
    for day in (12, 13, 14):
        DailyUsage.objects.create(install_id=uuid4(), jst_date=date(2027, 1, day))

    call_command("delete_past_usage")

    assert DailyUsage.objects.get().jst_date == date(2027, 1, 14)
    assert capsys.readouterr().out == "Deleted rows: 2\n"
