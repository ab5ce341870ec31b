import pytest
from sqlalchemy import delete, select, update

from larkline.models.contacts import Contact, Stage
from larkline.models.row_counts import RowCountDelta
from larkline.row_counts.tasks import compact_row_counts
from larkline.tags.assignments import add_tags
from larkline.tags.names import get_or_create_tags
from tests.clock import NOW
from tests.factories.contacts import create_contact


@pytest.fixture
def contacts(session, workspace):
    return [create_contact(session, workspace, source="Podcast", tags=["vip"]) for _ in range(3)]


def get_counts(client):
    (tag,) = client.get("/tags").json()["items"]
    return {"total": client.get("/contacts/count").json()["count"], "vip": tag["contactCount"]}


def test_counts_include_new_contacts(client, contacts):
    assert get_counts(client) == {"total": 3, "vip": 3}


def test_counts_exclude_a_deleted_contact(client, contacts):
    client.delete(f"/contacts/{contacts[0].id}")

    assert get_counts(client) == {"total": 2, "vip": 2}


def test_counts_include_a_restored_contact(client, contacts):
    client.delete(f"/contacts/{contacts[0].id}")

    client.post(f"/contacts/{contacts[0].id}/restore")

    assert get_counts(client) == {"total": 3, "vip": 3}


def test_counts_include_contacts_restored_together(client, contacts):
    client.post("/contact-deletions", json={"selection": {"filter": {}}})

    client.post("/contact-restorations", json={"deletedAt": None})

    assert get_counts(client) == {"total": 3, "vip": 3}


def test_a_contact_restored_into_its_successor_counts_once(client, session, workspace, contacts):
    client.delete(f"/contacts/{contacts[0].id}")
    create_contact(session, workspace, email=contacts[0].email)

    client.post(f"/contacts/{contacts[0].id}/restore")

    assert get_counts(client) == {"total": 3, "vip": 3}


def test_a_tag_added_to_a_deleted_contact_is_not_counted(client, session, workspace):
    contact = create_contact(session, workspace, deleted_at=NOW)

    add_tags(session, [contact.id], get_or_create_tags(session, workspace.id, ["vip"]), NOW)
    session.commit()

    assert get_counts(client) == {"total": 0, "vip": 0}


def test_a_purged_contact_is_not_subtracted_twice(client, session, contacts):
    client.delete(f"/contacts/{contacts[0].id}")

    session.execute(delete(Contact).where(Contact.id == contacts[0].id))
    session.commit()

    assert get_counts(client) == {"total": 2, "vip": 2}


def test_merged_contacts_count_once(client, contacts):
    body = {"sourceId": str(contacts[0].id), "targetId": str(contacts[1].id)}

    client.post("/contact-merges", json=body)

    assert get_counts(client) == {"total": 2, "vip": 2}


def test_removing_a_tag_lowers_only_its_count(client, contacts):
    client.patch(f"/contacts/{contacts[0].id}/tags", json={"remove": ["vip"]})

    assert get_counts(client) == {"total": 3, "vip": 2}


def test_concurrent_stage_changes_are_both_counted(client, runtime, contacts):
    with runtime.session_factory.begin() as first, runtime.session_factory.begin() as second:
        first.execute(update(Contact).filter_by(id=contacts[0].id).values(stage=Stage.LOST))
        second.execute(update(Contact).filter_by(id=contacts[1].id).values(stage=Stage.LOST))

    counts = client.get("/contacts/stage-counts").json()
    assert (counts["new"], counts["lost"]) == (1, 2)


def test_a_source_that_no_contact_has_is_not_listed(client, session, contacts):
    session.execute(update(Contact).values(source="Webinar"))
    session.commit()

    assert client.get("/contacts/sources").json()["items"] == ["Webinar"]


def test_compaction_leaves_one_row_per_count(runtime, session, contacts):
    compact_row_counts(runtime)

    rows = session.execute(select(RowCountDelta.table_name, RowCountDelta.delta))
    assert sorted(rows) == [("contact_tags", 3), ("contacts", 3)]


def test_compaction_deletes_a_count_of_zero(runtime, session, contacts):
    session.execute(delete(Contact))
    session.commit()

    compact_row_counts(runtime)

    assert session.scalars(select(RowCountDelta)).all() == []
