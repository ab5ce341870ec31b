from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.models.availability import BookingType
from larkline.models.packages import Package
from larkline.packages.links import build_package_url
from larkline.packages.schemas import (
    PackageCreate,
    PackageFields,
    PackageResponse,
)
from larkline.runtime.context import get_settings
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.archiving import ArchiveUpdate, build_archive_filter
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(prefix="/packages", tags=[Topic.PAYMENTS, Topic.BOOKINGS])


@router.get("")
def list_packages(
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    archived: bool = False,
    cursor: str | None = None,
) -> Page[PackageResponse]:
    statement = select(Package).where(
        Package.workspace_id == workspace.id,
        build_archive_filter(Package.archived_at, archived),
    )
    packages, next_cursor = fetch_page(
        session, statement, [Package.created_at, Package.id], cursor, descending=True
    )
    return Page(
        items=[_serialize_package(session, item) for item in packages], next_cursor=next_cursor
    )


@router.post("", status_code=201)
def create_package(
    body: PackageCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> PackageResponse:
    package = find_repeated_create(session, Package, workspace.id, body.id)
    if package is None:
        package = Package(workspace_id=workspace.id, created_at=now)
        _assign_fields(session, package, body)
        session.add(package)
    return _serialize_package(session, package)


@router.get("/{package_id}")
def get_package(
    package_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> PackageResponse:
    return _serialize_package(
        session, get_workspace_record(session, Package, workspace.id, package_id)
    )


@router.put("/{package_id}")
def update_package(
    package_id: UUID, body: PackageFields, workspace: CurrentWorkspace, session: DatabaseSession
) -> PackageResponse:
    """Change the offer. Existing purchases keep what they were sold."""
    package = get_workspace_record(session, Package, workspace.id, package_id)
    _assign_fields(session, package, body)
    return _serialize_package(session, package)


@router.put("/{package_id}/archived")
def set_package_archived(
    package_id: UUID,
    body: ArchiveUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> PackageResponse:
    package = get_workspace_record(session, Package, workspace.id, package_id)
    package.archived_at = body.get_archived_at(now)
    return _serialize_package(session, package)


def _assign_fields(session: Session, package: Package, fields: PackageFields) -> None:
    package.booking_type = get_workspace_record(
        session, BookingType, package.workspace_id, fields.booking_type_id
    )
    for name, value in fields:
        setattr(package, name, value)


def _serialize_package(session: Session, package: Package) -> PackageResponse:
    return PackageResponse(
        **dict(PackageFields.model_validate(package)),
        id=package.id,
        archived_at=package.archived_at,
        booking_type_name=package.booking_type.name,
        is_on_sale=package.is_on_sale,
        url=build_package_url(get_settings(session), package.id),
    )
