import asyncio
import math
import ssl
from collections import deque
from collections.abc import Awaitable, Callable, Sequence
from functools import partial
from uuid import uuid4

import aiosmtplib
from pydantic import PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from larkline.integrations.address_guard import AddressGuard
from larkline.integrations.mail_hosts import TIMEOUT_SECONDS
from larkline.integrations.mime import serialize_email
from larkline.integrations.smtp_connection import close_connection, open_connection, submit_email
from larkline.providers.email import MailAccount, MailSecurity, MailServer, OutgoingEmail
from larkline.providers.errors import ChannelError, DeliveryError
from larkline.providers.receipts import DeliveryResult, Receipt

MIN_EMAILS_PER_CONNECTION = 10
# Mailbox providers refuse more simultaneous connections from one account.
MAX_WORKSPACE_CONNECTION_COUNT = 3


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: MailSecurity = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender_address: str
    max_connection_count: PositiveInt = 16
    timeout_seconds: PositiveInt = TIMEOUT_SECONDS


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings, address_guard: AddressGuard) -> None:
        self._settings = settings
        self._address_guard = address_guard
        self._tls_context = ssl.create_default_context()

    def send_email(self, email: OutgoingEmail) -> None:
        [result] = self.send_emails([email], None)
        if isinstance(result, DeliveryError):
            raise result

    def send_emails(
        self, emails: Sequence[OutgoingEmail], account: MailAccount | None
    ) -> list[DeliveryResult]:
        if account is None:
            batch = SmtpBatch(
                emails, self._settings.sender_address, self._connect_to_operator_server
            )
            return asyncio.run(batch.send_all(self._settings.max_connection_count))
        connect = partial(self._connect_to_workspace_server, account.smtp)
        batch = SmtpBatch(emails, account.address, connect)
        return asyncio.run(batch.send_all(MAX_WORKSPACE_CONNECTION_COUNT))

    def check_login(self, server: MailServer) -> None:
        async def connect_and_close() -> None:
            await close_connection(await self._connect_to_workspace_server(server))

        asyncio.run(connect_and_close())

    async def _connect_to_workspace_server(self, server: MailServer) -> aiosmtplib.SMTP:
        resolve_host = self._address_guard.resolve_allowed_address
        return await open_connection(
            server, resolve_host, self._tls_context, self._settings.timeout_seconds
        )

    async def _connect_to_operator_server(self) -> aiosmtplib.SMTP:
        settings = self._settings
        server = MailServer(
            host=settings.host,
            port=settings.port,
            security=settings.security,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
        )
        return await open_connection(
            server, lambda host: host, self._tls_context, settings.timeout_seconds
        )


class SmtpBatch:
    """Emails that several connections take from one queue."""

    def __init__(
        self,
        emails: Sequence[OutgoingEmail],
        sender_address: str,
        connect: Callable[[], Awaitable[aiosmtplib.SMTP]],
    ) -> None:
        self._pending = deque(enumerate(emails))
        self._sender_address = sender_address
        self._connect = connect
        self._result_by_index: dict[int, DeliveryResult] = {}

    async def send_all(self, max_connection_count: int) -> list[DeliveryResult]:
        email_count = len(self._pending)
        connection_count = min(
            max_connection_count, math.ceil(email_count / MIN_EMAILS_PER_CONNECTION)
        )
        await asyncio.gather(*(self._run_connection() for _ in range(connection_count)))
        return [self._result_by_index[index] for index in range(email_count)]

    async def _run_connection(self) -> None:
        while self._pending:
            try:
                client = await self._connect()
            except ChannelError as error:
                # Another connection replaces the result of each email that it still sends.
                self._result_by_index.update({index: error for index, _ in self._pending})
                return
            await self._send_until_error(client)
            await close_connection(client)

    async def _send_until_error(self, client: aiosmtplib.SMTP) -> None:
        sender = self._sender_address
        while self._pending:
            index, email = self._pending.popleft()
            message_id = f"<{uuid4()}@{sender.rpartition('@')[2]}>"
            try:
                await submit_email(
                    client, sender, email.recipient, serialize_email(email, sender, message_id)
                )
            except DeliveryError as error:
                self._result_by_index[index] = error
                return
            self._result_by_index[index] = Receipt(provider_id=message_id)
