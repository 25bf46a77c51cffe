from datetime import date, datetime
from uuid import uuid4

import pytest

from quota.exceptions import QuotaExceeded
from quota.models import DailyUsage
from quota.services import consume_call

pytestmark = pytest.mark.django_db

INSTALL_ID = uuid4()
NOON_JST = datetime.fromisoformat("2027-01-13T03:00:00Z")
LAST_INSTANT_JST = datetime.fromisoformat("2027-01-13T14:59:59.999Z")
NEXT_MIDNIGHT_JST = datetime.fromisoformat("2027-01-13T15:00:00Z")


def create_daily_usage(*, call_count, install_id=INSTALL_ID):
    DailyUsage.objects.create(
        install_id=install_id, jst_date=date(2027, 1, 13), call_count=call_count
    )


def test_counts_first_call():
    consume_call(install_id=INSTALL_ID, now=NOON_JST)

    assert DailyUsage.objects.get().call_count == 1


def test_admits_20th_call():
    create_daily_usage(call_count=19)

    consume_call(install_id=INSTALL_ID, now=NOON_JST)

    assert DailyUsage.objects.get().call_count == 20


def test_rejects_21st_call_without_counting_it():
    create_daily_usage(call_count=20)

    with pytest.raises(QuotaExceeded):
        consume_call(install_id=INSTALL_ID, now=NOON_JST)

    assert DailyUsage.objects.get().call_count == 20


def test_counts_each_install_separately():
    create_daily_usage(call_count=20, install_id=uuid4())

    consume_call(install_id=INSTALL_ID, now=NOON_JST)

    assert DailyUsage.objects.get(install_id=INSTALL_ID).call_count == 1


def test_resets_at_midnight_in_japan():
    create_daily_usage(call_count=20)

    consume_call(install_id=INSTALL_ID, now=NEXT_MIDNIGHT_JST)

    assert DailyUsage.objects.get(jst_date=date(2027, 1, 14)).call_count == 1


@pytest.mark.parametrize(("now", "expected_seconds"), [(NOON_JST, 43200), (LAST_INSTANT_JST, 1)])
def test_reports_whole_seconds_until_reset(now, expected_seconds):
    create_daily_usage(call_count=20)

    with pytest.raises(QuotaExceeded) as exception_info:
        consume_call(install_id=INSTALL_ID, now=now)

    assert exception_info.value.wait == expected_seconds


def test_counts_repeat_call_in_one_query(django_assert_num_queries):
    create_daily_usage(call_count=1)

    with django_assert_num_queries(1):
        consume_call(install_id=INSTALL_ID, now=NOON_JST)
