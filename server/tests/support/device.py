from dataclasses import dataclass
from uuid import uuid4

from pritchel.schemas import format_instant
from tests.support.factories import build_payload

PASSWORD = "correct horse battery"


@dataclass
class Device:
    """A signed-in HTTP client that speaks the sync protocol. Records are dictionaries in the wire format."""

    api: object
    clock: object
    token: str
    id: str
    email: str

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"} | (headers or {})
        return self.api.request(method, path, headers=headers, **options)

    def build_create_op(self, entity, **fields):
        return self._build_op(
            entity, "upsert", {"id": str(uuid4()), "versionId": None}, build_payload(entity, **fields)
        )

    def build_update_op(self, entity, record, **fields):
        return self._build_op(entity, "upsert", record, record | fields)

    def build_delete_op(self, entity, record):
        return self._build_op(entity, "delete", record, {})

    def push(self, *ops):
        response = self.request("POST", "/sync/push", json={"ops": ops})
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def create(self, entity, **fields):
        return self._push_applied(self.build_create_op(entity, **fields))

    def update(self, entity, record, **fields):
        return self._push_applied(self.build_update_op(entity, record, **fields))

    def delete(self, entity, record):
        return self._push_applied(self.build_delete_op(entity, record))

    def pull(self, since=None):
        response = self.request("GET", "/sync/pull", params={"since": since} if since else {})
        assert response.status_code == 200, response.text
        return response.json()

    def list_records(self, collection):
        """Return the records of `collection`, tombstones included, from the first page of a full pull."""
        return self.pull()["changes"][collection]

    def get_record(self, collection, record_id):
        return next((record for record in self.list_records(collection) if record["id"] == record_id), None)

    def _build_op(self, entity, op, record, payload):
        now = format_instant(self.clock.now())
        return {
            "id": str(uuid4()),
            "entity": entity,
            "entityId": record["id"],
            "op": op,
            "payload": payload | {"updatedAt": now},
            "baseVersionId": record["versionId"],
            "createdAt": now,
        }

    def _push_applied(self, op):
        [result] = self.push(op)
        assert result["status"] == "applied", result
        return result["record"]


def build_sign_up_body(email, **fields):
    profile = {"displayName": "Sam Farrow", "timeZone": "Europe/London", "regionCode": "GB"}
    return {"email": email, "password": PASSWORD} | profile | fields


def create_device(api, clock, auth_response):
    assert auth_response.status_code == 200, auth_response.text
    body = auth_response.json()
    return Device(api, clock, body["token"], body["farrier"]["id"], body["farrier"]["email"])


def sign_up(api, clock, email, **fields):
    return create_device(api, clock, api.post("/auth/signup", json=build_sign_up_body(email, **fields)))


def log_in(api, clock, email, password=PASSWORD):
    return create_device(api, clock, api.post("/auth/login", json={"email": email, "password": password}))
