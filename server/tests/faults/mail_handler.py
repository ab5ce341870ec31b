import asyncio
from email import message_from_bytes

from tests.loopback_programs import TIMEOUT_SECONDS
from tests.smtp_server import RecordingHandler


class StallingHandler(RecordingHandler):
    """Handles the next stalled_command, "RCPT" or "DATA", without replying to it."""

    stalled_command = None

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd hook)
        await self._delay_reply("RCPT")
        return await super().handle_RCPT(server, session, envelope, address, options)

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        reply = await super().handle_DATA(server, session, envelope)
        await self._delay_reply("DATA")
        return reply

    def count_emails(self, recipient):
        return [message_from_bytes(content)["To"] for content in self.contents].count(recipient)

    async def _delay_reply(self, command):
        if command == self.stalled_command:
            self.stalled_command = None
            await asyncio.sleep(TIMEOUT_SECONDS)
