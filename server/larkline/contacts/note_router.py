from uuid import UUID

from fastapi import APIRouter

from larkline.auth.dependencies import CurrentUser
from larkline.contacts.note_schemas import NoteCreate, NoteResponse, NoteUpdate
from larkline.contacts.notes import insert_note, remove_note
from larkline.contacts.records import get_live_contact
from larkline.models.notes import Note
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter()


@router.post("/contacts/{contact_id}/notes", status_code=201)
def create_note(
    contact_id: UUID,
    body: NoteCreate,
    user: CurrentUser,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> NoteResponse:
    # The lock makes a retry wait for the request that it repeats.
    contact = get_live_contact(session, workspace.id, contact_id, for_update=True)
    note = find_repeated_create(session, Note, workspace.id, body.id)
    if note is None:
        note = Note(
            id=body.id,
            workspace_id=workspace.id,
            contact_id=contact.id,
            author=user,
            body=body.body,
        )
        insert_note(session, note, min(body.created_at or now, now))
    return NoteResponse.model_validate(note)


@router.patch("/notes/{note_id}")
def update_note(
    note_id: UUID, body: NoteUpdate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> NoteResponse:
    note = get_workspace_record(session, Note, workspace.id, note_id)
    note.body = body.body
    note.edited_at = now
    return NoteResponse.model_validate(note)


@router.delete("/notes/{note_id}", status_code=204)
def delete_note(note_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession) -> None:
    remove_note(session, get_workspace_record(session, Note, workspace.id, note_id))
