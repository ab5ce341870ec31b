import asyncio
from contextlib import contextmanager

from tests.loopback_programs import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS


class StallingHandler:
    """An aiosmtpd handler that records recipients, and can delay or omit its replies."""

    def __init__(self):
        self._recipients = []
        self._withheld_index_by_domain = {}
        self.stall_command(None)

    def list_recipients(self, domain):
        return sorted(address for address in self._recipients if _get_domain(address) == domain)

    def stall_command(self, command):
        """Leave command, "RCPT" or "DATA", unanswered once for each recipient domain."""
        self._stalled_domains = set()
        self._stalled_command = command

    @contextmanager
    def withhold_reply(self, domain, email_index):
        """Record the email to domain at email_index at once, and reply only after the block."""
        self._withheld_index_by_domain[domain] = email_index
        try:
            yield
        finally:
            del self._withheld_index_by_domain[domain]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd hook)
        await self._stall_once("RCPT", _get_domain(address))
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        [address] = envelope.rcpt_tos
        domain = _get_domain(address)
        email_index = len(self.list_recipients(domain))
        self._recipients.append(address)
        while email_index == self._withheld_index_by_domain.get(domain):
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        await self._stall_once("DATA", domain)
        return "250 OK"

    async def _stall_once(self, command, domain):
        if command == self._stalled_command and domain not in self._stalled_domains:
            self._stalled_domains.add(domain)
            await asyncio.sleep(TIMEOUT_SECONDS)


def _get_domain(address):
    return address.rpartition("@")[2]
