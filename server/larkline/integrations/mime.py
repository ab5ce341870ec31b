"""Serializes an OutgoingEmail.

The parts are joined here because email.generator writes line by line, which took 40% of the
time of a campaign. Every part is base64, so no content can contain a boundary.
"""

import base64
from email.header import Header
from email.utils import formataddr, formatdate
from uuid import uuid4

from larkline.providers.email import OutgoingEmail


def serialize_email(email: OutgoingEmail, sender_address: str, message_id: str) -> bytes:
    headers = {
        "From": formataddr((_join_lines(email.sender_name), sender_address)),
        "To": email.recipient,
        "Subject": Header(_join_lines(email.subject), header_name="Subject").encode(),
        "Date": formatdate(),
        "Message-ID": message_id,
        "MIME-Version": "1.0",
    }
    for name, value in email.headers.items():
        # One Message-ID or URL per line. Mail clients do not accept them as RFC 2047 words.
        headers[name] = _join_lines(value).replace("> <", ">\n <")
    header_lines = "".join(f"{name}: {value}\n" for name, value in headers.items())
    return (header_lines + _format_body(email)).replace("\n", "\r\n").encode()


def _format_body(email: OutgoingEmail) -> str:
    body = _format_text_part("text/plain", email.text_body)
    if email.html_body is not None:
        body = _format_multipart(
            "alternative", body, _format_text_part("text/html", email.html_body)
        )
    if invitation := email.calendar_invitation:
        part = _format_text_part(
            f"text/calendar; method={invitation['method']}", invitation["content"]
        )
        disposition = "Content-Disposition: attachment; filename=invite.ics\n"
        body = _format_multipart("mixed", body, disposition + part)
    return body


def _format_text_part(content_type: str, text: str) -> str:
    return (
        f"Content-Type: {content_type}; charset=utf-8\n"
        "Content-Transfer-Encoding: base64\n\n"
        f"{base64.encodebytes(text.encode()).decode()}"
    )


def _format_multipart(subtype: str, *parts: str) -> str:
    boundary = uuid4().hex
    content = "".join(f"--{boundary}\n{part}\n" for part in parts)
    return f"Content-Type: multipart/{subtype}; boundary={boundary}\n\n{content}--{boundary}--\n"


def _join_lines(text: str) -> str:
    return " ".join(text.splitlines())
