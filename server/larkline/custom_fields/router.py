from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.custom_fields.definitions import remove_custom_field, save_custom_field
from larkline.custom_fields.schemas import CustomFieldCreate, CustomFieldResponse, CustomFieldUpdate
from larkline.models.custom_fields import CustomField
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(prefix="/custom-fields", tags=[Topic.CONTACTS])

# Contact forms, import mappings and segment rules offer every field at once.
CUSTOM_FIELD_PAGE_SIZE = 500


@router.get("")
def list_custom_fields(
    workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[CustomFieldResponse]:
    fields, next_cursor = fetch_page(
        session,
        select(CustomField).where(CustomField.workspace_id == workspace.id),
        [CustomField.created_at, CustomField.id],
        cursor,
        page_size=CUSTOM_FIELD_PAGE_SIZE,
    )
    items = [CustomFieldResponse.model_validate(field) for field in fields]
    return Page(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
def create_custom_field(
    body: CustomFieldCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CustomFieldResponse:
    field = find_repeated_create(session, CustomField, workspace.id, body.id)
    if field is None:
        field = CustomField(id=body.id, workspace_id=workspace.id, type=body.type, created_at=now)
        save_custom_field(session, field, body.name, body.options)
    return CustomFieldResponse.model_validate(field)


@router.put("/{field_id}")
def update_custom_field(
    field_id: UUID, body: CustomFieldUpdate, workspace: CurrentWorkspace, session: DatabaseSession
) -> CustomFieldResponse:
    field = get_workspace_record(session, CustomField, workspace.id, field_id)
    save_custom_field(session, field, body.name, body.options)
    return CustomFieldResponse.model_validate(field)


@router.delete("/{field_id}", status_code=204)
def delete_custom_field(
    field_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> None:
    remove_custom_field(session, get_workspace_record(session, CustomField, workspace.id, field_id))
