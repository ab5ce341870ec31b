import pytest

from larkline.models.contacts import Stage
from larkline.models.events import EventType
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.segments import list_first_names
from tests.factories.workspaces import create_workspace
from tests.queries import list_events


@pytest.fixture
def ann_id(session, workspace):
    create_contact(session, workspace, first_name="Bob", tags=["webinar"], stage=Stage.QUALIFIED)
    create_contact(session, workspace, first_name="Cleo")
    return str(create_contact(session, workspace, tags=["webinar"]).id)


def test_add_tag_changes_only_listed_ids(client, ann_id):
    client.post("/contacts/bulk-tags", json={"selection": {"ids": [ann_id]}, "add": ["vip"]})

    assert list_first_names(client, tags=["vip"]) == ["Ann"]


def test_remove_tag_skips_excluded_ids(client, ann_id):
    selection = {"filter": {"tags": ["webinar"]}, "excludedIds": [ann_id]}

    client.post("/contacts/bulk-tags", json={"selection": selection, "remove": ["Webinar"]})

    assert list_first_names(client, tags=["webinar"]) == ["Ann"]


@pytest.mark.usefixtures("ann_id")
def test_change_stage_moves_every_match(client):
    selection = {"filter": {"tags": ["webinar"]}}

    client.post("/contacts/bulk-stage", json={"selection": selection, "stage": "lost"})

    assert list_first_names(client, stages=["lost"], sort="name") == ["Ann", "Bob"]


def test_change_stage_records_event_only_for_moved_contact(client, session, ann_id):
    selection = {"filter": {"tags": ["webinar"]}}

    client.post("/contacts/bulk-stage", json={"selection": selection, "stage": "qualified"})

    events = list_events(session, EventType.STAGE_CHANGED)
    assert [str(event.contact_id) for event in events] == [ann_id]


@pytest.mark.usefixtures("ann_id")
def test_empty_id_list_selects_nobody(client):
    response = client.post("/contacts/bulk-stage", json={"selection": {"ids": []}, "stage": "lost"})

    assert response.json() == {"count": 0}


def test_foreign_and_deleted_ids_select_nobody(client, session, workspace):
    foreign = create_contact(session, create_workspace(session))
    deleted = create_contact(session, workspace, deleted_at=NOW)
    selection = {"ids": [str(foreign.id), str(deleted.id)]}

    response = client.post("/contacts/bulk-tags", json={"selection": selection, "add": ["vip"]})

    assert response.json() == {"count": 0}


@pytest.mark.parametrize("selection", [{}, {"ids": [], "filter": {}}, {"filter": {"tag": "vip"}}])
def test_ambiguous_selection_is_refused(client, selection):
    response = client.post("/contacts/bulk-stage", json={"selection": selection, "stage": "lost"})

    assert response.status_code == 422
