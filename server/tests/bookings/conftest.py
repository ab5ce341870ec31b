import pytest

from larkline.messaging.tasks import send_due_messages
from larkline.models.bookings import Appointment
from tests.factories.appointments import create_appointment, post_public_booking, submit_checkout
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact
from tests.factories.payments import create_package, create_purchase


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace, email="ann@example.com", phone="+12025550143")


@pytest.fixture
def free_type(session, workspace):
    return create_booking_type(session, workspace)


@pytest.fixture
def paid_type(session, workspace):
    return create_booking_type(session, workspace, price_minor=15_000)


@pytest.fixture
def appointment(session, free_type, contact):
    return create_appointment(session, free_type, contact)


@pytest.fixture
def paid_appointment(anonymous_client, session, paid_type):
    hold = post_public_booking(anonymous_client, paid_type).json()
    submit_checkout(anonymous_client, hold)
    return session.get(Appointment, hold["id"])


@pytest.fixture
def deliver_messages(runtime, outbox):
    """Return a function that sends the queued messages and lists one recipient's, oldest first."""

    def deliver_to(recipient="ann@example.com"):
        send_due_messages(runtime)
        return outbox.list_items(recipient)[::-1]

    return deliver_to


@pytest.fixture
def purchase(session, workspace, paid_type, contact):
    """A package of paid_type with one credit used and one left."""
    package = create_package(session, workspace, booking_type=paid_type, session_count=2)
    return create_purchase(session, package, contact, used_count=1)
