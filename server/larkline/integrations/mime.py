"""Serializes an OutgoingEmail. The email.mime classes take a third of the time of EmailMessage."""

from email.header import Header
from email.message import Message
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.policy import compat32
from email.utils import formataddr, formatdate
from uuid import uuid4

from larkline.providers.email import OutgoingEmail

# At the default of 78, long List-Unsubscribe and In-Reply-To values are folded.
WIRE_POLICY = compat32.clone(linesep="\r\n", max_line_length=998)


def serialize_email(email: OutgoingEmail, sender_address: str, message_id: str) -> bytes:
    message = _build_body(email)
    message["From"] = formataddr((_join_lines(email.sender_name), sender_address))
    # An address cannot be an RFC 2047 word. Surrogates are written as raw UTF-8, for SMTPUTF8.
    message["To"] = email.recipient.encode().decode("ascii", "surrogateescape")
    message["Subject"] = Header(_join_lines(email.subject), header_name="Subject").encode()
    message["Date"] = formatdate()
    message["Message-ID"] = message_id
    for name, value in email.headers.items():
        message[name] = _join_lines(value)
    return message.as_bytes(policy=WIRE_POLICY)


def _build_body(email: OutgoingEmail) -> Message:
    body: Message = MIMEText(email.text_body, "plain", "utf-8")
    if email.html_body is not None:
        html = MIMEText(email.html_body, "html", "utf-8")
        body = MIMEMultipart("alternative", uuid4().hex, [body, html])
    if email.calendar_invitation is not None:
        invitation = MIMEText(email.calendar_invitation["content"], "calendar", "utf-8")
        invitation.set_param("method", email.calendar_invitation["method"])
        invitation.add_header("Content-Disposition", "attachment", filename="invite.ics")
        body = MIMEMultipart("mixed", uuid4().hex, [body, invitation])
    return body


def _join_lines(text: str) -> str:
    return " ".join(text.splitlines())
