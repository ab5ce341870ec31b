from collections.abc import Iterator
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from larkline.core.csv_files import join_list_cell
from larkline.custom_fields.values import load_custom_fields
from larkline.models.contacts import Contact
from larkline.models.workspaces import Workspace
from larkline.tags.assignments import TAG_NAMES

BATCH_SIZE = 2_000
# Each header is an alias in contact_imports.targets, so that the file can be imported again.
HEADERS = [
    "First name",
    "Last name",
    "Email",
    "Phone",
    "Stage",
    "Tags",
    "Source",
    "Email opt-out",
    "SMS opt-out",
    "Follow-up date",
    "Date added",
    "Instagram",
    "Instagram ID",
    "Facebook ID",
]


def generate_contact_rows(
    session: Session, workspace: Workspace, condition: ColumnElement[bool]
) -> Iterator[list[object]]:
    """Yield a header row, then one row per contact that meets condition, newest first."""
    custom_fields = load_custom_fields(session, workspace.id)
    yield [*HEADERS, *(field.name for field in custom_fields)]
    statement = (
        select(Contact.__table__, TAG_NAMES)
        .where(condition)
        .order_by(Contact.created_at.desc(), Contact.id.desc())
        .execution_options(yield_per=BATCH_SIZE)
    )
    zone = ZoneInfo(workspace.time_zone)
    for contact in session.execute(statement):
        yield [
            contact.first_name,
            contact.last_name,
            contact.email,
            contact.phone,
            contact.stage.capitalize(),
            join_list_cell(contact.tags),
            contact.source,
            "Yes" if contact.email_opt_out else "No",
            "Yes" if contact.sms_opt_out else "No",
            contact.follow_up_on,
            contact.created_at.astimezone(zone).isoformat(" ", "seconds"),
            contact.ig_handle,
            contact.ig_id,
            contact.fb_id,
            *(contact.custom_values.get(str(field.id)) for field in custom_fields),
        ]
