import asyncio
from email.headerregistry import Address
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid
from typing import Literal

import aiosmtplib
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from larkline.providers.email import OutgoingEmail
from larkline.providers.errors import DeliveryError

TIMEOUT_SECONDS = 20
# At the default of 78, long List-Unsubscribe and In-Reply-To values become RFC 2047 words.
WIRE_POLICY = SMTP.clone(max_line_length=998)


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender_address: str


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_email(self, email: OutgoingEmail) -> str:
        message = build_mime_message(email, self._settings.sender_address)
        try:
            asyncio.run(self._send_bytes(message.as_bytes(policy=WIRE_POLICY), email.recipient))
        except (aiosmtplib.SMTPException, OSError) as error:
            raise convert_smtp_error(error) from error
        return str(message["Message-ID"])

    async def _send_bytes(self, content: bytes, recipient: str) -> None:
        settings = self._settings
        await aiosmtplib.send(
            content,
            sender=settings.sender_address,
            recipients=[recipient],
            mail_options=[] if recipient.isascii() else ["SMTPUTF8"],
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
            timeout=TIMEOUT_SECONDS,
        )


def build_mime_message(email: OutgoingEmail, sender_address: str) -> EmailMessage:
    message = EmailMessage(policy=SMTP.clone(cte_type="7bit"))
    message["From"] = Address(_join_lines(email.sender_name), addr_spec=sender_address)
    message["To"] = email.recipient
    message["Subject"] = _join_lines(email.subject)
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    for name, value in email.headers.items():
        message[name] = _join_lines(value)
    message.set_content(email.text_body)
    if email.html_body is not None:
        message.add_alternative(email.html_body, subtype="html")
    if email.calendar_invitation is not None:
        message.add_attachment(
            email.calendar_invitation["content"],
            subtype="calendar",
            filename="invite.ics",
            params={"method": email.calendar_invitation["method"]},
        )
    return message


def convert_smtp_error(error: Exception) -> DeliveryError:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        error = error.recipients[0]
    if not isinstance(error, aiosmtplib.SMTPResponseException):
        return DeliveryError("provider_unreachable", type(error).__name__, is_transient=True)
    is_refused_recipient = isinstance(error, aiosmtplib.SMTPRecipientRefused)
    is_invalid_address = is_refused_recipient and error.message.startswith("5.1.")
    code = "invalid_address" if is_invalid_address else "provider_refused"
    return DeliveryError(code, f"SMTP reply code={error.code}", is_transient=error.code < 500)


def _join_lines(text: str) -> str:
    return " ".join(text.splitlines())
