"""Kamailio on loopback with the documented configuration, and a UDP socket as its PBX."""

import shutil
import signal
import socket
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

from tests.factories.calls import SIP_DOMAIN, SIP_SECRET
from tests.factories.messaging import CONTACT_NUMBER
from tests.loopback_programs import (
    TIMEOUT_SECONDS,
    find_free_port,
    is_port_open,
    run_program,
    wait_until,
)

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
MAX_DATAGRAM_BYTE_COUNT = 65535
RESPONSE_HEADERS = ("Via:", "From:", "To:", "Call-ID:", "CSeq:")
LOCAL_CONFIG = """
#!define SIP_DOMAIN "{domain}"
#!define SIP_SECRET "{secret}"
#!define PBX_IP "127.0.0.1"
#!define PBX_PORT "{pbx_port}"
listen=tcp:127.0.0.1:{port}
listen=udp:127.0.0.1:{port}
children=1
"""


@dataclass(frozen=True)
class Kamailio:
    port: int
    pbx: socket.socket

    @property
    def websocket_url(self):
        return f"ws://127.0.0.1:{self.port}"

    def call_from_pbx(self, number):
        """Send an INVITE for number, and return the status code of its final response."""
        pbx_address = f"127.0.0.1:{self.pbx.getsockname()[1]}"
        call_id = uuid4().hex
        lines = [
            f"INVITE sip:{number}@{SIP_DOMAIN} SIP/2.0",
            f"Via: SIP/2.0/UDP {pbx_address};branch=z9hG4bK{call_id}",
            f"From: <sip:{CONTACT_NUMBER}@{SIP_DOMAIN}>;tag=pbx",
            f"To: <sip:{number}@{SIP_DOMAIN}>",
            f"Contact: <sip:{pbx_address}>",
            f"Call-ID: {call_id}",
            "CSeq: 1 INVITE",
        ]
        self._send_from_pbx(lines)
        while True:
            response = self.pbx.recv(MAX_DATAGRAM_BYTE_COUNT).decode()
            if call_id in response and (status_code := int(response.split()[1])) >= 200:
                return status_code

    def reject_pbx_call(self, status):
        """Answer the next request to the PBX with status, and return that request."""
        request = self.pbx.recv(MAX_DATAGRAM_BYTE_COUNT).decode()
        headers = [line for line in request.splitlines() if line.startswith(RESPONSE_HEADERS)]
        self._send_from_pbx([f"SIP/2.0 {status}", *headers])
        return request

    def _send_from_pbx(self, lines):
        message = "\r\n".join([*lines, "Content-Length: 0", "", ""])
        self.pbx.sendto(message.encode(), ("127.0.0.1", self.port))


@contextmanager
def run_kamailio(directory):
    port = find_free_port()
    config_path = shutil.copy(REPOSITORY_DIRECTORY / "docs/integrations/kamailio.cfg", directory)
    with socket.socket(type=socket.SOCK_DGRAM) as pbx:
        pbx.bind(("127.0.0.1", 0))
        pbx.settimeout(TIMEOUT_SECONDS)
        (directory / "kamailio-local.cfg").write_text(
            LOCAL_CONFIG.format(
                domain=SIP_DOMAIN, secret=SIP_SECRET, port=port, pbx_port=pbx.getsockname()[1]
            )
        )
        command = ["/usr/sbin/kamailio", "-DD", "-E", "-f", config_path, "-Y", directory]
        with run_program(command, signal.SIGTERM):
            wait_until(lambda: is_port_open(port))
            yield Kamailio(port, pbx)
