"""The page that lists a workspace's booking types and packages."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select

from larkline.branding.brand import build_brand
from larkline.branding.pages import render_page
from larkline.models.availability import BookingType
from larkline.models.packages import Package
from larkline.models.workspaces import Workspace
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession
from larkline.workspaces.scoping import get_public_record

router = APIRouter()


@router.get("/book/with/{workspace_id}")
def show_index_page(
    workspace_id: UUID, session: DatabaseSession, runtime: CurrentRuntime
) -> HTMLResponse:
    workspace = get_public_record(session, Workspace, workspace_id)
    booking_types = session.scalars(
        select(BookingType)
        .where(BookingType.workspace_id == workspace_id, BookingType.archived_at.is_(None))
        .order_by(BookingType.created_at)
    ).all()
    packages = session.scalars(
        select(Package).where(Package.workspace_id == workspace_id).order_by(Package.created_at)
    )
    return render_page(
        "booking_pages/index.html",
        build_brand(runtime.settings, workspace),
        currency=workspace.currency,
        booking_types=booking_types,
        packages=[package for package in packages if package.is_on_sale],
    )
