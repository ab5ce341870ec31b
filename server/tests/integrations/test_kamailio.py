import json
import subprocess
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from larkline.calls.schemas import CallCredentials
from larkline.providers.errors import ChannelError
from tests.factories.calls import BUSINESS_NUMBER, create_kamailio_gateway
from tests.factories.messaging import CONTACT_NUMBER
from tests.kamailio_server import REPOSITORY_DIRECTORY, run_kamailio
from tests.loopback_programs import TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.integration

AGENT_COMMAND = ["node", "--experimental-websocket", "--import", "tsx", "e2e/sip/runCall.ts"]


@pytest.fixture
def kamailio(tmp_path):
    with run_kamailio(tmp_path) as running_kamailio:
        yield running_kamailio


@pytest.fixture
def gateway(kamailio):
    return create_kamailio_gateway(websocket_url=kamailio.websocket_url)


def create_credentials(gateway, number, age=timedelta()):
    credentials = gateway.create_credentials(number, datetime.now(UTC) - age)
    return CallCredentials.model_validate(credentials).model_dump(by_alias=True)


def run_call(caller, callee=None):
    """Run the app's SIP client with each set of credentials, and return each call's state."""
    scenario = {"caller": caller, "callee": callee, "phone": CONTACT_NUMBER}
    output = subprocess.check_output(
        [*AGENT_COMMAND, json.dumps(scenario)], cwd=REPOSITORY_DIRECTORY, timeout=TIMEOUT_SECONDS
    )
    return json.loads(output)


def test_two_registered_agents_complete_a_call(gateway):
    caller, callee = run_call(
        create_credentials(gateway, BUSINESS_NUMBER), create_credentials(gateway, CONTACT_NUMBER)
    )

    assert (caller["endReason"], callee["endReason"]) == ("completed", "completed")
    assert (callee["phone"], callee["callId"]) == (BUSINESS_NUMBER, caller["callId"])


def test_call_to_the_phone_network_reports_the_busy_response_of_the_pbx(kamailio, gateway):
    with ThreadPoolExecutor() as executor:
        invite = executor.submit(kamailio.reject_pbx_call, "486 Busy Here")
        [caller] = run_call(create_credentials(gateway, BUSINESS_NUMBER))

    assert caller["endReason"] == "busy"
    assert f"Call-ID: {caller['callId']}\r\n" in invite.result()


def test_call_from_the_pbx_reaches_a_registered_agent(kamailio, gateway):
    with ThreadPoolExecutor() as executor:
        executor.submit(wait_until, lambda: kamailio.call_from_pbx(BUSINESS_NUMBER) == 200)
        [callee] = run_call(None, create_credentials(gateway, BUSINESS_NUMBER))

    assert (callee["phone"], callee["status"]) == (CONTACT_NUMBER, "active")


def test_call_from_the_pbx_gets_480_without_a_registered_agent(kamailio):
    assert kamailio.call_from_pbx(BUSINESS_NUMBER) == 480


def test_expired_credentials_fail_the_call(gateway):
    [caller] = run_call(create_credentials(gateway, BUSINESS_NUMBER, age=timedelta(minutes=3)))

    assert caller["endReason"] == "failed"


def test_credentials_cannot_call_from_another_number(gateway):
    other_uri = create_credentials(gateway, "+12025550101")["uri"]

    [caller] = run_call(create_credentials(gateway, BUSINESS_NUMBER) | {"uri": other_uri})

    assert caller["endReason"] == "failed"


def test_connecting_a_number_logs_in_to_the_proxy(client, clock, gateway, replace_providers):
    clock.time = datetime.now(UTC)
    replace_providers(telephony_gateway=gateway)

    response = client.put("/channels/call", json={"number": BUSINESS_NUMBER})

    assert response.json()["status"] == "connected"


def test_login_check_reports_a_wrong_secret(kamailio):
    gateway = create_kamailio_gateway(websocket_url=kamailio.websocket_url, secret="x" * 24)

    with pytest.raises(ChannelError, match="401"):
        gateway.check_login(BUSINESS_NUMBER, datetime.now(UTC))
