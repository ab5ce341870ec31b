"""A row is added to a contact while another transaction deletes or restores that contact."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, text

from larkline.contact_lifecycle.deletion import soft_delete_contacts
from larkline.contact_lifecycle.restoration import restore_deleted_contacts
from larkline.enrollments.access import enroll_contact
from larkline.forms.submissions import submit_form
from larkline.models.contacts import Contact
from larkline.models.courses import Course, EnrollmentSource
from larkline.models.forms import Form
from larkline.models.row_counts import RowCountDelta
from larkline.row_counts.queries import ROW_COUNT
from larkline.tags.assignments import add_tags
from larkline.tags.names import get_or_create_tags
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.courses import create_course
from tests.factories.forms import create_form
from tests.loopback_programs import wait_until

SELECT_IS_BLOCKING = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def add_tag(session, contact):
    add_tags(session, [contact.id], get_or_create_tags(session, contact.workspace_id, ["vip"]), NOW)


def add_enrollment(session, contact):
    course = session.scalars(select(Course)).one()
    enroll_contact(session, course, contact.id, EnrollmentSource.MANUAL, NOW)


def add_form_entry(session, contact):
    submit_form(session, session.scalars(select(Form)).one(), contact, {"goal": "Rest"}, NOW)


def delete_contact(session, contact):
    soft_delete_contacts(session, contact.workspace_id, [contact.id], NOW, refund=False)


def restore_contact(session, contact):
    restore_deleted_contacts(session, contact.workspace_id, None, NOW)


def run_concurrently(runtime, contact_id, first_write, second_write):
    """Commit first_write once second_write has ended or waits for one of its locks."""

    def run_second_write():
        with runtime.session_factory.begin() as session:
            second_write(session, session.get_one(Contact, contact_id))

    with ThreadPoolExecutor() as executor, runtime.session_factory.begin() as session:
        first_write(session, session.get_one(Contact, contact_id))
        future = executor.submit(run_second_write)
        wait_until(lambda: future.done() or session.scalar(SELECT_IS_BLOCKING))
    future.result()


def load_row_count(session):
    statement = select(ROW_COUNT).where(RowCountDelta.table_name != Contact.__tablename__)
    return session.scalar(statement) or 0


@pytest.fixture(params=[add_tag, add_enrollment, add_form_entry])
def add_row(request, session, workspace):
    create_course(session, workspace)
    create_form(session, workspace)
    return request.param


def test_row_added_during_a_deletion_is_not_counted(runtime, session, workspace, add_row):
    contact = create_contact(session, workspace)

    run_concurrently(runtime, contact.id, delete_contact, add_row)

    assert load_row_count(session) == 0


def test_row_uncommitted_at_a_deletion_is_not_counted(runtime, session, workspace, add_row):
    contact = create_contact(session, workspace)

    run_concurrently(runtime, contact.id, add_row, delete_contact)

    assert load_row_count(session) == 0


def test_row_added_during_a_restoration_is_counted(runtime, session, workspace, add_row):
    contact = create_contact(session, workspace, deleted_at=NOW)

    run_concurrently(runtime, contact.id, restore_contact, add_row)

    assert load_row_count(session) == 1


def test_row_uncommitted_at_a_restoration_is_counted(runtime, session, workspace, add_row):
    contact = create_contact(session, workspace, deleted_at=NOW)

    run_concurrently(runtime, contact.id, add_row, restore_contact)

    assert load_row_count(session) == 1
