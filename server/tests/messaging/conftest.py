import pytest

from tests.factories.contacts import create_contact
from tests.factories.messaging import CONTACT_NUMBER


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace, email="ann@example.com", phone=CONTACT_NUMBER)


@pytest.fixture
def list_inbox(client):
    """Return a function that lists the conversations that match its query parameters."""
    return lambda **parameters: client.get("/conversations", params=parameters).json()["items"]
