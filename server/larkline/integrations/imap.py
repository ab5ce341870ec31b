import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from imapclient import IMAPClient
from imapclient.exceptions import IMAPClientError, LoginError

from larkline.integrations.address_guard import AddressGuard, ForbiddenAddressError
from larkline.integrations.mail_hosts import TIMEOUT_SECONDS, convert_connection_error
from larkline.providers.email import MailServer
from larkline.providers.errors import ChannelError
from larkline.providers.mailbox import MailboxPosition

BATCH_SIZE = 20
# A larger email is truncated, which keeps its headers and usually its text.
MAX_EMAIL_BYTE_COUNT = 15 * 1024**2


class FixedHostnameContext(ssl.SSLContext):
    """Verifies certificates for `hostname`, although imaplib connects to an IP address."""

    hostname: str

    def wrap_socket(self, *args: Any, **kwargs: Any) -> ssl.SSLSocket:  # noqa: ANN401 (forwarded)
        kwargs["server_hostname"] = self.hostname
        return super().wrap_socket(*args, **kwargs)


class ImapMailboxReader:
    def __init__(self, address_guard: AddressGuard) -> None:
        self._address_guard = address_guard

    def fetch_end_position(self, server: MailServer) -> MailboxPosition:
        with self._open_connection(server) as client:
            return _select_inbox(client)

    def fetch_emails(
        self, server: MailServer, position: MailboxPosition
    ) -> tuple[list[bytes], MailboxPosition]:
        with self._open_connection(server) as client:
            end_position = _select_inbox(client)
            if end_position.uid_validity != position.uid_validity:
                # The server renumbered the mailbox. Reading from the start would import old mail.
                return [], end_position
            # "n:*" matches the last old email when nothing is new.
            matched_uids = client.search(["UID", f"{position.last_uid + 1}:*"])
            uids = sorted(uid for uid in matched_uids if uid > position.last_uid)[:BATCH_SIZE]
            if not uids:
                return [], position
            responses = client.fetch(uids, [f"BODY.PEEK[]<0.{MAX_EMAIL_BYTE_COUNT}>"])
        contents = [responses[uid][b"BODY[]<0>"] for uid in uids if uid in responses]
        return contents, MailboxPosition(uid_validity=position.uid_validity, last_uid=uids[-1])

    @contextmanager
    def _open_connection(self, server: MailServer) -> Iterator[IMAPClient]:
        tls_context = FixedHostnameContext(ssl.PROTOCOL_TLS_CLIENT)
        tls_context.hostname = server.host
        tls_context.load_default_certs()
        try:
            with IMAPClient(
                self._address_guard.resolve_allowed_address(server.host),
                server.port,
                ssl=server.security == "tls",
                ssl_context=tls_context,
                timeout=TIMEOUT_SECONDS,
            ) as client:
                if server.security == "starttls":
                    client.starttls(tls_context)
                client.login(server.username or "", server.password or "")
                yield client
        # The LOGIN command cannot carry a password with non-ASCII characters.
        except (LoginError, UnicodeEncodeError) as error:
            raise ChannelError("imap_login_failed", "LOGIN failed", is_transient=False) from error
        except (IMAPClientError, OSError, ForbiddenAddressError) as error:
            raise convert_connection_error(error, "imap") from error


def _select_inbox(client: IMAPClient) -> MailboxPosition:
    status = client.select_folder("INBOX", readonly=True)
    return MailboxPosition(uid_validity=status[b"UIDVALIDITY"], last_uid=status[b"UIDNEXT"] - 1)
