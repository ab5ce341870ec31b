import pytest

from larkline.contact_imports.tasks import undo_next_import
from tests.factories.automations import (
    ADD_TAG,
    SEND_EMAIL,
    WAIT_ONE_DAY,
    advance_runs,
    build_step,
    build_trigger,
    create_automation,
    get_contact,
    get_only_run,
    list_outcomes,
    list_runs,
    patch_automation,
    post_runs,
    run_steps,
    run_worker,
)
from tests.factories.contact_imports import import_file
from tests.factories.contacts import create_contact
from tests.factories.workspaces import build_auth_headers, create_workspace, get_owner

IMPORT_CONTENT = "Email,Tags\nann@example.com,vip\n"
VIP_TRIGGER = build_trigger("tag_added", tag="vip")


def list_statuses(client, automation):
    return sorted(run["status"] for run in list_runs(client, automation))


def undo_import(client, contact_import):
    client.post(f"/contact-imports/{contact_import['id']}/undo").raise_for_status()
    undo_next_import(client.app.state.runtime)


def test_disabled_automation_starts_no_run(client, session, workspace):
    automation = create_automation(client, WAIT_ONE_DAY, trigger=VIP_TRIGGER)
    patch_automation(client, automation, enabled=False)

    create_contact(session, workspace, tags=["vip"])
    advance_runs(client)

    assert list_runs(client, automation) == []


def test_contact_cannot_be_added_to_a_disabled_automation(client, contact):
    automation = create_automation(client, WAIT_ONE_DAY, enabled=False)

    assert post_runs(client, automation, contact).json()["code"] == "automation_disabled"


def test_two_events_start_one_active_run(client, session, workspace):
    automation = create_automation(client, WAIT_ONE_DAY, trigger=build_trigger("tag_added"))

    create_contact(session, workspace, tags=["vip", "lead"])
    advance_runs(client)

    assert list_statuses(client, automation) == ["waiting"]


def test_selection_skips_contacts_with_an_active_run(client, session, workspace, contact):
    automation = run_steps(client, contact, WAIT_ONE_DAY)

    response = post_runs(client, automation, contact, create_contact(session, workspace))

    assert response.json() == {"count": 1}


def test_contact_can_start_again_after_a_run_ends(client, contact):
    automation = run_steps(client, contact, ADD_TAG)

    assert post_runs(client, automation, contact).json() == {"count": 1}


def test_automations_that_trigger_each_other_run_once_each(client, contact):
    first, second = (
        create_automation(
            client,
            build_step("move_stage", stage=target),
            trigger=build_trigger("stage_changed", stage=source),
        )
        for source, target in [("contacted", "qualified"), ("qualified", "contacted")]
    )

    client.post("/contacts/bulk-stage", json={"selection": {"filter": {}}, "stage": "contacted"})
    advance_runs(client)

    assert list_outcomes(client, first) == [("completed", None), ("loop_refused", None)]
    assert list_outcomes(client, second) == [("completed", None)]


def test_run_continues_on_the_version_that_it_started_with(client, contact, clock):
    automation = run_steps(client, contact, WAIT_ONE_DAY, ADD_TAG)
    patch_automation(client, automation, steps=[build_step("add_tag", tag="edited")])

    clock.advance_time(days=1)
    run_worker(client)

    assert get_contact(client, contact)["tags"] == ["welcomed"]


@pytest.mark.parametrize(("stops_runs", "expected_status"), [(True, "cancelled"), (False, "done")])
def test_disabling_stops_runs_only_if_asked(client, contact, clock, stops_runs, expected_status):
    automation = run_steps(client, contact, WAIT_ONE_DAY)

    patch_automation(client, automation, enabled=False, stopRuns=stops_runs)
    clock.advance_time(days=1)
    run_worker(client)

    assert list_statuses(client, automation) == [expected_status]


def test_stopped_run_does_not_send_its_queued_message(client, contact, outbox):
    automation = create_automation(client, SEND_EMAIL)
    post_runs(client, automation, contact)
    advance_runs(client)

    response = client.post(f"/automation-runs/{get_only_run(client, automation)['id']}/stop")
    run_worker(client)

    assert (response.json()["status"], outbox.list_items()) == ("cancelled", [])


def test_deleting_an_automation_deletes_its_runs(client, contact):
    automation = run_steps(client, contact, ADD_TAG, WAIT_ONE_DAY)

    client.delete(f"/automations/{automation['id']}").raise_for_status()

    assert list_runs(client, automation) == []


def test_deletion_preview_counts_active_runs(client, contact):
    run_steps(client, contact, WAIT_ONE_DAY)
    run_steps(client, contact, ADD_TAG)

    preview = client.post("/contact-deletions/preview", json={"ids": [str(contact.id)]})

    assert preview.json()["automationRunCount"] == 1


def test_deleting_a_contact_cancels_its_runs(client, contact):
    automation = run_steps(client, contact, WAIT_ONE_DAY)

    client.delete(f"/contacts/{contact.id}")

    assert list_outcomes(client, automation) == [("cancelled", "contact_deleted")]


def test_merge_keeps_one_active_run(client, session, workspace, contact):
    duplicate = create_contact(session, workspace)
    automation = run_steps(client, contact, WAIT_ONE_DAY)
    post_runs(client, automation, duplicate)

    client.post(
        "/contact-merges", json={"sourceId": str(duplicate.id), "targetId": str(contact.id)}
    )

    assert list_statuses(client, automation) == ["cancelled", "waiting"]


@pytest.mark.parametrize(("starts_automations", "expected_count"), [(True, 1), (False, 0)])
def test_import_starts_runs_only_if_asked(client, starts_automations, expected_count):
    automation = create_automation(client, WAIT_ONE_DAY, trigger=VIP_TRIGGER)

    import_file(client, IMPORT_CONTENT, startsAutomations=starts_automations)
    advance_runs(client)

    assert len(list_runs(client, automation)) == expected_count


def test_import_undo_cancels_the_run_of_a_merged_contact(client, contact):
    automation = create_automation(client, WAIT_ONE_DAY, trigger=VIP_TRIGGER)
    contact_import = import_file(client, IMPORT_CONTENT, startsAutomations=True)
    advance_runs(client)

    undo_import(client, contact_import)

    assert list_outcomes(client, automation) == [("cancelled", "import_undone")]


def test_unprocessed_event_of_an_undone_import_starts_no_run(client, contact):
    automation = create_automation(client, WAIT_ONE_DAY, trigger=VIP_TRIGGER)

    undo_import(client, import_file(client, IMPORT_CONTENT, startsAutomations=True))
    advance_runs(client)

    assert list_runs(client, automation) == []


def test_runs_are_filtered_by_contact_and_status(client, session, workspace, contact):
    waiting = run_steps(client, contact, WAIT_ONE_DAY)
    run_steps(client, contact, ADD_TAG)
    run_steps(client, create_contact(session, workspace), WAIT_ONE_DAY)

    page = client.get("/automation-runs", params={"contactId": contact.id, "statuses": ["waiting"]})

    assert [run["automationId"] for run in page.json()["items"]] == [waiting["id"]]


def test_runs_of_another_workspace_are_not_listed(client, session, contact):
    automation = run_steps(client, contact, WAIT_ONE_DAY)
    other_workspace = create_workspace(session)

    client.headers = build_auth_headers(
        session, get_owner(session, other_workspace), other_workspace
    )

    assert list_runs(client, automation) == []
