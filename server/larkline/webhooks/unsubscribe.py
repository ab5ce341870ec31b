"""The unsubscribe page, whose POST is also the RFC 8058 one-click endpoint."""

from dataclasses import dataclass
from typing import Annotated, Literal

from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse
from sqlalchemy.orm import Session

from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.contacts.opt_outs import add_opt_out, find_opt_out, remove_opt_out
from larkline.core.errors import NotFoundError
from larkline.messaging.opt_out_attribution import attribute_opt_out
from larkline.messaging.unsubscribe_links import parse_unsubscribe_token
from larkline.models.contacts import OptOutCause
from larkline.models.workspaces import Workspace
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/unsubscribe/{token}")


@dataclass(frozen=True)
class Subscription:
    token: str
    workspace: Workspace
    address: str


def load_subscription(token: str, session: DatabaseSession) -> Subscription:
    workspace_id, address = parse_unsubscribe_token(get_settings(session), token)
    workspace = session.get(Workspace, workspace_id)
    if workspace is None:
        raise NotFoundError(f"Workspace id={workspace_id} does not exist")
    return Subscription(token, workspace, address)


LinkedSubscription = Annotated[Subscription, Depends(load_subscription)]


@router.api_route("", methods=["GET", "HEAD"])
def show_unsubscribe_page(
    subscription: LinkedSubscription, session: DatabaseSession
) -> HTMLResponse:
    """Change nothing, because mail scanners follow links."""
    opt_out = find_opt_out(session, subscription.workspace.id, subscription.address)
    return _render_state(session, subscription, "unsubscribed" if opt_out else "subscribed")


@router.post("")
def unsubscribe_address(
    subscription: LinkedSubscription, session: DatabaseSession, now: Now
) -> HTMLResponse:
    workspace_id = subscription.workspace.id
    add_opt_out(session, workspace_id, "email", subscription.address, OptOutCause.UNSUBSCRIBED, now)
    attribute_opt_out(session, workspace_id, subscription.address, now)
    return _render_state(session, subscription, "unsubscribed")


@router.post("/undo")
def resubscribe_address(
    subscription: LinkedSubscription, session: DatabaseSession, now: Now
) -> HTMLResponse:
    remove_opt_out(session, subscription.workspace.id, "email", subscription.address, now)
    return _render_state(session, subscription, "resubscribed")


def _render_state(
    session: Session,
    subscription: Subscription,
    state: Literal["subscribed", "unsubscribed", "resubscribed"],
) -> HTMLResponse:
    return render_page(
        "messaging/subscription.html",
        build_brand(get_settings(session), subscription.workspace),
        state=state,
        address=subscription.address,
        token=subscription.token,
    )
