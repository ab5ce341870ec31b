import pytest

from tests.clock import NOW
from tests.factories.contact_imports import (
    get_counts,
    import_file,
    load_only_contact,
    load_tags,
)
from tests.factories.contacts import create_contact
from tests.factories.workspaces import create_workspace

SAME_PHONE_TWICE = "Phone\n(202) 555-0143\n+12025550143\n"


@pytest.mark.parametrize(
    ("email", "expected"), [(" Ann@Example.COM ", (0, 1, 0)), ("ann+x@example.com", (1, 0, 0))]
)
def test_email_matches_ignoring_only_case_and_padding(client, session, workspace, email, expected):
    create_contact(session, workspace, email="ann@example.com")

    assert get_counts(import_file(client, f"Email\n{email}\n")) == expected


def test_deleted_contact_is_not_matched(client, session, workspace):
    create_contact(session, workspace, email="ann@example.com", deleted_at=NOW)

    assert get_counts(import_file(client, "Email\nann@example.com\n")) == (1, 0, 0)


def test_contact_of_other_workspace_is_not_matched(client, session):
    create_contact(session, create_workspace(session), email="ann@example.com")

    assert get_counts(import_file(client, "Email\nann@example.com\n")) == (1, 0, 0)


def test_email_only_row_is_named_by_email(client, session):
    import_file(client, "Email\nann@example.com\n")

    assert load_only_contact(session).display_name == "ann@example.com"


def test_national_number_uses_workspace_country(client, session, workspace):
    workspace.country = "GB"
    session.commit()

    import_file(client, "Phone\n020 7946 0958\n")

    assert load_only_contact(session).phone == "+442079460958"


def test_merge_does_not_overwrite(client, session, workspace):
    create_contact(session, workspace, email="ann@example.com", last_name="Lee", source="podcast")

    import_file(client, "Email,First name,Last name,Source,Stage\nann@example.com,Anne,,csv,Lost\n")

    contact = load_only_contact(session)
    assert (contact.display_name, contact.source, contact.stage) == ("Ann Lee", "podcast", "new")


def test_merge_fills_blank_field_and_makes_it_searchable(client, session, workspace):
    create_contact(session, workspace, email="ann@example.com")

    import_file(client, "Email,Last name\nann@example.com,Müller\n")

    matches = client.get("/contacts", params={"search": "muller"}).json()["items"]
    assert [contact["lastName"] for contact in matches] == ["Müller"]


def test_merge_adds_tags_ignoring_case(client, session, workspace):
    contact = create_contact(session, workspace, email="ann@example.com", tags=["Coach"])

    import_file(client, 'Email,Tags\nann@example.com,"coach, vip, VIP"\n')

    assert load_tags(session, contact) == ["Coach", "vip"]


def test_rows_without_email_match_by_phone(client):
    assert get_counts(import_file(client, SAME_PHONE_TWICE)) == (1, 1, 0)


def test_repeated_phone_import_only_merges(client):
    import_file(client, SAME_PHONE_TWICE)

    assert get_counts(import_file(client, SAME_PHONE_TWICE)) == (0, 2, 0)


def test_phone_of_two_contacts_matches_neither(client, session, workspace):
    create_contact(session, workspace, phone="+12025550143")
    create_contact(session, workspace, phone="+12025550143")

    assert get_counts(import_file(client, SAME_PHONE_TWICE)) == (1, 1, 0)


def test_different_emails_with_one_phone_stay_separate(client):
    result = import_file(
        client, "Email,Phone\na@example.com,2025550143\nb@example.com,2025550143\n"
    )

    assert get_counts(result) == (2, 0, 0)


def test_phone_filled_by_earlier_row_is_matched(client, session, workspace):
    create_contact(session, workspace, email="ann@example.com")

    result = import_file(client, "Email,Phone\nann@example.com,2025550143\n,2025550143\n")

    assert get_counts(result) == (0, 2, 0)


def test_rows_with_only_handle_match_by_handle(client):
    result = import_file(client, "Instagram\n@ann.lee\nhttps://www.instagram.com/ann.lee/\n")

    assert get_counts(result) == (1, 1, 0)
