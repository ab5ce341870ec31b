from uuid import UUID

from sqlalchemy.orm import Session

from larkline.core.errors import NotFoundError
from larkline.models.forms import Form
from larkline.workspaces.scoping import get_workspace_record


def get_live_form(session: Session, workspace_id: UUID, form_id: UUID) -> Form:
    form = get_workspace_record(session, Form, workspace_id, form_id)
    if form.deleted_at is not None:
        raise NotFoundError(f"Form id={form_id} is deleted")
    return form
