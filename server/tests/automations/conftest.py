import pytest

from tests.factories.contacts import create_contact
from tests.factories.messaging import CONTACT_NUMBER
from tests.factories.workspaces import create_workspace


@pytest.fixture
def workspace(session):
    return create_workspace(session, postal_address="214 Harbor St")


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace, email="ann@example.com", phone=CONTACT_NUMBER)
