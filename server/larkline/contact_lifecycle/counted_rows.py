from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from larkline.core.id_arrays import match_ids
from larkline.models.courses import Enrollment
from larkline.models.forms import FormEntry
from larkline.models.tags import ContactTag


def mark_counted_rows(
    session: Session, contact_ids: Sequence[UUID], *, is_contact_live: bool
) -> None:
    """Take contact_ids out of the counts of their tags, forms and courses, or put them back."""
    for model in (ContactTag, Enrollment, FormEntry):
        session.execute(
            update(model)
            .where(match_ids(model.contact_id, contact_ids))
            .values(is_contact_live=is_contact_live)
            .execution_options(synchronize_session=False)
        )
