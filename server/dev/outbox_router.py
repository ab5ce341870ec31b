from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from dev.outbox import DevOutbox, OutboxItem
from dev.store import DevStore
from dev.templating import render_dev_page
from larkline.core.schemas import ApiModel
from larkline.models.workspaces import Workspace
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession

PAGE_ITEM_COUNT = 50

router = APIRouter(prefix="/dev")


class OutboxResponse(ApiModel):
    items: list[OutboxItem]


@router.get("/outbox")
def list_outbox_items(runtime: CurrentRuntime, to: str = "") -> OutboxResponse:
    return OutboxResponse(items=DevOutbox(DevStore(runtime.settings)).list_items(to))


@router.get("")
def show_outbox_page(
    runtime: CurrentRuntime, session: DatabaseSession, to: str = ""
) -> HTMLResponse:
    items = list_outbox_items(runtime, to).items[:PAGE_ITEM_COUNT]
    workspaces = session.scalars(select(Workspace).order_by(Workspace.created_at.desc())).all()
    return render_dev_page("outbox.html", items=items, to=to, workspaces=workspaces)
