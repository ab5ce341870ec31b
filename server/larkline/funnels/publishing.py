from collections.abc import Sequence
from datetime import datetime

from larkline.core.errors import InvalidInputError
from larkline.funnels.problems import PublishProblem
from larkline.models.funnels import Funnel, FunnelPage, FunnelStatus


def publish_pages(funnel: Funnel, pages: Sequence[FunnelPage], now: datetime) -> None:
    for page in pages:
        page.published_content = page.draft_content
        page.published_at = now
    funnel.status = FunnelStatus.PUBLISHED


def build_publish_error(funnel: Funnel, problems: Sequence[PublishProblem]) -> InvalidInputError:
    address = f" on hostname={funnel.domain.hostname}" if funnel.domain else ""
    reasons = "; ".join(f"{problem.field}: {problem.code}" for problem in problems)
    return InvalidInputError(
        "publish_refused",
        f"funnel_id={funnel.id} cannot be published{address}: {reasons}",
        {problem.field: problem.code for problem in problems},
    )
