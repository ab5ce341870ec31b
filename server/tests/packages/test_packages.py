from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import select

from larkline.checkout.tasks import submit_pending_refunds
from larkline.core.errors import ConflictError
from larkline.models.messaging import Message
from larkline.packages.credits import (
    PackageBalance,
    consume_credit,
    get_package_balance,
    return_credit,
)
from larkline.packages.links import build_purchase_url
from tests.clock import NOW
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact
from tests.factories.payments import create_package, create_payment, create_purchase, post_refund
from tests.factories.workspaces import create_workspace


@pytest.fixture
def package(session, workspace):
    return create_package(session, workspace)


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace)


def post_purchase(client, package, contact, **fields):
    body = {"packageId": str(package.id), "contactId": str(contact.id)} | fields
    return client.post("/package-purchases", json=body)


def list_remaining_counts(client):
    return [item["remainingCount"] for item in client.get("/package-purchases").json()["items"]]


def test_package_cannot_use_booking_type_of_another_workspace(client, session):
    booking_type = create_booking_type(session, create_workspace(session))
    body = {
        "name": "Six",
        "bookingTypeId": str(booking_type.id),
        "sessionCount": 6,
        "priceMinor": 100,
    }

    assert client.post("/packages", json=body).status_code == 404


def test_archived_package_leaves_active_list(client, package):
    client.put(f"/packages/{package.id}/archived", json={"isArchived": True})

    assert client.get("/packages").json()["items"] == []


@pytest.mark.parametrize(("is_paid_elsewhere", "expected"), [(True, 90_000), (False, 0)])
def test_recorded_purchase_is_revenue_unless_it_is_a_gift(
    client, package, contact, is_paid_elsewhere, expected
):
    post_purchase(client, package, contact, isPaidElsewhere=is_paid_elsewhere)

    assert client.get("/payments/summary").json()["revenueMinor"] == expected


def test_repeated_request_records_one_purchase(client, package, contact):
    purchase_id = str(uuid4())

    for _ in range(2):
        post_purchase(client, package, contact, id=purchase_id)

    assert list_remaining_counts(client) == [6]


def test_recorded_purchase_emails_private_link(client, session, package, contact):
    url = post_purchase(client, package, contact).json()["url"]

    assert url in session.scalar(select(Message.body))


def test_concurrent_uses_of_last_credit_have_one_winner(runtime, session, package, contact):
    purchase = create_purchase(session, package, contact, used_count=5)

    def use_credit():
        with runtime.session_factory.begin() as own_session:
            consume_credit(own_session, package.workspace_id, purchase.id, package.booking_type_id)

    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(use_credit) for _ in range(8)]

    assert [future.exception().code for future in futures if future.exception()] == [
        "package_exhausted"
    ] * 7


def test_credit_does_not_cover_another_booking_type(session, package, contact):
    purchase = create_purchase(session, package, contact)

    with pytest.raises(ConflictError, match="does not cover"):
        consume_credit(session, package.workspace_id, purchase.id, uuid4())


def test_returned_credit_restores_balance(session, package, contact):
    purchase = create_purchase(session, package, contact, used_count=6)

    return_credit(session, package.workspace_id, purchase.id)

    assert get_package_balance(session, contact.id).remaining_count == 1


def test_balance_ignores_exhausted_purchases(session, package, contact):
    create_purchase(session, package, contact, used_count=6)
    create_purchase(session, package, contact, used_count=3)

    assert get_package_balance(session, contact.id) == PackageBalance(
        remaining_count=3, session_count=6
    )


@pytest.mark.parametrize(("refund_minor", "expected_count"), [(90_000, 0), (10_000, 6)])
def test_only_full_refund_revokes_credits(
    client, runtime, session, workspace, package, contact, refund_minor, expected_count
):
    payment = create_payment(session, workspace, amount_minor=90_000)
    create_purchase(session, package, contact, payment_id=payment.id)
    post_refund(client, payment, refund_minor)

    submit_pending_refunds(runtime)

    assert list_remaining_counts(client) == [expected_count]


def test_owner_revokes_unused_credits(client, session, package, contact):
    purchase = create_purchase(session, package, contact)

    client.patch(f"/package-purchases/{purchase.id}", json={"isRevoked": True})

    assert list_remaining_counts(client) == [0]


@pytest.mark.parametrize(("used_count", "has_booking_link"), [(5, True), (6, False)])
def test_balance_page_links_to_booking_while_credit_remains(
    anonymous_client, settings, session, package, contact, used_count, has_booking_link
):
    purchase = create_purchase(session, package, contact, used_count=used_count)

    page = anonymous_client.get(build_purchase_url(settings, purchase.id))

    assert (f"/book/{package.booking_type_id}?package=" in page.text) == has_booking_link


def test_balance_page_of_deleted_contact_is_not_found(
    anonymous_client, settings, session, workspace, package
):
    purchase = create_purchase(session, package, create_contact(session, workspace, deleted_at=NOW))

    assert anonymous_client.get(build_purchase_url(settings, purchase.id)).status_code == 404
