import pytest

from tests.factories.contacts import create_contact
from tests.factories.courses import (
    create_course,
    create_enrollment,
    create_lesson,
    create_member_client,
)


@pytest.fixture
def contact(session, workspace):
    return create_contact(session, workspace, email="ann@example.com")


@pytest.fixture
def course(session, workspace):
    return create_course(session, workspace)


@pytest.fixture
def lesson(session, course):
    return create_lesson(session, course)


@pytest.fixture
def enrollment(session, course, contact):
    return create_enrollment(session, course, contact)


@pytest.fixture
def member_client(app, session, contact, enrollment):
    return create_member_client(app, session, contact)
