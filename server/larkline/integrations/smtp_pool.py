import asyncio
from collections import deque
from collections.abc import Awaitable, Callable, Sequence
from uuid import uuid4

import aiosmtplib

from larkline.integrations.mime import serialize_email
from larkline.integrations.smtp_connection import close_connection, submit_email
from larkline.providers.email import OutgoingEmail
from larkline.providers.errors import ChannelError, DeliveryError
from larkline.providers.receipts import DeliveryResult, Receipt


class SmtpPool:
    """Connections that take emails from one queue. Each is opened when it is first needed."""

    def __init__(
        self,
        open_client: Callable[[], Awaitable[aiosmtplib.SMTP]],
        sender_address: str,
        connection_count: int,
    ) -> None:
        self.connection_count = connection_count
        self._open_client = open_client
        self._sender_address = sender_address
        self._runner = asyncio.Runner()
        self._idle_clients: list[aiosmtplib.SMTP] = []
        self._connection_errors: list[ChannelError] = []

    def send_emails(self, emails: Sequence[OutgoingEmail]) -> list[DeliveryResult]:
        return self._runner.run(self._send_concurrently(emails))

    def close(self) -> None:
        with self._runner:
            self._runner.run(self._close_idle_clients())

    async def _send_concurrently(self, emails: Sequence[OutgoingEmail]) -> list[DeliveryResult]:
        queue = deque(enumerate(emails))
        results: dict[int, DeliveryResult] = {}
        # A refused connection is not tried again, because repeated logins can lock the account.
        usable_count = self.connection_count - len(self._connection_errors)
        await asyncio.gather(*(self._drain_queue(queue, results) for _ in range(usable_count)))
        # An email has no result only if every connection was refused.
        return [results.get(index) or self._connection_errors[-1] for index in range(len(emails))]

    async def _drain_queue(
        self, queue: deque[tuple[int, OutgoingEmail]], results: dict[int, DeliveryResult]
    ) -> None:
        while queue:
            if self._idle_clients:
                index, email = queue.popleft()
                results[index] = await self._send_email(self._idle_clients.pop(), email)
                continue
            try:
                self._idle_clients.append(await self._open_client())
            except ChannelError as error:
                self._connection_errors.append(error)
                return

    async def _send_email(self, client: aiosmtplib.SMTP, email: OutgoingEmail) -> DeliveryResult:
        sender = self._sender_address
        message_id = f"<{uuid4()}@{sender.rpartition('@')[2]}>"
        try:
            await submit_email(
                client, sender, email.recipient, serialize_email(email, sender, message_id)
            )
        except DeliveryError as error:
            await close_connection(client)
            return error
        self._idle_clients.append(client)
        return Receipt(provider_id=message_id)

    async def _close_idle_clients(self) -> None:
        await asyncio.gather(*map(close_connection, self._idle_clients))
