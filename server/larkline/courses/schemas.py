from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from larkline.contacts.summary import ContactSummary
from larkline.core.money import MinorAmount
from larkline.core.schemas import ApiModel, LongText, Name, ShortText
from larkline.models.courses import CourseAccess, EnrollmentSource


class CourseFields(ApiModel):
    title: Name
    description: LongText = ""
    cover_media_id: UUID | None = None
    access: CourseAccess
    price_minor: MinorAmount | None = None
    access_tag: Name | None = None


class CourseCreate(CourseFields):
    id: UUID = Field(default_factory=uuid4)


class CoursePublicationUpdate(ApiModel):
    is_published: bool


class CourseResponse(ApiModel):
    id: UUID
    workspace_id: UUID
    title: str
    description: str
    cover_media_id: UUID | None
    cover_url: str | None
    access: CourseAccess
    price_minor: int | None
    access_tag: str | None
    is_published: bool
    lesson_count: int
    member_count: int
    # The public page on which the course is sold or joined.
    url: str
    portal_url: str
    created_at: datetime


class EnrollmentQuery(ApiModel):
    course_id: UUID | None = None
    contact_id: UUID | None = None
    search: ShortText = ""
    cursor: str | None = None


class EnrollmentCreate(ApiModel):
    course_id: UUID
    contact_id: UUID


class EnrollmentFields(ApiModel):
    id: UUID
    course_id: UUID
    contact_id: UUID
    contact: ContactSummary
    sources: list[EnrollmentSource]
    granted_at: datetime
    revoked_at: datetime | None
    invitation_due_at: datetime | None
    invited_at: datetime | None
    last_activity_at: datetime | None


class EnrollmentResponse(EnrollmentFields):
    completed_lesson_ids: list[UUID]
    lesson_count: int
    progress_percent: int
