from uuid import uuid4

import pytest

from larkline.tags.names import find_tags
from tests.factories.automations import (
    ADD_TAG,
    IS_CUSTOMER,
    WAIT_ONE_DAY,
    build_step,
    build_trigger,
    create_automation,
    get_automation,
    patch_automation,
    post_automation,
)
from tests.factories.courses import create_course
from tests.factories.forms import create_form
from tests.factories.segments import build_rule
from tests.factories.workspaces import create_workspace

QUALIFY = build_step("move_stage", stage="qualified")


def build_nested_branches(depth):
    inner_steps = [build_nested_branches(depth - 1)] if depth > 1 else []
    return build_step("branch", condition=IS_CUSTOMER, yesSteps=inner_steps)


@pytest.mark.parametrize(
    ("trigger", "step"),
    [
        (build_trigger("tag_added", tag="WELCOMED"), ADD_TAG),
        (build_trigger("tag_added"), ADD_TAG),
        (build_trigger("stage_changed", stage="qualified"), QUALIFY),
        (build_trigger("stage_changed"), QUALIFY),
        (
            build_trigger("tag_added"),
            build_step("branch", condition=IS_CUSTOMER, noSteps=[ADD_TAG]),
        ),
    ],
)
def test_saving_refuses_a_step_that_fires_its_own_trigger(client, trigger, step):
    response = post_automation(client, step, trigger=trigger, enabled=False)

    assert (response.status_code, response.json()["code"]) == (422, "automation_loop")


def test_saving_refuses_a_trigger_that_a_step_fires(client):
    automation = create_automation(client, ADD_TAG)

    response = patch_automation(client, automation, trigger=build_trigger("tag_added"))

    assert response.json()["code"] == "automation_loop"


def test_removing_the_trigger_tag_is_not_a_loop(client):
    trigger = build_trigger("tag_added", tag="vip")

    assert (
        post_automation(client, build_step("remove_tag", tag="vip"), trigger=trigger).status_code
        == 201
    )


@pytest.mark.parametrize(
    ("step", "expected_code"),
    [
        (build_step("add_tag"), "tag_missing"),
        (build_step("grant_course"), "course_missing"),
        (build_step("branch", condition={"rules": []}), "condition_missing"),
    ],
)
def test_incomplete_step_is_reported_by_its_id(client, step, expected_code):
    automation = create_automation(client, step | {"id": "draft"}, enabled=False)

    assert automation["problems"] == [{"code": expected_code, "stepId": "draft"}]


@pytest.mark.parametrize("steps", [[], [build_step("grant_course")]])
def test_problem_blocks_enabling(client, steps):
    automation = create_automation(client, *steps, enabled=False)

    response = patch_automation(client, automation, enabled=True)

    assert response.json()["code"] == "automation_incomplete"


def test_enabled_automation_cannot_become_incomplete(client):
    response = patch_automation(client, create_automation(client, ADD_TAG), steps=[])

    assert response.json()["code"] == "automation_incomplete"


def test_deleted_form_is_a_problem(client, session, workspace):
    form = create_form(session, workspace)
    automation = create_automation(
        client, ADD_TAG, trigger=build_trigger("form_submitted", formId=str(form.id))
    )

    client.delete(f"/forms/{form.id}").raise_for_status()

    assert get_automation(client, automation)["problems"][0]["code"] == "trigger_record_deleted"


def test_deleted_course_is_a_problem_that_allows_other_edits(client, session, workspace):
    course = create_course(session, workspace)
    automation = create_automation(client, build_step("grant_course", courseId=str(course.id)))
    client.delete(f"/courses/{course.id}").raise_for_status()

    response = patch_automation(client, automation, steps=[*automation["steps"], ADD_TAG])

    assert response.json()["problems"][0]["code"] == "course_deleted"


def test_trigger_steps_and_rules_follow_a_renamed_tag(client, session, workspace):
    automation = create_automation(
        client,
        build_step("remove_tag", tag="vip"),
        trigger=build_trigger("tag_added", tag="vip"),
        exitCondition={"rules": [build_rule("tag", "is_not", ["vip"])]},
    )
    (tag,) = find_tags(session, workspace.id, ["vip"])

    client.patch(f"/tags/{tag.id}", json={"name": "Gold"})

    renamed = get_automation(client, automation)
    assert renamed["trigger"]["filter"] == renamed["steps"][0]["config"] == {"tag": "Gold"}
    assert renamed["exitCondition"]["rules"][0]["value"] == ["Gold"]


def test_null_removes_the_exit_condition(client):
    automation = create_automation(client, ADD_TAG, exitCondition=IS_CUSTOMER)

    assert patch_automation(client, automation, exitCondition=None).json()["exitCondition"] is None


def test_repeated_create_returns_the_same_automation(client):
    automation = create_automation(client, ADD_TAG, id=str(uuid4()))

    assert create_automation(client, ADD_TAG, id=automation["id"]) == automation


@pytest.mark.parametrize(
    "steps",
    [
        [build_step("wait", durationMin=0)],
        [build_step("wait", durationMin=10**9)],
        [build_step("send_text", body="Hi {nickname}")],
        [build_step("branch", condition={"rules": [build_rule("stage", "is", "won")]})],
        [ADD_TAG | {"id": "same"}] * 2,
        [ADD_TAG] * 101,
        [build_nested_branches(4)],
    ],
)
def test_invalid_steps_are_refused(client, steps):
    assert post_automation(client, *steps).status_code == 422


def test_unknown_filter_key_is_refused(client):
    trigger = build_trigger("tag_added", name="vip")

    assert post_automation(client, WAIT_ONE_DAY, trigger=trigger).status_code == 422


def test_course_of_another_workspace_is_not_found(client, session):
    course = create_course(session, create_workspace(session))

    response = post_automation(client, build_step("grant_course", courseId=str(course.id)))

    assert response.status_code == 404
