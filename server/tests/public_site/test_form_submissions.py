import pytest
from sqlalchemy import select

from larkline.models.contacts import Contact
from larkline.models.forms import FormEntry
from tests.factories.contacts import create_contact
from tests.factories.funnels import (
    EMAIL_FIELD,
    build_content,
    create_form_block,
    create_published_funnel,
)


@pytest.fixture
def form_content(session, workspace):
    block = create_form_block(session, workspace, tags=["guide"], successMessage="You are in")
    return build_content(block)


@pytest.fixture
def funnel(session, workspace, form_content):
    return create_published_funnel(session, workspace, form_content, build_content(slug="thanks"))


def submit_email(client, email="ann@example.com", query="", **inputs):
    return client.post(
        f"/p/guide{query}", data={"blockId": "form", "answers.email": email} | inputs
    )


def test_submission_creates_a_tagged_contact(client, funnel):
    submit_email(client)

    [contact] = client.get("/contacts").json()["items"]
    assert (contact["email"], contact["tags"]) == ("ann@example.com", ["guide"])


def test_submission_matches_an_existing_contact(anonymous_client, session, workspace, funnel):
    contact = create_contact(session, workspace, email="ann@example.com")

    submit_email(anonymous_client, " Ann@Example.COM ")

    assert session.scalars(select(FormEntry)).one().contact_id == contact.id


def test_entry_stores_its_source_and_utm_values(anonymous_client, session, funnel):
    submit_email(anonymous_client, query="?utm_source=podcast&other=1")

    entry = session.scalars(select(FormEntry)).one()
    assert (entry.source, entry.utm) == ("Guide", {"utm_source": "podcast"})


def test_submission_leads_to_the_next_step(anonymous_client, funnel):
    assert submit_email(anonymous_client).url.path == "/p/guide/thanks"


def test_last_step_shows_the_success_message(anonymous_client, session, workspace, form_content):
    create_published_funnel(session, workspace, form_content)

    assert "You are in" in submit_email(anonymous_client).text


def test_unmapped_email_field_identifies_the_contact(anonymous_client, session, workspace):
    block = create_form_block(session, workspace, fields=[EMAIL_FIELD | {"contact_field": None}])
    create_published_funnel(session, workspace, build_content(block))

    submit_email(anonymous_client)

    assert session.scalars(select(Contact.email)).one() == "ann@example.com"


def test_invalid_answer_is_explained(anonymous_client, funnel):
    assert "Please enter an email address" in submit_email(anonymous_client, "ann@").text


def test_invalid_answer_stays_in_its_input(anonymous_client, funnel):
    assert 'value="ann@"' in submit_email(anonymous_client, "ann@").text


def test_filled_honeypot_stores_nothing(anonymous_client, session, funnel):
    submit_email(anonymous_client, reference="filled").raise_for_status()

    assert session.scalars(select(Contact)).all() == []


def test_unknown_block_is_not_found(anonymous_client, funnel):
    assert submit_email(anonymous_client, blockId="unknown").status_code == 404


def test_submission_above_the_rate_limit_is_refused(anonymous_client, funnel):
    for _ in range(30):
        submit_email(anonymous_client, reference="filled")

    assert submit_email(anonymous_client).status_code == 429
