"""Valid payloads in the wire format. A test overrides only the fields that it is about."""

PAYLOAD_DEFAULTS = {
    "client": {"name": "Jo Hartley", "phone": "+447700900123", "town": "Ludlow", "remindersOptIn": True},
    "horse": {"name": "Ace", "intervalWeeks": 6, "addedOn": "2027-01-04"},
    "shoeConfig": {"hoof": "LF", "type": "steel", "size": "2"},
    "appointment": {"horseIds": [], "start": "2027-03-02T10:00:00.000Z", "durationMin": 60},
    "visit": {"date": "2027-03-01", "workPerHoof": {"LF": "newShoe", "RF": "newShoe", "LH": "trim", "RH": "trim"}},
    "photo": {"takenAt": "2027-03-01T08:30:00.000Z", "width": 2048, "height": 1536},
    "loadoutItem": {"rangeKey": "2027-03-08/2027-03-14", "label": "Steel 2", "quantity": 8, "ticked": True},
}


def build_payload(entity, **fields):
    return PAYLOAD_DEFAULTS[entity] | fields
