import pytest

from tests.factories.contacts import create_contact
from tests.factories.messaging import CONTACT_NUMBER


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace, email="ann@example.com", phone=CONTACT_NUMBER)
