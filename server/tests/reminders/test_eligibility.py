from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.device import sign_up
from tests.support.reminders import book_appointment, get_reminder_status, send_reminders, update_settings


def test_sends_the_rendered_template_to_the_client(farrier, gateway):
    appointment = book_appointment(farrier, horse_names=["Pip", "Ace", "Blue"])

    assert send_reminders(farrier, appointment) == [("sent", None)]
    [submission] = gateway.submissions
    assert submission["phoneNumbers"] == ["+447700900123"]
    assert gateway.list_texts() == ["Hi Jo Hartley, I will be with you at 10:00 tomorrow for Pip, Ace and Blue."]


def test_publishes_the_status_without_making_a_new_version(farrier):
    appointment = book_appointment(farrier)
    cursor = farrier.pull()["cursor"]

    send_reminders(farrier, appointment)

    assert farrier.pull(cursor)["changes"]["appointments"] == [
        appointment
        | {
            "reminderStatus": "sent",
            "reminderSentAt": "2027-03-01T09:00:00.000Z",
            "reminderFor": "2027-03-02T10:00:00.000Z",
        }
    ]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"status": "cancelled"}, "not_booked"),
        ({"status": "done"}, "not_booked"),
        ({"status": "noShow"}, "not_booked"),
        ({"start": "2027-03-01T23:59:00.000Z"}, "not_tomorrow"),
        ({"start": "2027-03-03T00:00:00.000Z"}, "not_tomorrow"),
        ({"remindedByHandFor": "2027-03-02T08:00:00.000Z"}, "reminded_by_hand"),
        ({"client_fields": {"remindersOptIn": False}}, "opted_out"),
        ({"client_fields": {"phone": None}}, "no_valid_number"),
        ({"client_fields": {"phone": "+44770090012345"}}, "no_valid_number"),
        ({"horse_names": []}, "no_horses"),
    ],
)
def test_skips_an_ineligible_appointment(farrier, gateway, fields, expected_code):
    appointment = book_appointment(farrier, **fields)

    assert send_reminders(farrier, appointment) == [("skipped", expected_code)]
    assert gateway.submissions == []


def test_skips_a_deleted_appointment(farrier):
    appointment = farrier.delete("appointment", book_appointment(farrier))

    assert send_reminders(farrier, appointment) == [("skipped", "not_found")]


def test_skips_another_farriers_appointment(farrier, other_farrier):
    assert send_reminders(other_farrier, book_appointment(farrier)) == [("skipped", "not_found")]


def test_leaves_out_horses_that_were_deleted_archived_or_moved(farrier, gateway):
    appointment = book_appointment(farrier, horse_names=["Ace", "Pip", "Blue", "Dot"])
    horses = {horse["name"]: horse for horse in farrier.list_records("horses")}
    farrier.delete("horse", horses["Ace"])
    farrier.update("horse", horses["Pip"], archived=True)
    farrier.update("horse", horses["Blue"], clientId=farrier.create("client")["id"])

    send_reminders(farrier, appointment)

    assert gateway.list_texts() == ["Hi Jo Hartley, I will be with you at 10:00 tomorrow for Dot."]


def test_an_appointment_moved_to_another_day_is_eligible_again(farrier, gateway, clock):
    appointment = book_appointment(farrier, remindedByHandFor="2027-03-01T10:00:00.000Z")
    send_reminders(farrier, appointment)
    farrier.update("appointment", appointment, start="2027-03-03T10:00:00.000Z")
    clock.advance(days=1)

    assert send_reminders(farrier, appointment) == [("sent", None)]
    assert len(gateway.states) == 2


def test_an_appointment_moved_within_its_day_gets_no_second_text(farrier):
    appointment = book_appointment(farrier)
    send_reminders(farrier, appointment)
    farrier.update("appointment", appointment, start="2027-03-02T15:00:00.000Z")

    assert send_reminders(farrier, appointment) == [("sent", "already_sent")]
    assert farrier.get_record("appointments", appointment["id"])["reminderFor"] == "2027-03-02T10:00:00.000Z"


@pytest.mark.parametrize(
    ("time_zone", "region_code", "now", "starts", "expected_times"),
    [
        pytest.param(
            "America/Los_Angeles",
            "US",
            "2027-03-02T03:00Z",
            ["2027-03-02T07:59Z", "2027-03-02T08:00Z", "2027-03-03T07:59Z", "2027-03-03T08:00Z"],
            ["11:59 pm", "12:00 am"],
            id="Monday 19:00 in Los Angeles, already Tuesday in UTC",
        ),
        pytest.param(
            "Pacific/Auckland",
            "NZ",
            "2027-03-01T18:00Z",
            ["2027-03-02T10:59Z", "2027-03-02T11:00Z", "2027-03-03T10:59Z", "2027-03-03T11:00Z"],
            ["11:59 pm", "12:00 am"],
            id="Tuesday 07:00 in Auckland, still Monday in UTC",
        ),
        pytest.param(
            "Europe/London",
            "GB",
            "2027-03-27T19:00Z",
            ["2027-03-27T23:59Z", "2027-03-28T00:00Z", "2027-03-28T22:59Z", "2027-03-28T23:00Z"],
            ["00:00", "23:59"],
            id="a 23-hour tomorrow",
        ),
        pytest.param(
            "Europe/London",
            "GB",
            "2027-10-30T18:00Z",
            ["2027-10-30T22:59Z", "2027-10-30T23:00Z", "2027-10-31T23:59Z", "2027-11-01T00:00Z"],
            ["00:00", "23:59"],
            id="a 25-hour tomorrow",
        ),
    ],
)
def test_uses_the_accounts_tomorrow_and_local_times(
    api, clock, gateway, *, time_zone, region_code, now, starts, expected_times
):
    clock.instant = datetime.fromisoformat(now)
    farrier = sign_up(api, clock, "sam@example.com", timeZone=time_zone, regionCode=region_code)
    update_settings(farrier, reminderTemplate="{time}")
    appointments = [book_appointment(farrier, start=start) for start in starts]

    results = send_reminders(farrier, *appointments)

    assert [status for status, _code in results] == ["skipped", "sent", "sent", "skipped"]
    assert sorted(gateway.list_texts()) == expected_times


def test_a_text_expires_at_local_midnight(farrier, gateway):
    update_settings(farrier, timeZone="America/Los_Angeles")

    send_reminders(farrier, book_appointment(farrier))

    assert gateway.submissions[0]["validUntil"] == "2027-03-02T08:00:00.000Z"


def test_a_lapsed_farrier_cannot_send(farrier, gateway, clock):
    appointment = book_appointment(farrier, start="2027-03-17T10:00:00.000Z")
    clock.advance(days=15)

    response = farrier.request("POST", "/reminders/send", json={"appointmentIds": [appointment["id"]]})

    assert response.status_code == 402
    assert gateway.submissions == []


def test_refuses_more_than_100_ids(farrier):
    response = farrier.request("POST", "/reminders/send", json={"appointmentIds": [str(uuid4()) for _ in range(101)]})

    assert response.status_code == 422


def test_fails_a_text_above_the_length_cap(farrier, gateway):
    update_settings(farrier, reminderTemplate="{client}" * 4)
    appointment = book_appointment(farrier, client_fields={"name": "J" * 154})

    send_reminders(farrier, appointment)

    assert get_reminder_status(farrier, appointment) == ("failed", "message_too_long")
    assert gateway.submissions == []


def test_fails_the_101st_text_in_24_hours(farrier, gateway):
    last_appointment = book_appointment(farrier)
    fields = {"clientId": last_appointment["clientId"], "horseIds": last_appointment["horseIds"]}
    results = farrier.push(*(farrier.build_create_op("appointment", **fields) for _ in range(100)))
    send_reminders(farrier, *(result["record"] for result in results))

    assert send_reminders(farrier, last_appointment) == [("failed", "daily_limit_reached")]
    assert len(gateway.submissions) == 100
