import dataclasses
import threading

import pytest

from tests.support.sms_gateway import MockGateway, create_gateway_sender


@pytest.fixture
def gateway():
    with MockGateway() as gateway:
        threading.Thread(target=gateway.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield gateway
        gateway.stall_released.set()
        gateway.shutdown()


@pytest.fixture
def gateway_timeout_seconds():
    return 10


@pytest.fixture
def sms_sender(gateway, gateway_timeout_seconds):
    return create_gateway_sender(gateway.url, timeout_seconds=gateway_timeout_seconds)


@pytest.fixture
def adapters(adapters, sms_sender):
    """The production adapter against the mock gateway, in place of the recording fake."""
    return dataclasses.replace(adapters, sms_sender=sms_sender)
