import dataclasses
import threading
from urllib.parse import quote, unquote_to_bytes

import pytest
import uvicorn
from sqlalchemy import select

from larkline.integrations.kannel import KannelSettings, KannelSmsGateway
from larkline.messaging.tasks import send_due_messages
from larkline.models.messaging import Message
from larkline.providers.errors import ChannelError
from tests.factories.messaging import (
    CONTACT_NUMBER,
    SENDING_NUMBER,
    connect_number,
    create_queued_text,
)
from tests.kannel_server import INBOUND_TOKEN, PASSWORD, run_kannel
from tests.loopback_programs import find_free_port, wait_until

pytestmark = pytest.mark.integration


@pytest.fixture(scope="module")
def api_url(app):
    server = uvicorn.Server(
        uvicorn.Config(app, host="127.0.0.1", port=find_free_port(), log_level="warning")
    )
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{server.config.port}"
    server.should_exit = True
    thread.join()


@pytest.fixture(scope="module")
def kannel(tmp_path_factory, api_url):
    with run_kannel(tmp_path_factory.mktemp("kannel"), api_url) as running_kannel:
        yield running_kannel


def create_gateway(kannel, password=PASSWORD):
    return KannelSmsGateway(
        KannelSettings(
            url=kannel.url,
            username="larkline",
            password=password,
            inbound_token=INBOUND_TOKEN,
            numbers=[SENDING_NUMBER],
        )
    )


@pytest.fixture
def kannel_runtime(replace_providers, session, workspace, kannel, api_url):
    connect_number(session, workspace)
    runtime = replace_providers(sms_gateway=create_gateway(kannel))
    return dataclasses.replace(
        runtime, settings=runtime.settings.model_copy(update={"public_url": api_url})
    )


def test_delivery_report_marks_the_text_delivered(kannel_runtime, session, workspace):
    create_queued_text(session, workspace)

    send_due_messages(kannel_runtime)

    assert wait_until(lambda: session.scalar(select(Message.status)) == "delivered")


def test_emoji_reaches_the_carrier_as_ucs2(kannel_runtime, kannel, session, workspace):
    message = create_queued_text(session, workspace, recipient="+12025550151", body="Merci🙏")

    send_due_messages(kannel_runtime)

    [segment] = wait_until(lambda: kannel.list_segments(message.address))
    assert unquote_to_bytes(segment.removeprefix("ucs-2 ")).decode("utf-16-be") == "Merci🙏"


def test_161_gsm_characters_are_two_segments(kannel_runtime, kannel, session, workspace):
    message = create_queued_text(session, workspace, recipient="+12025550152", body="a" * 161)

    send_due_messages(kannel_runtime)

    assert wait_until(lambda: len(kannel.list_segments(message.address)) == 2)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("text See you at 2", "See you at 2"),
        (f"ucs2 {quote('Merci 🙏'.encode('utf-16-be'))}", "Merci 🙏"),
    ],
)
def test_inbound_text_reaches_the_inbox(kannel_runtime, kannel, session, content, expected):
    kannel.send_from_phone(f"{CONTACT_NUMBER} {SENDING_NUMBER} {content}")

    assert wait_until(lambda: session.scalar(select(Message.body))) == expected


def test_connection_check_succeeds(kannel_runtime, client):
    assert client.post("/channels/sms/check").json()["status"] == "connected"


def test_wrong_password_is_a_failed_login(kannel):
    with pytest.raises(ChannelError) as raised:
        create_gateway(kannel, "wrong").check_login()

    assert raised.value.code == "sms_login_failed"
