from fastapi import Request
from fastapi.requests import HTTPConnection

from larkline.core.errors import InvalidInputError


async def refuse_nul_characters(connection: HTTPConnection) -> None:
    """Refuse a JSON body with a NUL, which neither PostgreSQL nor a mail protocol accepts.

    A webhook that reads its raw body is exempt, so that it can still keep the message.
    """
    if not isinstance(connection, Request) or connection.scope["route"].body_field is None:
        return
    if not connection.headers.get("Content-Type", "").startswith("application/json"):
        return
    body_without_escaped_backslashes = (await connection.body()).replace(rb"\\", b"")
    if rb"\u0000" in body_without_escaped_backslashes:
        raise InvalidInputError("validation_failed", "body contains a NUL character")
