from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError
from larkline.core.invalidation import Topic
from larkline.core.locks import acquire_advisory_lock
from larkline.core.pagination import Page, fetch_page
from larkline.coupons import public_router
from larkline.coupons.quotes import count_uses, find_coupon, is_expired
from larkline.coupons.schemas import (
    CouponCreate,
    CouponFields,
    CouponResponse,
    CouponStatus,
    CouponWrite,
)
from larkline.models.coupons import Coupon
from larkline.models.workspaces import Workspace
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(tags=[Topic.PAYMENTS])
router.include_router(public_router.router)


@router.get("/coupons")
def list_coupons(
    workspace: CurrentWorkspace, session: DatabaseSession, now: Now, cursor: str | None = None
) -> Page[CouponResponse]:
    coupons, next_cursor = fetch_page(
        session,
        select(Coupon).where(Coupon.workspace_id == workspace.id),
        [Coupon.created_at, Coupon.id],
        cursor,
        descending=True,
    )
    return Page(items=_serialize_coupons(session, workspace, coupons, now), next_cursor=next_cursor)


@router.post("/coupons", status_code=201)
def create_coupon(
    body: CouponCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CouponResponse:
    _require_unused_code(session, workspace.id, body.id, body.code)
    coupon = find_repeated_create(session, Coupon, workspace.id, body.id)
    if coupon is None:
        coupon = Coupon(workspace_id=workspace.id, created_at=now, **body.model_dump())
        session.add(coupon)
    return _serialize_coupons(session, workspace, [coupon], now)[0]


@router.get("/coupons/{coupon_id}")
def get_coupon(
    coupon_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CouponResponse:
    coupon = get_workspace_record(session, Coupon, workspace.id, coupon_id)
    return _serialize_coupons(session, workspace, [coupon], now)[0]


@router.put("/coupons/{coupon_id}")
def update_coupon(
    coupon_id: UUID,
    body: CouponWrite,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> CouponResponse:
    coupon = get_workspace_record(session, Coupon, workspace.id, coupon_id)
    _require_unused_code(session, workspace.id, coupon.id, body.code)
    for field_name, value in body:
        setattr(coupon, field_name, value)
    return _serialize_coupons(session, workspace, [coupon], now)[0]


@router.delete("/coupons/{coupon_id}", status_code=204)
def delete_coupon(coupon_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession) -> None:
    """Payments keep the code and discount that they were made with."""
    session.delete(get_workspace_record(session, Coupon, workspace.id, coupon_id))


def _require_unused_code(session: Session, workspace_id: UUID, coupon_id: UUID, code: str) -> None:
    acquire_advisory_lock(session, f"coupon:{workspace_id}:{code}")
    existing_coupon = find_coupon(session, workspace_id, code)
    if existing_coupon is not None and existing_coupon.id != coupon_id:
        raise ConflictError(
            "coupon_code_taken", f"code={code} already exists", {"code": "coupon_code_taken"}
        )


def _serialize_coupons(
    session: Session, workspace: Workspace, coupons: list[Coupon], now: datetime
) -> list[CouponResponse]:
    use_counts = count_uses(session, [coupon.id for coupon in coupons], now)
    return [
        CouponResponse(
            **dict(CouponFields.model_validate(coupon)),
            use_count=use_counts[coupon.id],
            status=_get_status(coupon, use_counts[coupon.id], workspace, now),
        )
        for coupon in coupons
    ]


def _get_status(
    coupon: Coupon, use_count: int, workspace: Workspace, now: datetime
) -> CouponStatus:
    if is_expired(coupon, workspace, now):
        return CouponStatus.EXPIRED
    if coupon.use_limit is not None and use_count >= coupon.use_limit:
        return CouponStatus.EXHAUSTED
    return CouponStatus.ACTIVE
