import asyncio
import math
import ssl
from contextlib import closing
from functools import partial

import aiosmtplib
from pydantic import PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from larkline.integrations.address_guard import AddressGuard
from larkline.integrations.mail_hosts import TIMEOUT_SECONDS
from larkline.integrations.smtp_connection import close_connection, open_connection
from larkline.integrations.smtp_pool import SmtpPool
from larkline.providers.email import MailAccount, MailSecurity, MailServer, OutgoingEmail
from larkline.providers.errors import DeliveryError

MIN_EMAILS_PER_CONNECTION = 10
# Mailbox providers refuse more simultaneous connections from one account.
MAX_WORKSPACE_CONNECTION_COUNT = 3


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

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
        with self.open_pool(None, email_count=1) as pool:
            [result] = pool.send_emails([email])
        if isinstance(result, DeliveryError):
            raise result

    def open_pool(self, account: MailAccount | None, email_count: int) -> closing[SmtpPool]:
        useful_count = math.ceil(email_count / MIN_EMAILS_PER_CONNECTION)
        if account is None:
            return closing(
                SmtpPool(
                    self._connect_to_operator_server,
                    self._settings.sender_address,
                    min(useful_count, self._settings.max_connection_count),
                )
            )
        return closing(
            SmtpPool(
                partial(self._connect_to_workspace_server, account.smtp),
                account.address,
                min(useful_count, MAX_WORKSPACE_CONNECTION_COUNT),
            )
        )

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
