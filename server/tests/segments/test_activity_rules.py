from uuid import uuid4

import pytest

from larkline.models.forms import FormEntry
from larkline.models.payments import Payment
from tests.clock import NOW
from tests.factories.appointments import create_appointment
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact
from tests.factories.forms import create_form
from tests.factories.segments import build_rule, list_matching_names


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace)


@pytest.fixture
def submitted_form(session, workspace, contact):
    form = create_form(session, workspace)
    session.add(
        FormEntry(
            workspace_id=workspace.id,
            form_id=form.id,
            contact_id=contact.id,
            fields=[],
            answers={},
            created_at=NOW,
        )
    )
    session.commit()
    return form


@pytest.mark.parametrize(
    ("status", "expected"),
    [("booked", ["Ann"]), ("completed", ["Ann"]), ("cancelled", []), ("pending_payment", [])],
)
def test_has_booked_counts_only_confirmed_appointments(
    client, session, workspace, contact, status, expected
):
    create_appointment(session, create_booking_type(session, workspace), contact, status=status)

    assert list_matching_names(client, build_rule("hasBooked", "is")) == expected


def test_has_booked_ignores_other_booking_types(client, session, workspace, contact):
    create_appointment(session, create_booking_type(session, workspace), contact)

    assert list_matching_names(client, build_rule("hasBooked", "is", [str(uuid4())])) == []


@pytest.mark.parametrize(
    ("status", "expected"), [("succeeded", ["Ann"]), ("failed", []), ("refunded", [])]
)
def test_has_paid_counts_only_succeeded_payments(
    client, session, workspace, contact, status, expected
):
    session.add(
        Payment(
            workspace_id=workspace.id,
            contact_id=contact.id,
            purpose="checkout",
            description="Workbook",
            amount_minor=2000,
            currency="USD",
            status=status,
            created_at=NOW,
        )
    )
    session.commit()

    assert list_matching_names(client, build_rule("hasPaid", "is")) == expected


@pytest.mark.usefixtures("submitted_form")
def test_submitted_form_without_value_matches_any_form(client):
    assert list_matching_names(client, build_rule("submittedForm", "is")) == ["Ann"]


def test_negated_submitted_form_excludes_submitter(client, submitted_form):
    rule = build_rule("submittedForm", "is_not", [str(submitted_form.id)])

    assert list_matching_names(client, rule) == []
