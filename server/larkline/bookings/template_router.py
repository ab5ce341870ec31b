from typing import Annotated

from fastapi import APIRouter
from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError
from sqlalchemy.dialects.postgresql import insert

from larkline.bookings.message_templates import (
    DEFAULT_TEMPLATES,
    BookingMergeField,
    get_template,
)
from larkline.core.errors import InvalidInputError
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.core.merge_fields import list_unknown_merge_fields
from larkline.core.schemas import ApiModel, ShortText
from larkline.models.bookings import BookingMessageKind, BookingMessageTemplate
from larkline.runtime.dependencies import DatabaseSession
from larkline.workspaces.dependencies import CurrentWorkspace

MAX_TEXT_MESSAGE_LENGTH = 320

router = APIRouter(prefix="/booking-messages")


def _require_known_merge_fields(text: str) -> str:
    if names := list_unknown_merge_fields(text, list(BookingMergeField)):
        raise PydanticCustomError(
            "unknown_merge_field", "unknown merge fields: {names}", {"names": ", ".join(names)}
        )
    return text


class BookingMessageText(ApiModel):
    subject: Annotated[ShortText, AfterValidator(_require_known_merge_fields)]
    body: Annotated[
        str,
        StringConstraints(strip_whitespace=True, min_length=1, max_length=2000),
        AfterValidator(_require_known_merge_fields),
    ]


class BookingMessageResponse(ApiModel):
    kind: BookingMessageKind
    text: BookingMessageText
    default_text: BookingMessageText


class BookingMessageList(ApiModel):
    items: list[BookingMessageResponse]
    merge_fields: list[BookingMergeField]


@router.get("")
def list_booking_messages(
    workspace: CurrentWorkspace, session: DatabaseSession
) -> BookingMessageList:
    items = [
        BookingMessageResponse(
            kind=kind, text=get_template(session, workspace.id, kind), default_text=default_text
        )
        for kind, default_text in DEFAULT_TEMPLATES.items()
    ]
    return BookingMessageList(items=items, merge_fields=list(BookingMergeField))


@router.put("/{kind}", status_code=204)
def update_booking_message(
    kind: BookingMessageKind,
    body: BookingMessageText,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
) -> None:
    if kind == BookingMessageKind.REMINDER_TEXT:
        if len(body.body) > MAX_TEXT_MESSAGE_LENGTH:
            message = f"body exceeds {MAX_TEXT_MESSAGE_LENGTH} characters for kind={kind}"
            raise InvalidInputError("validation_failed", message, {"body": "string_too_long"})
    elif not body.subject:
        message = f"subject is required for kind={kind}"
        raise InvalidInputError("validation_failed", message, {"subject": "missing"})
    values = body.model_dump()
    session.execute(
        insert(BookingMessageTemplate)
        .values(workspace_id=workspace.id, kind=kind, **values)
        .on_conflict_do_update(index_elements=["workspace_id", "kind"], set_=values)
    )
    invalidate_topics(session, workspace.id, Topic.BOOKINGS)
