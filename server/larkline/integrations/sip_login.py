"""Checks SIP credentials with a REGISTER that has no Contact, and so changes no registration."""

import hashlib
import re
from uuid import uuid4

from websockets import Subprotocol, WebSocketException
from websockets.sync.client import ClientConnection, connect

from larkline.providers.errors import ChannelError
from larkline.providers.telephony import SipCredentials

TIMEOUT_SECONDS = 5
NONCE_PATTERN = re.compile(r'nonce="([^"]+)"')


def check_sip_login(credentials: SipCredentials, domain: str) -> None:
    try:
        with connect(
            credentials.websocket_url,
            subprotocols=[Subprotocol("sip")],
            open_timeout=TIMEOUT_SECONDS,
            close_timeout=0,
        ) as connection:
            response = _send_register(connection, credentials.uri, domain, [])
            if nonce := NONCE_PATTERN.search(response):
                authorization = _build_authorization(credentials, domain, nonce[1])
                response = _send_register(connection, credentials.uri, domain, [authorization])
    except (OSError, WebSocketException) as error:
        message = f"REGISTER failed with {type(error).__name__}"
        raise ChannelError("sip_unreachable", message, is_transient=True) from error
    if not response.startswith("SIP/2.0 200"):
        status_line, _, _ = response.partition("\r\n")
        message = f"REGISTER returned status_line={status_line}"
        raise ChannelError("sip_login_failed", message, is_transient=False)


def _send_register(
    connection: ClientConnection, uri: str, domain: str, extra_headers: list[str]
) -> str:
    request_id = uuid4().hex
    lines = [
        f"REGISTER sip:{domain} SIP/2.0",
        f"Via: SIP/2.0/WS larkline.invalid;branch=z9hG4bK{request_id}",
        "Max-Forwards: 70",
        f"From: <{uri}>;tag={request_id}",
        f"To: <{uri}>",
        f"Call-ID: {request_id}",
        "CSeq: 1 REGISTER",
        *extra_headers,
        "Content-Length: 0",
    ]
    connection.send("\r\n".join(lines) + "\r\n\r\n")
    return connection.recv(TIMEOUT_SECONDS, decode=True)


def _build_authorization(credentials: SipCredentials, domain: str, nonce: str) -> str:
    """Return the digest header of RFC 3261, section 22.4. The realm is domain."""
    login_hash = _hash_fields(credentials.username, domain, credentials.password)
    response = _hash_fields(login_hash, nonce, _hash_fields("REGISTER", f"sip:{domain}"))
    return (
        f'Authorization: Digest username="{credentials.username}", realm="{domain}", '
        f'nonce="{nonce}", uri="sip:{domain}", response="{response}"'
    )


def _hash_fields(*fields: str) -> str:
    return hashlib.md5(":".join(fields).encode()).hexdigest()
