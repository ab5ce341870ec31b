from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.loopback_programs import TIMEOUT_SECONDS, find_free_port

REPLY_BY_RECIPIENT = {
    "unknown@example.com": "550 5.1.1 No such user",
    "greylisted@example.com": "451 4.7.1 Try again later",
}


class RecordingHandler:
    def __init__(self):
        self.contents = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd hook)
        envelope.rcpt_tos.append(address)
        return REPLY_BY_RECIPIENT.get(address, "250 OK")

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        self.contents.append(envelope.content)
        return "250 OK"


@contextmanager
def run_smtp_server(handler=None, **options):
    controller = Controller(
        handler or RecordingHandler(),
        hostname="127.0.0.1",
        port=find_free_port(),
        ready_timeout=TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
