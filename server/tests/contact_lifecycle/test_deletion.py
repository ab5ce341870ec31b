from datetime import timedelta

import pytest
from sqlalchemy import select

from larkline.models.bookings import AppointmentStatus
from larkline.models.payments import Refund
from tests.clock import NOW
from tests.factories.appointments import create_appointment
from tests.factories.booking_types import create_booking_type
from tests.factories.contact_history import create_cash_payment
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace, tags=["vip"])


@pytest.fixture
def paid_appointment(session, workspace, contact):
    payment = create_cash_payment(session, workspace, contact, amount_minor=15000)
    return create_appointment(
        session, create_booking_type(session, workspace), contact, payment=payment
    )


def list_ids(client, path):
    return {item["id"] for item in client.get(path).json()["items"]}


def delete_all_contacts(client):
    return client.post("/contact-deletions", json={"selection": {"filter": {}}}).json()


def test_deleted_contact_is_not_found(client, contact):
    client.delete(f"/contacts/{contact.id}")

    assert client.get(f"/contacts/{contact.id}").status_code == 404


def test_preview_counts_only_future_appointments(client, session, contact, paid_appointment):
    create_appointment(
        session, paid_appointment.booking_type, contact, start_at=NOW - timedelta(days=1)
    )

    preview = client.post("/contact-deletions/preview", json={"ids": [str(contact.id)]}).json()

    assert preview == {
        "contactCount": 1,
        "appointmentCount": 1,
        "automationRunCount": 0,
        "refundableMinor": 15000,
    }


def test_deletion_cancels_future_appointments(client, session, contact, paid_appointment):
    client.delete(f"/contacts/{contact.id}")

    session.refresh(paid_appointment)
    assert paid_appointment.status == AppointmentStatus.CANCELLED


@pytest.mark.parametrize(("refund", "expected_amounts"), [(True, [15000]), (False, [])])
@pytest.mark.usefixtures("paid_appointment")
def test_deletion_refunds_only_on_request(client, session, contact, refund, expected_amounts):
    client.delete(f"/contacts/{contact.id}", params={"refund": refund})

    assert session.scalars(select(Refund.amount_minor)).all() == expected_amounts


def test_bulk_deletion_follows_the_filter(client, session, workspace, contact):
    create_contact(session, workspace)

    client.post("/contact-deletions", json={"selection": {"filter": {"tags": ["vip"]}}})

    assert list_ids(client, "/deleted-contacts") == {str(contact.id)}


def test_bulk_deletion_ignores_other_workspaces(client, session):
    contact = create_contact(session, create_workspace(session))

    response = client.post("/contact-deletions", json={"selection": {"ids": [str(contact.id)]}})

    assert response.json()["count"] == 0


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (30, 404)])
def test_restore_is_possible_for_30_days(client, contact, clock, day_count, expected_status):
    client.delete(f"/contacts/{contact.id}")
    clock.advance_time(days=day_count)

    assert client.post(f"/contacts/{contact.id}/restore").status_code == expected_status


def test_restored_contact_keeps_its_tags(client, contact):
    client.delete(f"/contacts/{contact.id}")

    client.post(f"/contacts/{contact.id}/restore")

    assert client.get(f"/contacts/{contact.id}").json()["tags"] == ["vip"]


def test_restore_merges_into_the_new_owner_of_the_email(client, session, workspace, contact):
    client.delete(f"/contacts/{contact.id}")
    email_owner = create_contact(session, workspace, email=contact.email)

    restored = client.post(f"/contacts/{contact.id}/restore").json()

    assert (restored["id"], restored["tags"]) == (str(email_owner.id), ["vip"])


def test_undo_restores_only_its_own_deletion(client, session, workspace, contact):
    create_contact(session, workspace, deleted_at=NOW - timedelta(days=1))
    deletion = delete_all_contacts(client)

    client.post("/contact-restorations", json={"deletedAt": deletion["deletedAt"]})

    assert list_ids(client, "/contacts") == {str(contact.id)}


def test_restore_all_merges_deleted_contacts_with_one_email(client, session, workspace, contact):
    create_contact(session, workspace, email=contact.email, deleted_at=NOW - timedelta(days=1))
    delete_all_contacts(client)

    client.post("/contact-restorations", json={"deletedAt": None})

    assert list_ids(client, "/contacts") == {str(contact.id)}


def test_restore_all_ignores_other_workspaces(client, session):
    create_contact(session, create_workspace(session), deleted_at=NOW)

    assert client.post("/contact-restorations", json={"deletedAt": None}).json() == {"count": 0}
