import pytest

from larkline.models.domains import DomainStatus
from tests.factories.forms import build_field
from tests.factories.funnels import (
    build_block,
    build_checkout_block,
    build_content,
    create_domain,
    create_form_block,
    create_funnel,
    create_published_funnel,
    save_draft,
)
from tests.factories.workspaces import create_workspace


def publish_funnel(client, funnel):
    return client.post(f"/funnels/{funnel.id}/publish")


def list_problem_codes(client, funnel, **parameters):
    problems = client.get(f"/funnels/{funnel.id}/problems", params=parameters).json()
    return [problem["code"] for problem in problems]


def test_funnel_without_a_domain_publishes_on_the_server_address(client, session, workspace):
    response = publish_funnel(client, create_funnel(session, workspace))

    assert response.json()["steps"][0]["publishedUrl"] == "http://testserver/p/guide"


@pytest.mark.parametrize("slug", ["Sale Page!", "", "a" * 61, "café", "sale\n"])
def test_invalid_slug_is_refused(client, session, workspace, slug):
    funnel = create_funnel(session, workspace, build_content(slug=slug))

    assert publish_funnel(client, funnel).json()["fields"] == {"slug": "slug_invalid"}


def test_every_problem_is_listed(client, session, workspace):
    funnel = create_funnel(session, workspace, build_content(title=" ", slug="", blocks=[]))

    assert list_problem_codes(client, funnel) == ["title_missing", "slug_invalid", "page_empty"]


def test_slug_of_another_step_is_refused(client, session, workspace):
    funnel = create_funnel(session, workspace, build_content(), build_content())

    assert list_problem_codes(client, funnel) == ["slug_taken", "slug_taken"]


def test_slug_that_another_step_still_serves_is_refused(client, session, workspace):
    funnel = create_published_funnel(
        session, workspace, build_content(slug="a"), build_content(slug="b")
    )
    save_draft(client, funnel.pages[0], build_content(slug="c"))
    save_draft(client, funnel.pages[1], build_content(slug="a"))

    assert list_problem_codes(client, funnel, pageId=str(funnel.pages[1].id)) == ["slug_taken"]


def test_refusal_names_the_unverified_domain(client, session, workspace):
    domain = create_domain(session, workspace, status=DomainStatus.PENDING)

    response = publish_funnel(client, create_funnel(session, workspace, domain=domain))

    assert "www.coach.example" in response.json()["message"]


@pytest.mark.parametrize(
    ("block", "expected_code"),
    [
        (build_block("heading", text=" "), "text_missing"),
        (build_block("faq", items=[{"question": "Why?"}]), "text_missing"),
        (build_block("image"), "image_missing"),
        (build_block("video", url="javascript:alert(1)"), "video_missing"),
        (build_block("button"), "button_label_missing"),
        (build_block("button", label="Go", action="url", url="not a link"), "button_url_invalid"),
        (build_block("button", label="Go", action="next_step"), "button_target_missing"),
        (build_block("button", label="Go", action="scroll"), "button_target_missing"),
        (build_block("button", label="Go", action="page"), "button_target_missing"),
        (build_block("form", buttonLabel="Send"), "form_missing"),
        (build_block("countdown"), "countdown_end_missing"),
        (build_checkout_block(offer={"kind": "product", "name": "Free"}), "product_incomplete"),
        (build_checkout_block(offer={"kind": "package"}), "product_incomplete"),
        (build_block("booking", buttonLabel="Book"), "booking_type_missing"),
        (build_block("testimonial", quote="Great", isSample=True), "sample_testimonial"),
    ],
)
def test_unfinished_block_is_a_problem(client, session, workspace, block, expected_code):
    funnel = create_funnel(session, workspace, build_content(block))

    assert list_problem_codes(client, funnel) == [expected_code]


def test_form_of_another_workspace_is_missing(client, session, workspace):
    block = create_form_block(session, create_workspace(session))
    funnel = create_funnel(session, workspace, build_content(block))

    assert list_problem_codes(client, funnel) == ["form_missing"]


def test_form_needs_a_required_email_or_phone(client, session, workspace):
    block = create_form_block(session, workspace, fields=[build_field()])
    funnel = create_funnel(session, workspace, build_content(block))

    assert list_problem_codes(client, funnel) == ["form_without_address"]


def test_checkout_needs_a_payment_account(client, session, workspace):
    workspace.payment_account_id = None
    funnel = create_funnel(session, workspace, build_content(build_checkout_block()))

    assert list_problem_codes(client, funnel) == ["payment_account_missing"]


@pytest.fixture
def edited_funnel(client, session, workspace):
    funnel = create_published_funnel(session, workspace)
    content = build_content(build_block("heading", text="Edited"), title="Edited", slug="moved")
    save_draft(client, funnel.pages[0], content)
    return funnel


def test_edit_stays_in_draft(client, edited_funnel):
    assert "Edited" not in client.get("/p/guide").raise_for_status().text


def test_draft_slug_does_not_move_the_live_page(client, edited_funnel):
    assert "Welcome" in client.get("/p/guide/sign-up").text


def test_edit_is_marked_as_unpublished(client, edited_funnel):
    assert client.get(f"/funnels/{edited_funnel.id}").json()["hasUnpublishedChanges"] is True


def test_preview_shows_the_draft(client, edited_funnel):
    assert "Edited" in client.get(f"/pages/{edited_funnel.pages[0].id}/preview").json()["html"]


def test_publishing_replaces_the_cached_page(client, edited_funnel):
    client.get("/p/guide")

    publish_funnel(client, edited_funnel)

    assert "Edited" in client.get("/p/guide").text


@pytest.mark.parametrize("action", ["unpublish", "archive"])
def test_withdrawn_funnel_is_not_served(client, session, workspace, action):
    client.post(f"/funnels/{create_published_funnel(session, workspace).id}/{action}")

    assert client.get("/p/guide").status_code == 404
