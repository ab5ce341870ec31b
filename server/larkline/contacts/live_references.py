from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from larkline.models.contacts import Contact


def match_live_contact_id(
    contact_id: SQLColumnExpression[UUID], workspace_id: UUID
) -> ColumnElement[bool]:
    """Match the rows whose contact_id is that of a live contact in workspace_id.

    For many rows this reads only the index of deleted contacts, whereas a join reads all contacts.
    """
    return ~exists().where(
        Contact.id == contact_id,
        Contact.workspace_id == workspace_id,
        Contact.deleted_at.is_not(None),
    )
