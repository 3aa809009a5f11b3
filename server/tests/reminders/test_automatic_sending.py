from datetime import datetime

import pytest
from sqlalchemy import func, select

from pritchel.reminders.jobs import delete_old_deliveries, send_automatic_reminders
from pritchel.reminders.models import ReminderDelivery
from tests.support.device import sign_up
from tests.support.reminders import book_appointment, send_reminders, update_settings


def test_is_off_by_default(farrier, gateway, context, clock):
    book_appointment(farrier)

    for _hour in range(15):
        send_automatic_reminders(context)
        clock.advance(hours=1)

    assert gateway.submissions == []


@pytest.mark.parametrize(
    ("time_zone", "now", "start", "expected_count"),
    [
        ("America/Los_Angeles", "2027-03-02T02:59Z", "2027-03-02T17:00Z", 0),
        ("America/Los_Angeles", "2027-03-02T03:00Z", "2027-03-02T17:00Z", 1),
        ("America/Los_Angeles", "2027-03-02T03:59Z", "2027-03-02T17:00Z", 1),
        ("America/Los_Angeles", "2027-03-02T04:00Z", "2027-03-02T17:00Z", 0),
        ("Pacific/Auckland", "2027-03-01T06:00Z", "2027-03-01T20:00Z", 1),
        ("Europe/London", "2027-03-28T18:00Z", "2027-03-29T08:00Z", 1),
        ("Europe/London", "2027-10-31T18:00Z", "2027-11-01T09:00Z", 0),
        ("Europe/London", "2027-10-31T19:00Z", "2027-11-01T09:00Z", 1),
    ],
)
def test_sends_in_the_hour_from_19_00_local_time(
    api, clock, gateway, context, *, time_zone, now, start, expected_count
):
    clock.instant = datetime.fromisoformat(now)
    farrier = sign_up(api, clock, "sam@example.com", timeZone=time_zone)
    update_settings(farrier, autoReminderTime="19:00")
    book_appointment(farrier, start=start)

    send_automatic_reminders(context)

    assert len(gateway.submissions) == expected_count


def test_leaves_a_failure_to_the_farrier(farrier, gateway, context):
    update_settings(farrier, autoReminderTime="09:00")
    book_appointment(farrier)
    gateway.refusal_status = 503

    send_automatic_reminders(context)
    send_automatic_reminders(context)

    assert len(gateway.submissions) == 1


def test_skips_a_client_who_was_reminded_by_hand(farrier, gateway, context):
    update_settings(farrier, autoReminderTime="09:00")
    book_appointment(farrier, remindedByHandFor="2027-03-02T10:00:00.000Z")

    send_automatic_reminders(context)

    assert gateway.submissions == []


def test_skips_a_lapsed_farrier(farrier, gateway, context, clock):
    update_settings(farrier, autoReminderTime="09:00")
    book_appointment(farrier, start="2027-03-17T10:00:00.000Z")
    clock.advance(days=15)

    send_automatic_reminders(context)

    assert gateway.submissions == []


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(7, 1), (8, 0)])
def test_deliveries_are_kept_for_7_days(farrier, context, clock, day_count, expected_row_count):
    send_reminders(farrier, book_appointment(farrier))
    clock.advance(days=day_count)

    delete_old_deliveries(context)

    with context.database.begin() as session:
        assert session.scalar(select(func.count()).select_from(ReminderDelivery)) == expected_row_count
