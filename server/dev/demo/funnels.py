from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.forms import get_demo_form
from dev.fake_dns import FakeDnsResolver
from dev.store import DevStore
from larkline.domains.dns_records import build_ownership_record, build_routing_record
from larkline.funnels.page_content import PageContent
from larkline.funnels.publishing import publish_pages
from larkline.funnels.steps import insert_funnel, insert_step, instantiate_template
from larkline.funnels.templates import build_template_content, load_template
from larkline.models.contacts import Contact
from larkline.models.domains import Domain, DomainFailureReason, DomainStatus
from larkline.models.funnels import DailyPageVisits, Funnel, FunnelConversion
from larkline.models.workspaces import Workspace
from larkline.runtime.context import get_settings

THANK_YOU_CONTENT = PageContent.model_validate(
    {
        "title": "Thank you",
        "themeId": "terracotta",
        "isInNavigation": False,
        "blocks": [
            {
                "type": "heading",
                "props": {
                    "eyebrow": "You’re in",
                    "text": "Your guide is *on its way*",
                    "size": "large",
                },
                "style": {"alignment": "center"},
            },
            {
                "type": "text",
                "props": {"text": "Start with the worksheet on page three. It takes ten minutes."},
                "style": {"alignment": "center"},
            },
        ],
    }
)


def seed_funnels(session: Session, workspace: Workspace, now: datetime) -> None:
    def add_funnel(name: str, age_days: int, *contents: PageContent) -> Funnel:
        created_at = now - timedelta(days=age_days)
        funnel = insert_funnel(session, workspace.id, uuid4(), name, created_at)
        for index, content in enumerate(contents):
            insert_step(funnel, uuid4(), content, index, created_at)
        session.flush()
        return funnel

    guide_content = build_template_content(
        load_template("pricing-guide"),
        now,
        form_id=get_demo_form(session, workspace, "Pricing guide signup").id,
        booking_type_id=None,
    )
    guide = add_funnel("Free pricing guide", 205, guide_content, THANK_YOU_CONTENT)
    _publish_with_traffic(session, guide, ["Free pricing guide", "Instagram"], now)

    class_content = instantiate_template(session, workspace.id, "masterclass", now)
    masterclass = add_funnel("Group program masterclass", 210, class_content)
    _publish_with_traffic(session, masterclass, ["Webinar"], now)
    masterclass.pages[0].draft_content = masterclass.pages[0].draft_content | {"theme_id": "cobalt"}

    add_funnel(
        "Brand clarity call", 2, instantiate_template(session, workspace.id, "brand-studio", now)
    )
    _seed_domains(session, workspace, now)


def _publish_with_traffic(
    session: Session, funnel: Funnel, lead_sources: list[str], now: datetime
) -> None:
    publish_pages(funnel, funnel.pages, funnel.created_at)
    leads = session.scalars(
        select(Contact).where(
            Contact.workspace_id == funnel.workspace_id, Contact.source.in_(lead_sources)
        )
    ).all()
    session.add_all(
        FunnelConversion(
            workspace_id=funnel.workspace_id,
            page_id=funnel.pages[0].id,
            contact_id=lead.id,
            created_at=lead.created_at,
        )
        for lead in leads
    )
    for age_days in range((now - funnel.created_at).days):
        day = now.date() - timedelta(days=age_days)
        lead_count = sum(lead.created_at.date() == day for lead in leads)
        for page in funnel.pages:
            visit_count = lead_count if page.order else 3 * lead_count + age_days % 3
            session.add(DailyPageVisits(page_id=page.id, day=day, visit_count=visit_count))


def _seed_domains(session: Session, workspace: Workspace, now: datetime) -> None:
    shared_values = {
        "workspace_id": workspace.id,
        "created_at": now - timedelta(hours=3),
        "checked_at": now - timedelta(minutes=4),
        "next_check_at": now + timedelta(hours=1),
    }
    verified = Domain(
        hostname="www.northlight.example", status=DomainStatus.VERIFIED, **shared_values
    )
    pending = Domain(
        hostname="learn.northlight.example",
        failure_reason=DomainFailureReason.TXT_MISSING,
        **shared_values,
    )
    session.add_all([verified, pending])
    settings = get_settings(session)
    resolver = FakeDnsResolver(DevStore(settings))
    resolver.set_record(build_ownership_record(settings, verified))
    resolver.set_record(build_routing_record(settings, verified))
