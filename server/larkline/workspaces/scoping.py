from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from larkline.core.errors import NotFoundError
from larkline.models.base import Record, WorkspaceRecord

RecordT = TypeVar("RecordT", bound=WorkspaceRecord)
PublicRecordT = TypeVar("PublicRecordT", bound=Record)


def get_workspace_record(
    session: Session,
    model: type[RecordT],
    workspace_id: UUID,
    record_id: UUID,
    *,
    for_update: bool = False,
) -> RecordT:
    """Return the row that a path or body id names. Another workspace's row is not found."""
    if for_update:
        # populate_existing discards attribute changes that have not been flushed.
        session.flush()
    record = session.get(
        model, record_id, with_for_update=for_update or None, populate_existing=for_update
    )
    if record is None or record.workspace_id != workspace_id:
        raise NotFoundError(f"{model.__name__} id={record_id} does not exist")
    return record


def get_public_record(
    session: Session, model: type[PublicRecordT], record_id: UUID
) -> PublicRecordT:
    """Return the row that a public or signed link names, whichever workspace it is in."""
    record = session.get(model, record_id)
    if record is None:
        raise NotFoundError(f"{model.__name__} id={record_id} does not exist")
    return record


def find_repeated_create(
    session: Session, model: type[RecordT], workspace_id: UUID, client_id: UUID
) -> RecordT | None:
    """Return the row that an earlier request with the same client-generated id created."""
    if session.get(model, client_id) is None:
        return None
    return get_workspace_record(session, model, workspace_id, client_id)
