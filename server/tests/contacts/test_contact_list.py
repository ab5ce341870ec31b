from datetime import UTC, date, datetime, timedelta

import pytest

from larkline.contacts.listing import ContactSort, fetch_contact_page
from larkline.contacts.stages import change_stage
from larkline.models.contacts import Stage
from larkline.segments.compiler import match_live_contacts
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.segments import list_first_names
from tests.factories.workspaces import create_workspace


@pytest.fixture
def contacts(session, workspace):
    oldest = create_contact(
        session,
        workspace,
        first_name="Émile",
        tags=["vip"],
        source="Webinar",
        created_at=NOW - timedelta(days=3),
    )
    create_contact(
        session,
        workspace,
        first_name="ann",
        tags=["coach"],
        source="Webinar",
        created_at=NOW - timedelta(days=2),
    )
    create_contact(
        session, workspace, first_name="Zoe", source="Podcast", created_at=NOW - timedelta(days=1)
    )
    create_contact(session, workspace, first_name="Deleted", source="Flyer", deleted_at=NOW)
    create_contact(session, create_workspace(session), first_name="Foreign", tags=["vip"])
    change_stage(session, workspace.id, [oldest.id], Stage.CUSTOMER, NOW)
    session.commit()


@pytest.mark.usefixtures("contacts")
@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, ["Émile", "Zoe", "ann"]),
        ({"sort": "newest"}, ["Zoe", "ann", "Émile"]),
        ({"sort": "oldest"}, ["Émile", "ann", "Zoe"]),
        ({"sort": "name"}, ["ann", "Émile", "Zoe"]),
        ({"tags": ["VIP", "coach"]}, ["Émile", "ann"]),
        ({"stages": ["customer", "lost"]}, ["Émile"]),
        ({"tags": ["vip", "coach"], "stages": ["new"]}, ["ann"]),
    ],
)
def test_list_applies_parameters(client, parameters, expected):
    assert list_first_names(client, **parameters) == expected


@pytest.mark.usefixtures("contacts")
def test_list_applies_a_tag_that_is_too_large_to_hash(client, monkeypatch):
    monkeypatch.setattr("larkline.contacts.page_filters.MAX_HASHED_ID_COUNT", 0)

    assert list_first_names(client, tags=["vip"]) == ["Émile"]


@pytest.mark.usefixtures("contacts")
def test_count_applies_filter(client):
    assert client.get("/contacts/count?stages=new").json() == {"count": 2}


@pytest.mark.usefixtures("contacts")
def test_stage_counts_include_empty_stages(client):
    expected = {"new": 2, "contacted": 0, "qualified": 0, "customer": 1, "lost": 0}

    assert client.get("/contacts/stage-counts").json() == expected


@pytest.mark.usefixtures("contacts")
def test_sources_are_ordered_by_frequency(client):
    assert client.get("/contacts/sources").json()["items"] == ["Webinar", "Podcast"]


def test_follow_up_is_due_by_workspace_date(client, session, workspace, clock):
    create_contact(session, workspace, first_name="Today", follow_up_on=date(2027, 1, 11))
    create_contact(session, workspace, first_name="Tomorrow", follow_up_on=date(2027, 1, 12))
    clock.time = datetime(2027, 1, 12, 3, 0, tzinfo=UTC)

    assert list_first_names(client, followUpDue=True) == ["Today"]


@pytest.mark.parametrize(("path", "expected_count"), [("/contacts", 50), ("/recent-contacts", 51)])
def test_first_page_is_limited_by_route_page_size(client, session, workspace, path, expected_count):
    for _ in range(51):
        create_contact(session, workspace)

    assert len(client.get(path).json()["items"]) == expected_count


@pytest.mark.parametrize("sort", ContactSort)
def test_pages_list_each_tied_contact_once(session, workspace, sort):
    tied_contacts = [create_contact(session, workspace, first_name="A" * 40) for _ in range(3)]
    condition = match_live_contacts(workspace.id)

    first_page = fetch_contact_page(session, condition, sort, None, page_size=2)
    last_page = fetch_contact_page(session, condition, sort, first_page.next_cursor, page_size=2)

    assert sorted(item.id for item in first_page.items + last_page.items) == sorted(
        item.id for item in tied_contacts
    )
