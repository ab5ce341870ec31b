"""Kannel on loopback, with its fakesmsc program as the carrier."""

import re
import signal
import subprocess
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

from tests.loopback_programs import find_free_port, is_port_open, run_program, wait_until

PASSWORD = "sendsms-password"
INBOUND_TOKEN = "integration-test-inbound-token"
CONFIG = """
group = core
admin-interface = 127.0.0.1
admin-port = {admin_port}
admin-password = admin
smsbox-interface = 127.0.0.1
smsbox-port = {smsbox_port}

group = smsc
smsc = fake
smsc-id = carrier
our-host = 127.0.0.1
port = {carrier_port}

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = {sendsms_port}

group = sendsms-user
username = larkline
password = {password}
concatenation = true
max-messages = 50

group = sms-service
keyword = default
catch-all = true
max-messages = 0
get-url = "{inbound_url}&id=%I&sender=%p&recipient=%P&body=%e&coding=%c&time=%T"
"""


@dataclass(frozen=True)
class Kannel:
    url: str
    carrier: subprocess.Popen
    carrier_log_path: Path

    def send_from_phone(self, line):
        """line is in the format of fakesmsc: sender, recipient, type and content."""
        self.carrier.stdin.write(f"{line}\n".encode())
        self.carrier.stdin.flush()

    def list_segments(self, recipient):
        """Return the type and content of each segment that the carrier got for recipient."""
        return re.findall(rf"{re.escape(recipient)} (.*)>", self.carrier_log_path.read_text())


@contextmanager
def run_kannel(directory, api_url):
    ports = {f"{name}_port": find_free_port() for name in ["admin", "smsbox", "carrier", "sendsms"]}
    inbound_url = f"{api_url}/webhooks/sms/inbound?token={INBOUND_TOKEN}"
    config_path = directory / "kannel.conf"
    config_path.write_text(CONFIG.format(password=PASSWORD, inbound_url=inbound_url, **ports))
    log_path = directory / "carrier.log"
    with ExitStack() as stack:
        for program, port_name in [("bearerbox", "smsbox_port"), ("smsbox", "sendsms_port")]:
            stack.enter_context(
                run_program([f"/usr/sbin/{program}", "-v", "2", config_path], signal.SIGKILL)
            )
            wait_until(lambda port=ports[port_name]: is_port_open(port))
        command = [
            "/usr/lib/kannel/test/fakesmsc",
            "-H",
            "127.0.0.1",
            "-r",
            str(ports["carrier_port"]),
        ]
        log_file = stack.enter_context(log_path.open("wb"))
        carrier = stack.enter_context(
            run_program(command, signal.SIGKILL, stdin=subprocess.PIPE, stderr=log_file)
        )
        yield Kannel(f"http://127.0.0.1:{ports['sendsms_port']}", carrier, log_path)
