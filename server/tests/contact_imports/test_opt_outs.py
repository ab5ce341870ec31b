import pytest

from larkline.contact_lifecycle.tasks import purge_expired_contacts
from larkline.contacts.opt_outs import add_opt_out, find_opt_out
from larkline.models.contacts import OptOutCause
from tests.clock import NOW
from tests.factories.contact_imports import (
    import_file,
    load_contacts,
    load_only_contact,
)
from tests.factories.contacts import create_contact


@pytest.mark.parametrize(
    ("header", "value", "expected"),
    [
        ("Status", "unsubscribed", True),
        ("Status", "Cancelled", True),
        ("Status", "BOUNCED", True),
        ("Status", "complained", True),
        ("Status", "active", False),
        ("Status", "", False),
        ("Lead status", "Unsubscribed", True),
        ("CLEAN_TIME", "2025-03-03 12:00:00", True),
        ("Unsubscribed from all email", "FALSE", False),
        ("Unsubscribed", "N/A", False),
        ("Subscribed", "no", True),
    ],
)
def test_consent_column_sets_email_opt_out(client, session, header, value, expected):
    import_file(client, f"Email,{header}\nann@example.com,{value}\n")

    assert load_only_contact(session).email_opt_out is expected


def test_import_does_not_clear_opt_out(client, session):
    import_file(client, "Email,Status\nann@example.com,unsubscribed\n")

    import_file(client, "Email,Name,Status\nann@example.com,Ann,subscribed\n")

    assert load_only_contact(session).email_opt_out


def test_opt_out_survives_purge(client, session, workspace, runtime, clock):
    contact = create_contact(session, workspace, email="ann@example.com")
    add_opt_out(session, workspace.id, "email", contact.email, OptOutCause.UNSUBSCRIBED, NOW)
    session.commit()
    client.delete(f"/contacts/{contact.id}")
    clock.advance_time(days=31)
    purge_expired_contacts(runtime)

    import_file(client, "Email,Status\nann@example.com,subscribed\n")

    assert load_only_contact(session).email_opt_out


def test_sms_opt_out_covers_every_contact_with_number(client, session, workspace):
    create_contact(session, workspace, email="ann@example.com", phone="+12025550143")
    create_contact(session, workspace, email="bo@example.com", phone="+12025550143")

    import_file(client, "Email,DND\nann@example.com,true\n")

    assert [contact.sms_opt_out for contact in load_contacts(session)] == [True, True]


def test_option_unsubscribes_everyone(client, session, workspace):
    import_file(client, "Email\nann@example.com\n", isEveryoneUnsubscribed=True)

    assert find_opt_out(session, workspace.id, "ann@example.com").cause == OptOutCause.IMPORTED
