from fastapi import APIRouter

from larkline.contact_lifecycle.merging import build_merged_values, merge_into_contact
from larkline.contact_lifecycle.schemas import ContactMerge
from larkline.contacts.records import get_live_contact
from larkline.contacts.schemas import ContactResponse
from larkline.contacts.serialization import serialize_contact
from larkline.models.contacts import Contact
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.tags.names import normalize_tag_name
from larkline.workspaces.dependencies import CurrentWorkspace

router = APIRouter(prefix="/contact-merges")


@router.post("/preview")
def preview_contact_merge(
    body: ContactMerge, workspace: CurrentWorkspace, session: DatabaseSession
) -> ContactResponse:
    """Return the contact that merge_contacts would produce."""
    source = get_live_contact(session, workspace.id, body.source_id)
    target = get_live_contact(session, workspace.id, body.target_id)
    source_response = serialize_contact(session, source)
    target_response = serialize_contact(session, target)
    values = build_merged_values(source, target)
    derived_values = {
        "display_name": Contact(**values).display_name,
        "tags": sorted({*source_response.tags, *target_response.tags}, key=normalize_tag_name),
        "email_opt_out": source.email_opt_out or target.email_opt_out,
        "sms_opt_out": source.sms_opt_out or target.sms_opt_out,
    }
    return ContactResponse.model_validate(dict(target_response) | values | derived_values)


@router.post("")
def merge_contacts(
    body: ContactMerge, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> ContactResponse:
    # Locking in id order prevents a deadlock with a merge in the opposite direction.
    contacts = {
        contact_id: get_live_contact(session, workspace.id, contact_id, for_update=True)
        for contact_id in sorted([body.source_id, body.target_id])
    }
    merge_into_contact(session, contacts[body.source_id], contacts[body.target_id], now)
    return serialize_contact(session, contacts[body.target_id])
