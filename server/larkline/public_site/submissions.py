from collections.abc import Mapping

from sqlalchemy.orm import Session

from larkline.contacts.matching import match_or_create_contact
from larkline.core.errors import InvalidInputError, NotFoundError
from larkline.forms.answers import get_visitor_error_texts, read_posted_answers, validate_answers
from larkline.forms.fields import parse_fields
from larkline.forms.records import get_live_form
from larkline.forms.submissions import get_contact_values, submit_form
from larkline.funnels.blocks import FormBlock
from larkline.funnels.resources import find_identifying_field
from larkline.models.contacts import Contact
from larkline.models.funnels import FunnelConversion
from larkline.public_site.page_view import Submission
from larkline.public_site.visits import Visit
from larkline.tags.assignments import add_tags
from larkline.tags.names import get_or_create_tags


class SubmissionRefusedError(Exception):
    """The page is shown again with the values and errors in submission."""

    def __init__(self, submission: Submission) -> None:
        super().__init__(f"block_id={submission.block_id} refused {list(submission.errors)}")
        self.submission = submission


def submit_form_block(
    session: Session, visit: Visit, block: FormBlock, form_data: Mapping[str, object]
) -> str:
    """Store the visitor's entry, and return the URL to redirect to."""
    funnel, now = visit.funnel, visit.now
    if block.props.form_id is None:
        raise NotFoundError(f"block_id={block.id} has no form")
    form = get_live_form(session, funnel.workspace_id, block.props.form_id)
    fields = parse_fields(form)
    posted_answers = read_posted_answers(fields, form_data)
    try:
        answers = validate_answers(fields, posted_answers, funnel.workspace.country)
    except InvalidInputError as error:
        errors = get_visitor_error_texts(error)
        raise SubmissionRefusedError(Submission(block.id, posted_answers, errors)) from error

    values = get_contact_values(fields, answers)
    if field := find_identifying_field(fields):
        values.setdefault(field.type, str(answers[field.key]))
    if "email" not in values and "phone" not in values:
        # The form's address fields were made optional after the page was published.
        errors = {"": "Please leave an email address or a phone number."}
        raise SubmissionRefusedError(Submission(block.id, posted_answers, errors))

    contact = match_or_create_contact(
        session, funnel.workspace_id, now, source=funnel.name, **values
    )
    submit_form(session, form, contact, answers, now, source=funnel.name, utm=visit.utm)
    tags = get_or_create_tags(session, funnel.workspace_id, block.props.tags)
    add_tags(session, [contact.id], tags, now)
    record_conversion(session, visit, contact)
    return build_success_href(visit, block.id)


def build_success_href(visit: Visit, block_id: str) -> str:
    """Return the next step, or else this step with the block's confirmation."""
    if next_step := visit.find_next_step():
        # Without a fragment of its own, a redirect keeps the one in the form's action.
        return f"{visit.build_href(next_step)}#top"
    return f"{visit.build_href(visit.step, sent=block_id)}#block-{block_id}"


def record_conversion(session: Session, visit: Visit, contact: Contact) -> None:
    session.add(
        FunnelConversion(
            workspace_id=contact.workspace_id,
            page_id=visit.step.page_id,
            contact_id=contact.id,
            created_at=visit.now,
        )
    )
