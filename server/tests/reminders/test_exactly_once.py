import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.settings import SERVER_DIRECTORY
from pritchel.reminders.jobs import check_deliveries, send_automatic_reminders
from tests.support.reminders import PHONE, book_appointment, get_reminder_status, send_reminders, update_settings

with_short_timeout = pytest.mark.parametrize("gateway_timeout_seconds", [1])


@pytest.fixture
def appointment(farrier):
    return book_appointment(farrier)


@pytest.fixture
def kill_mid_send(tmp_path, database_url, gateway, farrier, appointment):
    def run_and_kill_process():
        gateway.stalled_phones = {PHONE}
        arguments = [tmp_path, database_url, gateway.url, farrier.id, appointment["id"]]
        command = [sys.executable, "-m", "tests.support.send_reminder", *arguments]
        with subprocess.Popen(command, cwd=SERVER_DIRECTORY) as process:
            has_reached_gateway = gateway.stall_started.wait(timeout=60)
            process.kill()
        assert has_reached_gateway
        gateway.stalled_phones = set()

    return run_and_kill_process


def test_20_concurrent_sends_submit_one_text(farrier, gateway, appointment):
    with ThreadPoolExecutor(20) as executor:
        results = list(executor.map(lambda _index: send_reminders(farrier, appointment)[0], range(20)))

    assert results.count(("sent", None)) == 1
    assert len(gateway.submissions) == 1


def test_repeating_a_request_whose_response_was_lost_submits_nothing(farrier, gateway, appointment):
    send_reminders(farrier, appointment)

    assert send_reminders(farrier, appointment) == [("sent", "already_sent")]
    assert len(gateway.submissions) == 1


def test_an_id_repeated_in_one_request_gets_one_result(farrier, appointment):
    assert send_reminders(farrier, appointment, appointment) == [("sent", None)]


def test_automatic_and_manual_sending_race_to_one_text_each(farrier, gateway, context):
    update_settings(farrier, autoReminderTime="09:00")
    appointments = [book_appointment(farrier, client_fields={"name": f"Client {index}"}) for index in range(10)]

    with ThreadPoolExecutor(2) as executor:
        futures = [
            executor.submit(send_automatic_reminders, context),
            executor.submit(send_reminders, farrier, *appointments),
        ]
    for future in futures:
        future.result()

    assert len(gateway.submissions) == len(set(gateway.list_texts())) == 10


@with_short_timeout
def test_a_timeout_stays_queued_while_the_gateway_cannot_answer(farrier, gateway, appointment, clock):
    gateway.stalled_phones = {PHONE}
    gateway.lookup_status = 500
    assert send_reminders(farrier, appointment) == [("queued", None)]
    clock.advance(hours=1)

    assert send_reminders(farrier, appointment) == [("queued", None)]
    assert len(gateway.submissions) == 1


@with_short_timeout
def test_a_timeout_that_the_gateway_accepted_becomes_sent(farrier, gateway, appointment, clock, context):
    gateway.stalled_phones = {PHONE}
    send_reminders(farrier, appointment)
    clock.advance(seconds=10)

    check_deliveries(context)

    assert get_reminder_status(farrier, appointment) == ("sent", None)
    assert len(gateway.submissions) == 1


@with_short_timeout
def test_a_full_queue_does_not_fail_a_timeout_that_the_gateway_accepted(farrier, gateway, appointment):
    gateway.stalled_phones = {PHONE}
    send_reminders(farrier, appointment)
    gateway.refusal_status = 503

    assert send_reminders(farrier, appointment) == [("sent", "already_sent")]


@with_short_timeout
def test_a_timeout_that_never_arrived_is_retried_with_the_same_id(farrier, gateway, appointment, clock):
    gateway.stalled_phones = {PHONE}
    gateway.drops_stalled_messages = True
    send_reminders(farrier, appointment)
    gateway.stalled_phones = set()
    clock.advance(seconds=30)

    assert send_reminders(farrier, appointment) == [("sent", None)]
    first_id, second_id = gateway.list_submitted_ids()
    assert first_id == second_id


def test_a_kill_after_the_gateway_accepted_sends_no_second_text(farrier, gateway, appointment, kill_mid_send):
    kill_mid_send()

    assert send_reminders(farrier, appointment) == [("sent", "already_sent")]
    assert len(gateway.submissions) == 1


def test_a_kill_before_the_gateway_accepted_leaves_a_row_to_retry(
    farrier, gateway, appointment, kill_mid_send, context
):
    gateway.drops_stalled_messages = True
    kill_mid_send()
    context.adapters.clock.advance(seconds=30)
    check_deliveries(context)
    assert get_reminder_status(farrier, appointment) == ("failed", "interrupted")

    assert send_reminders(farrier, appointment) == [("sent", None)]
    assert len(set(gateway.list_submitted_ids())) == len(gateway.states) == 1


def test_a_stalled_text_blocks_neither_other_texts_nor_the_owners_writes(farrier, gateway, appointment):
    other_appointment = book_appointment(farrier, client_fields={"phone": "+447700900456"})
    gateway.stalled_phones = {PHONE}

    with ThreadPoolExecutor(1) as executor:
        request = executor.submit(send_reminders, farrier, appointment, other_appointment)
        assert gateway.stall_started.wait(timeout=10)
        farrier.create("client")
        while get_reminder_status(farrier, other_appointment) != ("sent", None):
            assert not request.done()
        assert not request.done()
        gateway.stall_released.set()

    assert request.result() == [("queued", None), ("sent", None)]
