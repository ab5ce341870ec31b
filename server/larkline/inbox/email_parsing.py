import hashlib
import re
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage

from larkline.core.addresses import normalize_email
from larkline.inbox.email_text import extract_reply_text
from larkline.messaging.recording import ReceivedFile
from larkline.providers.email import is_invalid_recipient_status

MAX_ATTACHMENT_COUNT = 10
MAX_NAME_LENGTH = 200
MAX_REFERENCE_COUNT = 10
MESSAGE_ID = re.compile(r"<[!-;=?-~]{1,500}>")
ORIGINAL_MESSAGE_ID = re.compile(rf"^Message-ID:\s*({MESSAGE_ID.pattern})", re.I | re.M)


@dataclass(frozen=True, kw_only=True)
class IncomingEmail:
    message_id: str
    sender_address: str
    sender_name: str
    subject: str
    body: str
    references: list[str] = field(default_factory=list)
    files: list[ReceivedFile] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class Bounce:
    # Every Message-ID in the report. One of them belongs to the email that bounced.
    message_ids: list[str]
    is_invalid_address: bool


def parse_email(content: bytes) -> IncomingEmail | Bounce | None:
    """Return None for mail that no person wrote to the workspace, such as an auto-reply."""
    email = message_from_bytes(content, policy=policy.default)
    if email.get_content_type() == "multipart/report":
        return _parse_report(email, content)
    senders = email["From"].addresses if email["From"] else []
    sender_address = normalize_email(_clean_text(senders[0].addr_spec)) if senders else None
    if sender_address is None or _is_automated(email):
        return None
    message_ids = MESSAGE_ID.findall(email.get("Message-ID", ""))
    return IncomingEmail(
        message_id=message_ids[0]
        if message_ids
        else f"<{hashlib.sha256(content).hexdigest()}@invalid>",
        sender_address=sender_address,
        sender_name=_clean_text(senders[0].display_name)[:MAX_NAME_LENGTH],
        subject=_clean_text(email.get("Subject", ""))[:MAX_NAME_LENGTH],
        body=_clean_text(extract_reply_text(email)),
        references=MESSAGE_ID.findall(email.get("References", ""))[-MAX_REFERENCE_COUNT:],
        files=_list_files(email)[:MAX_ATTACHMENT_COUNT],
    )


def _is_automated(email: EmailMessage) -> bool:
    return (
        email.get("Auto-Submitted", "no").strip().lower() != "no"
        or email.get("Precedence", "").strip().lower() in {"bulk", "junk", "list"}
        or "List-Id" in email
        or "List-Unsubscribe" in email
    )


def _parse_report(email: EmailMessage, content: bytes) -> Bounce | None:
    failures = [part for part in email.walk() if part.get("Action", "").strip().lower() == "failed"]
    if not failures:
        return None
    return Bounce(
        message_ids=ORIGINAL_MESSAGE_ID.findall(content.decode("ascii", "replace")),
        is_invalid_address=is_invalid_recipient_status(failures[0].get("Status", "").strip()),
    )


def _list_files(email: EmailMessage) -> list[ReceivedFile]:
    files = []
    for part in email.walk():
        name = part.get_filename("image" if part.get_content_maintype() == "image" else "")
        content = part.get_payload(decode=True)
        if name and isinstance(content, bytes):
            files.append(ReceivedFile(_clean_text(name)[:MAX_NAME_LENGTH], content))
    return files


def _clean_text(text: str) -> str:
    """Decode raw 8-bit header bytes as UTF-8, and drop NUL, which PostgreSQL cannot store."""
    return text.encode(errors="surrogateescape").decode(errors="replace").replace("\0", "")
