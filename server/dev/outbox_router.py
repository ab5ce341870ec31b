from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.outbox import DevOutbox, OutboxItem
from dev.store import DevStore
from dev.templating import render_dev_page
from larkline.core.schemas import ApiModel
from larkline.runtime.dependencies import CurrentRuntime

PAGE_ITEM_COUNT = 50

router = APIRouter(prefix="/dev")


class OutboxResponse(ApiModel):
    items: list[OutboxItem]


@router.get("/outbox")
def list_outbox_items(runtime: CurrentRuntime, to: str = "") -> OutboxResponse:
    return OutboxResponse(items=DevOutbox(DevStore(runtime.settings)).list_items(to))


@router.get("")
def show_outbox_page(runtime: CurrentRuntime, to: str = "") -> HTMLResponse:
    items = list_outbox_items(runtime, to).items[:PAGE_ITEM_COUNT]
    return render_dev_page("outbox.html", items=items, to=to)
