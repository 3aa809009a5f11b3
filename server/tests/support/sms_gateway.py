"""A local mock of the SMS gateway's API. Like the real one, it refuses before it checks for a repeated id."""

import base64
import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from pritchel.reminders.gateway import GatewaySettings, GatewaySmsSender

MESSAGES_PATH = "/3rdparty/v1/messages"
AUTHORIZATION = "Basic " + base64.b64encode(b"user:secret").decode()


def create_gateway_sender(url, **overrides):
    values = {"url": url, "username": "user", "password": "secret", "device_id": "device-1"} | overrides
    return GatewaySmsSender(GatewaySettings(**{f"sms_gateway_{name}": value for name, value in values.items()}))


class MockGateway(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _Handler)
        self.url = f"http://127.0.0.1:{self.server_port}/3rdparty/v1"
        self.submissions = []
        """The body of every POST, accepted or not."""
        self.states = {}
        """The state of each accepted message, by id."""
        self.refusal_status = None
        self.lookup_status = None
        self.stalled_phones = set()
        """A POST for one of these numbers gets no response until `stall_released` is set."""
        self.drops_stalled_messages = False
        self.stall_started = threading.Event()
        self.stall_released = threading.Event()

    def set_all_states(self, state):
        self.states = dict.fromkeys(self.states, state)

    def list_texts(self):
        return [submission["textMessage"]["text"] for submission in self.submissions]

    def list_submitted_ids(self):
        return [submission["id"] for submission in self.submissions]


class _Handler(BaseHTTPRequestHandler):
    def do_POST(self):
        gateway = self.server
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        gateway.submissions.append(body)
        if self.headers["Authorization"] != AUTHORIZATION:
            self._respond(401)
        elif self.path != MESSAGES_PATH:
            self._respond(404)
        elif gateway.refusal_status:
            self._respond(gateway.refusal_status)
        elif body["id"] in gateway.states:
            self._respond(409)
        elif body["phoneNumbers"][0] in gateway.stalled_phones:
            if not gateway.drops_stalled_messages:
                gateway.states[body["id"]] = "Pending"
            gateway.stall_started.set()
            gateway.stall_released.wait()
        else:
            gateway.states[body["id"]] = "Pending"
            self._respond(202, "Pending")

    def do_GET(self):
        state = self.server.states.get(self.path.removeprefix(f"{MESSAGES_PATH}/"))
        if self.server.lookup_status:
            self._respond(self.server.lookup_status)
        else:
            self._respond(200 if state else 404, state)

    def log_message(self, *_arguments):
        pass

    def _respond(self, status, state=None):
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps({"state": state} if state else {"message": "error"}).encode())
