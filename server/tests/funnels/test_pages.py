from datetime import timedelta

import pytest

from tests.clock import NOW
from tests.factories.funnels import (
    build_block,
    build_content,
    create_funnel,
    save_draft,
)


@pytest.fixture
def funnel(session, workspace):
    return create_funnel(session, workspace, build_content(slug="a"), build_content(slug="b"))


def list_slugs(client, funnel):
    return [step["slug"] for step in client.get(f"/funnels/{funnel.id}").json()["steps"]]


def test_new_step_is_last(client, funnel):
    client.post(f"/funnels/{funnel.id}/pages", json={})

    assert list_slugs(client, funnel) == ["a", "b", "new-page"]


def test_duplicate_follows_the_original_with_its_own_slug(client, funnel):
    client.post(f"/pages/{funnel.pages[0].id}/duplicate", json={})

    assert list_slugs(client, funnel) == ["a", "a-2", "b"]


def test_steps_are_reordered(client, funnel):
    page_ids = [str(page.id) for page in reversed(funnel.pages)]

    client.put(f"/funnels/{funnel.id}/page-order", json={"pageIds": page_ids})

    assert list_slugs(client, funnel) == ["b", "a"]


def test_order_that_omits_a_step_is_refused(client, funnel):
    body = {"pageIds": [str(funnel.pages[0].id)]}

    assert client.put(f"/funnels/{funnel.id}/page-order", json=body).status_code == 409


def test_step_is_deleted(client, funnel):
    client.delete(f"/pages/{funnel.pages[0].id}")

    assert list_slugs(client, funnel) == ["b"]


def test_only_step_cannot_be_deleted(client, session, workspace):
    [page] = create_funnel(session, workspace).pages

    assert client.delete(f"/pages/{page.id}").json()["code"] == "last_step"


def test_deleting_the_only_published_step_makes_the_funnel_a_draft(client, funnel):
    client.post(f"/funnels/{funnel.id}/publish?pageId={funnel.pages[0].id}")

    client.delete(f"/pages/{funnel.pages[0].id}")

    assert client.get(f"/funnels/{funnel.id}").json()["status"] == "draft"


def test_draft_with_an_invalid_slug_is_saved(client, funnel):
    save_draft(client, funnel.pages[0], build_content(slug="Sale Page!"))

    assert list_slugs(client, funnel) == ["Sale Page!", "b"]


def test_draft_accepts_the_longest_tag_name(client, funnel):
    content = build_content(build_block("form", tags=["a" * 200]))

    assert save_draft(client, funnel.pages[0], content).status_code == 200


def test_block_order_is_the_list_index(client, funnel):
    blocks = [build_block("text") | {"order": 7}, build_block("heading")]

    record = save_draft(client, funnel.pages[0], build_content(*blocks)).json()["record"]

    assert {block["type"]: block["order"] for block in record["blocks"]} == {
        "text": 0,
        "heading": 1,
    }


def test_block_order_is_not_stored(funnel):
    assert "order" not in funnel.pages[0].draft_content["blocks"][0]


def test_older_draft_is_a_conflict_and_changes_nothing(client, funnel):
    content, updated_at = build_content(slug="older"), NOW - timedelta(seconds=1)

    result = save_draft(client, funnel.pages[0], content, updated_at).json()

    assert (result["conflict"], result["record"]["slug"]) == (True, "a")


def test_future_edit_time_does_not_block_later_drafts(client, funnel):
    save_draft(client, funnel.pages[0], build_content(), NOW + timedelta(days=1))

    assert save_draft(client, funnel.pages[0], build_content()).json()["conflict"] is False


@pytest.mark.parametrize(
    "content",
    [
        build_content(build_block("script")),
        build_content(build_block("text"), build_block("text")),
        build_content(build_block("text", text="a" * 5001)),
        build_content(build_block("text", text="\x00")),
        build_content(themeId="unknown"),
    ],
)
def test_malformed_draft_is_refused(client, funnel, content):
    assert save_draft(client, funnel.pages[0], content).status_code == 422
