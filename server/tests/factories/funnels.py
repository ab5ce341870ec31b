from uuid import uuid4

from larkline.funnels.page_content import PageContent
from larkline.funnels.publishing import publish_pages
from larkline.funnels.steps import insert_step
from larkline.models.domains import Domain, DomainStatus
from larkline.models.funnels import Funnel
from tests.clock import NOW
from tests.factories.forms import build_field, create_form

EMAIL_FIELD = build_field(
    key="email", label="Email", type="email", required=True, contact_field="email"
)


def build_block(block_type, **props):
    """The block's id is its type."""
    return {"id": block_type, "type": block_type, "props": props}


def build_checkout_block(**props):
    offer = {"kind": "product", "name": "Workbook", "priceMinor": 4900}
    return build_block("checkout", **{"offer": offer, "buttonLabel": "Buy"} | props)


def create_form_block(session, workspace, fields=(EMAIL_FIELD,), **props):
    form = create_form(session, workspace, fields=list(fields))
    return build_block("form", formId=str(form.id), buttonLabel="Send", **props)


def build_content(*blocks, **overrides):
    blocks = list(blocks) or [build_block("heading", text="Welcome")]
    return {"title": "Sign up", "slug": "sign-up", "blocks": blocks} | overrides


def create_funnel(session, workspace, *contents, **overrides):
    """Create a draft at /p/guide with one step for each of contents."""
    defaults = {"id": uuid4(), "name": "Guide", "path_prefix": "guide", "created_at": NOW}
    funnel = Funnel(workspace_id=workspace.id, **defaults | overrides)
    for index, content in enumerate(contents or [build_content()]):
        page = insert_step(funnel, uuid4(), PageContent(**content), index, NOW)
        page.draft_content["slug"] = content["slug"]
    session.add(funnel)
    session.commit()
    return funnel


def create_published_funnel(session, workspace, *contents, **overrides):
    funnel = create_funnel(session, workspace, *contents, **overrides)
    publish_pages(funnel, funnel.pages, NOW)
    session.commit()
    return funnel


def create_domain(session, workspace, **overrides):
    defaults = {
        "hostname": "www.coach.example",
        "status": DomainStatus.VERIFIED,
        "created_at": NOW,
        "next_check_at": NOW,
    }
    domain = Domain(workspace_id=workspace.id, **defaults | overrides)
    session.add(domain)
    session.commit()
    return domain


def save_draft(client, page, content, updated_at=NOW):
    return client.put(
        f"/pages/{page.id}", json={"content": content, "updatedAt": updated_at.isoformat()}
    )
