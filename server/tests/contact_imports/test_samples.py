from datetime import date
from pathlib import Path

import pytest
from sqlalchemy import select

from larkline.core.time_zones import get_local_date
from larkline.models.notes import Note
from tests.factories.contact_imports import (
    create_draft,
    get_counts,
    import_file,
    load_contacts,
    load_only_contact,
    load_tags,
)

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"
EXPECTED_COUNTS = {
    "mailchimp-subscribed": (2, 0, 0),
    "mailchimp-unsubscribed": (1, 0, 0),
    "google-contacts": (2, 0, 1),
    "highlevel": (2, 0, 0),
    "shopify": (1, 0, 0),
    "linkedin": (1, 0, 1),
    "spreadsheet": (1, 1, 0),
}


def read_sample(name):
    return (SAMPLE_DIRECTORY / f"{name}.csv").read_bytes()


def list_opt_outs(session):
    return [(contact.email_opt_out, contact.sms_opt_out) for contact in load_contacts(session)]


@pytest.mark.parametrize("name", EXPECTED_COUNTS)
def test_sample_gives_expected_counts(client, name):
    result = import_file(client, read_sample(name))

    assert (result["status"], get_counts(result)) == ("completed", EXPECTED_COUNTS[name])


@pytest.mark.parametrize("name", EXPECTED_COUNTS)
def test_preview_predicts_counts(client, name):
    preview = create_draft(client, read_sample(name))["preview"]

    counts = preview["newCount"], preview["mergedCount"], preview["rejectedCount"]
    assert counts == EXPECTED_COUNTS[name]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("mailchimp-subscribed", ["Spring, 2026", "VIP"]),
        ("google-contacts", ["Clients"]),
        ("spreadsheet", ["coach", "retreat", "vip"]),
    ],
)
def test_sample_gives_first_contact_expected_tags(client, session, name, expected):
    import_file(client, read_sample(name))

    assert load_tags(session, load_contacts(session)[0]) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("mailchimp-unsubscribed", [(True, False)]),
        ("highlevel", [(False, False), (True, True)]),
        ("shopify", [(False, True)]),
    ],
)
def test_sample_gives_expected_opt_outs(client, session, name, expected):
    import_file(client, read_sample(name))

    assert list_opt_outs(session) == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("google-contacts", [("zoe@example.com", "+12025550143"), (None, "+12025550177")]),
        ("shopify", [("lena@example.com", "+12025550121")]),
        ("spreadsheet", [("sofia@example.com", "+12025550131")]),
    ],
)
def test_sample_gives_normalized_addresses(client, session, name, expected):
    import_file(client, read_sample(name))

    assert [(contact.email, contact.phone) for contact in load_contacts(session)] == expected


def test_mailchimp_creation_date_falls_back_to_confirm_time(client, session, workspace):
    import_file(client, read_sample("mailchimp-subscribed"))

    days = [get_local_date(item.created_at, workspace.time_zone) for item in load_contacts(session)]
    assert days == [date(2023, 4, 21), date(2024, 1, 5)]


def test_linkedin_header_is_on_line_4(client):
    draft = create_draft(client, read_sample("linkedin"))

    assert draft["layout"]["headerRowNumber"] == 4


def test_spreadsheet_name_is_split(client, session):
    import_file(client, read_sample("spreadsheet"))

    contact = load_only_contact(session)
    assert (contact.first_name, contact.last_name) == ("Sofia", "Marchetti")


def test_repeated_import_adds_note_once(client, session):
    import_file(client, read_sample("google-contacts"))

    import_file(client, read_sample("google-contacts"))

    assert session.scalars(select(Note.body)).all() == ["Met at the retreat.\nPrefers mornings."]
