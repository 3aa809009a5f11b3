PHONE = "+447700900123"


def book_appointment(farrier, client_fields=None, horse_names=("Ace",), **fields):
    """Create a client with horses and an appointment, by default tomorrow at 10:00 UTC."""
    client = farrier.create("client", **(client_fields or {}))
    horse_ids = [farrier.create("horse", clientId=client["id"], name=name)["id"] for name in horse_names]
    return farrier.create("appointment", clientId=client["id"], horseIds=horse_ids, **fields)


def send_reminders(farrier, *appointments):
    """Return `(status, code)` for each appointment."""
    response = farrier.request("POST", "/reminders/send", json={"appointmentIds": [a["id"] for a in appointments]})
    assert response.status_code == 200, response.text
    return [(result["status"], result["code"]) for result in response.json()["results"]]


def get_reminder_status(farrier, appointment):
    """Return `(reminderStatus, reminderFailureCode)` as a device pulls them."""
    record = farrier.get_record("appointments", appointment["id"])
    return record["reminderStatus"], record["reminderFailureCode"]


def update_settings(farrier, **fields):
    farrier.update("settings", farrier.get_record("settings", farrier.id), **fields)
