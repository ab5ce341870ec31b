from collections.abc import Iterator
from zoneinfo import ZoneInfo

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, contains_eager

from larkline.forms.answers import format_answer
from larkline.models.contacts import Contact
from larkline.models.forms import Form, FormEntry

UTM_PARAMETERS = ["utm_source", "utm_medium", "utm_campaign", "utm_term", "utm_content"]
EXPORT_BATCH_SIZE = 1_000


def select_live_entries(form: Form) -> Select[FormEntry]:
    """Select the entries of form whose contact is not deleted."""
    return (
        select(FormEntry)
        .join(FormEntry.contact)
        .options(contains_eager(FormEntry.contact))
        .where(FormEntry.form_id == form.id, Contact.deleted_at.is_(None))
    )


def generate_entry_rows(session: Session, form: Form, time_zone: str) -> Iterator[list[str]]:
    """Yield a header row, then one row per entry, newest first."""
    labels_by_key = _collect_labels(session, form)
    yield [
        "Submitted",
        "Contact",
        "Contact email",
        "Contact phone",
        *labels_by_key.values(),
        "Source",
        *UTM_PARAMETERS,
    ]
    statement = select_live_entries(form).order_by(FormEntry.created_at.desc())
    for entry in session.scalars(statement.execution_options(yield_per=EXPORT_BATCH_SIZE)):
        yield [
            f"{entry.created_at.astimezone(ZoneInfo(time_zone)):%Y-%m-%d %H:%M}",
            entry.contact.display_name,
            entry.contact.email or "",
            entry.contact.phone or "",
            *(format_answer(entry.answers.get(key, "")) for key in labels_by_key),
            entry.source,
            *(entry.utm.get(name, "") for name in UTM_PARAMETERS),
        ]


def _collect_labels(session: Session, form: Form) -> dict[str, str]:
    """Return the label of each current field, then of each removed field that entries have."""
    earlier_versions = session.scalars(
        select(FormEntry.fields).where(FormEntry.form_id == form.id).distinct()
    )
    labels_by_key: dict[str, str] = {}
    for fields in (form.fields, *earlier_versions):
        for field in fields:
            labels_by_key.setdefault(field["key"], field["label"])
    return labels_by_key
