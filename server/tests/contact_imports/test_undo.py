import pytest

from larkline.contacts.opt_outs import find_opt_out
from larkline.contacts.stages import change_stage
from larkline.models.contacts import Stage
from tests.clock import NOW
from tests.factories.contact_imports import (
    create_draft,
    import_file,
    load_contacts,
    load_only_contact,
    load_tags,
    start_import,
    undo_import,
)
from tests.factories.contacts import create_contact

CONTENT = 'Email,Tags,Notes\nann@example.com,"vip, coach",Prefers mornings\n'


@pytest.mark.parametrize("starts_automations", [False, True])
def test_undo_removes_created_contacts(client, session, starts_automations):
    result = import_file(client, CONTENT, startsAutomations=starts_automations)

    undo_import(client, result)

    assert load_contacts(session) == []


def test_undo_removes_only_added_tags_from_merged_contact(client, session, workspace):
    contact = create_contact(session, workspace, email="ann@example.com", tags=["coach"])

    undo_import(client, import_file(client, CONTENT))

    assert load_tags(session, contact) == ["coach"]


def test_undo_keeps_contact_with_activity(client, session, workspace):
    result = import_file(client, CONTENT)
    change_stage(session, workspace.id, [load_only_contact(session).id], Stage.CUSTOMER, NOW)
    session.commit()

    assert undo_import(client, result)["removedCount"] == 0


def test_undo_keeps_edited_contact(client, session, clock):
    result = import_file(client, CONTENT)
    clock.advance_time(minutes=1)
    edit = {"firstName": "Ann", "updatedAt": clock.get_time().isoformat()}
    client.patch(f"/contacts/{load_only_contact(session).id}", json=edit)

    assert undo_import(client, result)["removedCount"] == 0


def test_undo_keeps_contact_tagged_by_later_import(client):
    result = import_file(client, CONTENT)
    import_file(client, CONTENT, tags=["retreat"])

    assert undo_import(client, result)["removedCount"] == 0


def test_undo_keeps_opt_out(client, session, workspace):
    undo_import(client, import_file(client, CONTENT, isEveryoneUnsubscribed=True))

    assert find_opt_out(session, workspace.id, "ann@example.com") is not None


def test_repeated_undo_keeps_first_result(client):
    result = undo_import(client, import_file(client, CONTENT))

    assert undo_import(client, result)["removedCount"] == 1


def test_running_import_cannot_be_undone(client):
    started = start_import(client, create_draft(client, CONTENT)).json()

    assert client.post(f"/contact-imports/{started['id']}/undo").status_code == 409
