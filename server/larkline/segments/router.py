from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.errors import ConflictError
from larkline.core.invalidation import Topic
from larkline.core.pagination import Page, fetch_page
from larkline.core.schemas import CountResponse
from larkline.models.campaigns import Campaign, CampaignStatus
from larkline.models.segments import Segment
from larkline.models.workspaces import Workspace
from larkline.runtime.dependencies import DatabaseSession, Now
from larkline.segments.compiler import compile_rules
from larkline.segments.counts import count_matching_contacts
from larkline.segments.rules import RuleSet
from larkline.segments.schemas import SegmentCreate, SegmentResponse, SegmentUpdate
from larkline.segments.storage import dump_rule_set, load_rule_sets
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import find_repeated_create, get_workspace_record

router = APIRouter(prefix="/segments", tags=[Topic.CONTACTS])


@router.get("")
def list_segments(
    workspace: CurrentWorkspace, session: DatabaseSession, cursor: str | None = None
) -> Page[SegmentResponse]:
    statement = select(Segment).where(Segment.workspace_id == workspace.id)
    segments, next_cursor = fetch_page(session, statement, [Segment.created_at, Segment.id], cursor)
    return Page(items=_serialize_segments(session, segments), next_cursor=next_cursor)


@router.post("", status_code=201)
def create_segment(
    body: SegmentCreate, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> SegmentResponse:
    segment = find_repeated_create(session, Segment, workspace.id, body.id)
    if segment is None:
        segment = Segment(id=body.id, workspace_id=workspace.id, created_at=now)
        _save_segment(session, workspace, segment, body, now)
    return _serialize_segments(session, [segment])[0]


@router.post("/count")
def count_segment(
    body: RuleSet, workspace: CurrentWorkspace, session: DatabaseSession, now: Now
) -> CountResponse:
    """Count the contacts that match rules that need not be saved."""
    condition = compile_rules(session, workspace, body, now)
    return CountResponse(count=count_matching_contacts(session, condition))


@router.get("/{segment_id}")
def get_segment(
    segment_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession
) -> SegmentResponse:
    segment = get_workspace_record(session, Segment, workspace.id, segment_id)
    return _serialize_segments(session, [segment])[0]


@router.put("/{segment_id}")
def update_segment(
    segment_id: UUID,
    body: SegmentUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    now: Now,
) -> SegmentResponse:
    segment = get_workspace_record(session, Segment, workspace.id, segment_id)
    _save_segment(session, workspace, segment, body, now)
    return _serialize_segments(session, [segment])[0]


@router.delete("/{segment_id}", status_code=204)
def delete_segment(segment_id: UUID, workspace: CurrentWorkspace, session: DatabaseSession) -> None:
    segment = get_workspace_record(session, Segment, workspace.id, segment_id)
    campaign_id = session.scalar(
        select(Campaign.id).filter_by(segment_id=segment.id, status=CampaignStatus.SCHEDULED)
    )
    if campaign_id is not None:
        message = f"segment_id={segment.id} is the audience of campaign_id={campaign_id}"
        raise ConflictError("segment_has_scheduled_campaign", message)
    session.delete(segment)


def _save_segment(
    session: Session, workspace: Workspace, segment: Segment, body: SegmentUpdate, now: datetime
) -> None:
    # Compiling rejects an operator or value that does not fit its field.
    compile_rules(session, workspace, body, now)
    segment.name = body.name
    segment.rule_set = dump_rule_set(session, workspace.id, body)
    session.add(segment)


def _serialize_segments(session: Session, segments: Sequence[Segment]) -> list[SegmentResponse]:
    rule_sets = load_rule_sets(session, [segment.rule_set for segment in segments])
    return [
        SegmentResponse(
            id=segment.id,
            workspace_id=segment.workspace_id,
            name=segment.name,
            match=rule_set.match,
            rules=rule_set.rules,
            created_at=segment.created_at,
        )
        for segment, rule_set in zip(segments, rule_sets, strict=True)
    ]
