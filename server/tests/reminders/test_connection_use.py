from sqlalchemy import event

from tests.support.reminders import book_appointment, send_reminders


def test_send_all_uses_one_database_connection_at_a_time(farrier, context):
    appointments = [book_appointment(farrier) for _ in range(5)]
    connection_counts = []
    event.listen(context.engine, "checkout", lambda *_: connection_counts.append(context.engine.pool.checkedout()))

    assert send_reminders(farrier, *appointments) == [("sent", None)] * 5
    assert max(connection_counts) == 1
