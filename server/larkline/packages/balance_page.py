from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.models.availability import BookingType
from larkline.models.workspaces import Workspace
from larkline.packages.links import get_purchase_by_token
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession

router = APIRouter(include_in_schema=False)


@router.get("/packages/balance/{token}")
def show_package_balance(
    token: str, session: DatabaseSession, runtime: CurrentRuntime
) -> HTMLResponse:
    purchase = get_purchase_by_token(session, token)
    return render_page(
        "packages/balance.html",
        build_brand(runtime.settings, session.get_one(Workspace, purchase.workspace_id)),
        purchase=purchase,
        booking_type=session.get_one(BookingType, purchase.booking_type_id),
        token=token,
    )
