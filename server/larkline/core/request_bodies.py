import re
from collections.abc import Iterator

from fastapi import Request
from fastapi.requests import HTTPConnection

from larkline.core.errors import ContentTooLargeError, InvalidInputError

# Validation keeps an error for each invalid value, at about 1,000 times the value's size.
MAX_JSON_NODE_COUNT = 50_000
JSON_MEDIA_TYPE = re.compile(r"application/([^/]*\+)?json")


async def check_json_body(connection: HTTPConnection) -> None:
    """Refuse a JSON body that has too many keys and values, or a NUL, before it is validated.

    Neither PostgreSQL nor a mail protocol accepts a NUL. A webhook is exempt, so that it can still
    keep the message: its body is validated only after its signature.
    """
    if not isinstance(connection, Request) or connection.scope["path"].startswith("/webhooks/"):
        return
    if not await _has_json_body(connection):
        return
    for node_count, node in enumerate(_iterate_nodes(await connection.json()), start=1):
        if node_count > MAX_JSON_NODE_COUNT:
            message = f"body has more than {MAX_JSON_NODE_COUNT} keys and values"
            raise ContentTooLargeError("request_entity_too_large", message)
        if isinstance(node, str) and "\0" in node:
            raise InvalidInputError("validation_failed", "body contains a NUL character")


async def _has_json_body(request: Request) -> bool:
    body_field = request.scope["route"].body_field
    if body_field is None or body_field.field_info.media_type != "application/json":
        return False
    media_type = request.headers.get("Content-Type", "").partition(";")[0].strip().lower()
    return JSON_MEDIA_TYPE.fullmatch(media_type) is not None and await request.body() != b""


def _iterate_nodes(root: object) -> Iterator[object]:
    pending = [root]
    while pending:
        yield (node := pending.pop())
        if isinstance(node, dict):
            pending += [*node.keys(), *node.values()]
        elif isinstance(node, list):
            pending += node
