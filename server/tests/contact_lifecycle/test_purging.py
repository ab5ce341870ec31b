from io import BytesIO

import pytest
from sqlalchemy import select

from larkline.contact_lifecycle.tasks import purge_expired_contacts
from larkline.media.storage import get_media_path
from larkline.media.uploads import store_media
from larkline.messaging.outbox import queue_text
from larkline.models.contacts import Contact
from larkline.payments.revenue import compute_daily_revenue
from tests.clock import NOW
from tests.factories.contact_history import create_cash_payment
from tests.factories.contacts import create_contact


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace)


@pytest.fixture
def delete_and_purge(client, runtime, clock):
    def run_purge_after_deletion(contact, day_count=30):
        client.delete(f"/contacts/{contact.id}")
        clock.advance_time(days=day_count)
        purge_expired_contacts(runtime)

    return run_purge_after_deletion


def create_attachment(session, workspace, contacts):
    """Attach one private file to a message of each of contacts."""
    media = store_media(
        session, workspace.id, BytesIO(b"plan"), NOW, file_name="plan.txt", is_private=True
    )
    for contact in contacts:
        message = queue_text(
            session, workspace.id, NOW, contact_id=contact.id, recipient="+12025550143", body="Hi"
        )
        message.attachments.append(media)
    session.commit()
    return media


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(29, 1), (30, 0)])
def test_purge_waits_30_days(session, contact, delete_and_purge, day_count, expected_row_count):
    delete_and_purge(contact, day_count)

    assert len(session.scalars(select(Contact.id)).all()) == expected_row_count


def test_revenue_is_the_same_after_a_purge(session, workspace, contact, delete_and_purge):
    create_cash_payment(session, workspace, contact, amount_minor=15000)

    delete_and_purge(contact)

    assert compute_daily_revenue(session, workspace, NOW.date(), NOW.date()) == {NOW.date(): 15000}


def test_opt_out_survives_a_purge(client, contact, delete_and_purge):
    client.put(f"/contacts/{contact.id}/opt-outs/email", json={"isOptedOut": True})
    delete_and_purge(contact)

    response = client.post("/contacts", json={"email": contact.email, "emailOptOut": False})

    assert response.json()["emailOptOut"] is True


def test_purge_deletes_attachment_files(session, settings, workspace, contact, delete_and_purge):
    media = create_attachment(session, workspace, [contact])

    delete_and_purge(contact)

    assert not get_media_path(settings, workspace.id, media.id).exists()


def test_purge_keeps_a_shared_attachment(session, settings, workspace, contact, delete_and_purge):
    media = create_attachment(session, workspace, [contact, create_contact(session, workspace)])

    delete_and_purge(contact)

    assert get_media_path(settings, workspace.id, media.id).exists()
