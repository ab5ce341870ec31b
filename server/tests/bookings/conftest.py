import pytest

from tests.factories.appointments import create_appointment
from tests.factories.booking_types import create_booking_type
from tests.factories.contacts import create_contact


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
