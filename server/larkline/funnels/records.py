from uuid import UUID

from sqlalchemy.orm import Session

from larkline.models.funnels import Funnel, FunnelPage
from larkline.workspaces.scoping import get_workspace_record


def lock_funnel(session: Session, workspace_id: UUID, funnel_id: UUID) -> Funnel:
    """Return the funnel for a change to its settings or steps, and invalidate its cached HTML."""
    funnel = get_workspace_record(session, Funnel, workspace_id, funnel_id, for_update=True)
    funnel.revision += 1
    return funnel


def lock_step(session: Session, workspace_id: UUID, page_id: UUID) -> tuple[Funnel, FunnelPage]:
    page = get_workspace_record(session, FunnelPage, workspace_id, page_id)
    funnel = lock_funnel(session, workspace_id, page.funnel_id)
    # The page may have changed, or been deleted, before the funnel's lock was granted.
    return funnel, get_workspace_record(session, FunnelPage, workspace_id, page_id, for_update=True)
