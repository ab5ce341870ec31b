from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from larkline.core.csv_files import CSV_RESPONSES, build_csv_response
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.core.pagination import Page, fetch_page
from larkline.forms.entries import generate_entry_rows, select_live_entries
from larkline.forms.fields import parse_fields
from larkline.forms.records import get_live_form
from larkline.forms.schemas import FormCreate, FormEntryResponse, FormResponse, FormUpdate
from larkline.forms.serialization import serialize_entry, serialize_forms
from larkline.models.availability import BookingType
from larkline.models.custom_fields import CustomField
from larkline.models.forms import Form, FormEntry
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(tags=[Topic.FORMS])


@router.get("/forms")
def list_forms(
    workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[FormResponse]:
    statement = select(Form).where(Form.workspace_id == workspace.id, Form.deleted_at.is_(None))
    forms, next_cursor = fetch_page(
        session, statement, [Form.created_at, Form.id], cursor, descending=True
    )
    return Page(items=serialize_forms(session, forms), next_cursor=next_cursor)


@router.post("/forms", status_code=201)
def create_form(
    body: FormCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> FormResponse:
    form = find_repeated_create(session, Form, workspace.id, body.id)
    if form is None:
        form = Form(id=body.id, workspace_id=workspace.id, fields=[], created_at=now)
        _apply_update(session, form, body)
        session.add(form)
    return serialize_forms(session, [form])[0]


@router.get("/forms/{form_id}")
def get_form(form_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession) -> FormResponse:
    return serialize_forms(session, [get_live_form(session, workspace.id, form_id)])[0]


@router.put("/forms/{form_id}")
def update_form(
    form_id: UUID, body: FormUpdate, workspace: CurrentWorkspace, session: DatabaseSession
) -> FormResponse:
    form = get_live_form(session, workspace.id, form_id)
    _apply_update(session, form, body)
    return serialize_forms(session, [form])[0]


@router.delete("/forms/{form_id}", status_code=204)
def delete_form(
    form_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> None:
    """Remove the form from lists and booking types. Contacts and appointments keep its entries."""
    get_live_form(session, workspace.id, form_id).deleted_at = now
    session.execute(update(BookingType).where(BookingType.form_id == form_id).values(form_id=None))
    invalidate_topics(session, workspace.id, Topic.BOOKINGS)


@router.get("/forms/{form_id}/entries", tags=[Topic.CONTACTS])
def list_form_entries(
    form_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[FormEntryResponse]:
    statement = select_live_entries(get_live_form(session, workspace.id, form_id))
    entries, next_cursor = fetch_page(
        session, statement, [FormEntry.created_at, FormEntry.id], cursor, descending=True
    )
    return Page(items=[serialize_entry(entry) for entry in entries], next_cursor=next_cursor)


@router.get("/forms/{form_id}/entries.csv", response_class=FileResponse, responses=CSV_RESPONSES)
def export_form_entries(
    form_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> FileResponse:
    form = get_live_form(session, workspace.id, form_id)
    return build_csv_response(
        "entries.csv", generate_entry_rows(session, form, workspace.time_zone)
    )


def _apply_update(session: Session, form: Form, body: FormUpdate) -> None:
    # A mapping that the form already has can refer to a custom field that was deleted since.
    stored_ids = {field.custom_field_id for field in parse_fields(form)}
    for field in body.fields:
        if field.custom_field_id is not None and field.custom_field_id not in stored_ids:
            get_workspace_record(session, CustomField, form.workspace_id, field.custom_field_id)
    form.name = body.name
    form.fields = [field.model_dump(mode="json") for field in body.fields]
