from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from urllib.parse import urlencode
from uuid import UUID

from larkline.core.errors import NotFoundError
from larkline.funnels.addresses import build_page_path
from larkline.funnels.page_content import PageContent, parse_draft, parse_published_content
from larkline.models.funnels import Funnel, FunnelPage

UTM_PARAMETER_NAMES = ("utm_source", "utm_medium", "utm_campaign", "utm_term", "utm_content")
MAX_UTM_VALUE_LENGTH = 200


@dataclass(frozen=True, eq=False)
class LiveStep:
    page_id: UUID
    content: PageContent


@dataclass(frozen=True)
class Visit:
    """One request for a step of a funnel."""

    funnel: Funnel
    live_steps: list[LiveStep]
    step: LiveStep
    utm: Mapping[str, str]
    now: datetime

    def find_next_step(self) -> LiveStep | None:
        next_index = self.live_steps.index(self.step) + 1
        return self.live_steps[next_index] if next_index < len(self.live_steps) else None

    def get_path_slug(self, step: LiveStep) -> str:
        return "" if step is self.live_steps[0] else step.content.slug

    def build_href(self, step: LiveStep, **parameters: str) -> str:
        """The UTM values stay in the URL, so a later step's form stores them without a cookie."""
        path = build_page_path(self.funnel, self.get_path_slug(step))
        query = urlencode({**self.utm, **parameters})
        return f"{path}?{query}" if query else path


def read_utm_values(query_parameters: Mapping[str, str]) -> dict[str, str]:
    return {
        name: value.replace("\x00", "")[:MAX_UTM_VALUE_LENGTH]
        for name in UTM_PARAMETER_NAMES
        if (value := query_parameters.get(name))
    }


def build_visit(funnel: Funnel, slug: str, utm: Mapping[str, str], now: datetime) -> Visit:
    """An empty slug names the first published step."""
    live_steps = [
        LiveStep(page.id, content)
        for page in funnel.pages
        if (content := parse_published_content(page))
    ]
    step = next((step for step in live_steps if slug in ("", step.content.slug)), None)
    if step is None:
        raise NotFoundError(f"funnel_id={funnel.id} has no published page with slug={slug!r}")
    return Visit(funnel, live_steps, step, utm, now)


def build_preview_visit(funnel: Funnel, page: FunnelPage, now: datetime) -> Visit:
    """Return a visit to page as if every draft of the funnel were published."""
    steps = [LiveStep(other.id, parse_draft(other)) for other in funnel.pages]
    return Visit(funnel, steps, steps[funnel.pages.index(page)], {}, now)
