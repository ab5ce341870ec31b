from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from larkline.core.invalidation import Topic
from larkline.models.base import Base, WorkspaceRecord
from larkline.models.contacts import Contact
from larkline.models.media import Media
from larkline.models.row_counts import CountedContactRow
from larkline.models.tags import Tag


class CourseAccess(StrEnum):
    FREE = "free"
    PAID = "paid"
    TAG = "tag"


class EnrollmentSource(StrEnum):
    FREE = "free"
    PAID = "paid"
    TAG = "tag"
    MANUAL = "manual"
    AUTOMATION = "automation"


class Course(WorkspaceRecord):
    __tablename__ = "courses"
    __table_args__ = (Index(None, "workspace_id", "created_at", "id"),)
    invalidation_topic = Topic.COURSES

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    cover_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    access: Mapped[CourseAccess]
    # Set only for access `paid`.
    price_minor: Mapped[int | None] = mapped_column(BigInteger)
    # Set only for access `tag`, until that tag is deleted.
    access_tag_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tags.id", ondelete="SET NULL"), index=True
    )
    is_published: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    access_tag: Mapped[Tag | None] = relationship()

    @property
    def name(self) -> str:
        """The title, under the attribute that a checkout block reads from every product."""
        return self.title

    @property
    def is_on_sale(self) -> bool:
        return self.is_published and self.access != CourseAccess.TAG


class CourseModule(WorkspaceRecord):
    __tablename__ = "course_modules"
    invalidation_topic = Topic.COURSES

    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    title: Mapped[str]
    position: Mapped[int]


class Lesson(WorkspaceRecord):
    __tablename__ = "lessons"
    invalidation_topic = Topic.COURSES

    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )
    module_id: Mapped[UUID] = mapped_column(
        ForeignKey("course_modules.id", ondelete="CASCADE"), index=True
    )
    # The order within the module.
    position: Mapped[int]
    title: Mapped[str]
    # Sanitized HTML. It is deferred because an outline loads every lesson of a course.
    body: Mapped[str] = mapped_column(default="", deferred=True)
    video_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    video_url: Mapped[str | None]
    file_media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id", ondelete="SET NULL"))
    duration_min: Mapped[int | None]
    is_published: Mapped[bool]

    course: Mapped[Course] = relationship(viewonly=True)
    module: Mapped[CourseModule] = relationship(viewonly=True)
    video: Mapped[Media | None] = relationship(foreign_keys=video_media_id)
    file: Mapped[Media | None] = relationship(foreign_keys=file_media_id)


class Enrollment(CountedContactRow, WorkspaceRecord):
    """A contact's access to a course. The row outlives a revocation, so that progress is kept."""

    __tablename__ = "enrollments"
    __table_args__ = (
        UniqueConstraint("contact_id", "course_id"),
        CheckConstraint("(cardinality(sources) = 0) = (revoked_at IS NOT NULL)", name="sources"),
        Index(None, "workspace_id", "granted_at", "id"),
        Index(None, "course_id", "granted_at", "id"),
        Index(None, "course_id", "contact_id", postgresql_where=text("revoked_at IS NULL")),
        Index(
            None,
            "course_id",
            "invitation_due_at",
            postgresql_where=text("invitation_due_at IS NOT NULL"),
        ),
    )
    invalidation_topic = Topic.COURSES

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"))
    contact_id: Mapped[UUID] = mapped_column(ForeignKey("contacts.id", ondelete="CASCADE"))
    # EnrollmentSource values. Access ends when the last one is removed.
    sources: Mapped[list[str]] = mapped_column(ARRAY(Text))
    granted_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
    invitation_due_at: Mapped[datetime | None]
    invited_at: Mapped[datetime | None]
    last_activity_at: Mapped[datetime | None]

    course: Mapped[Course] = relationship(viewonly=True)
    contact: Mapped[Contact] = relationship(viewonly=True)

    @property
    def has_access(self) -> bool:
        return self.revoked_at is None and self.course.is_published


class LessonCompletion(Base):
    __tablename__ = "lesson_completions"

    enrollment_id: Mapped[UUID] = mapped_column(
        ForeignKey("enrollments.id", ondelete="CASCADE"), primary_key=True
    )
    lesson_id: Mapped[UUID] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class MemberToken(Base):
    """A secret that stands for a contact, while the contact has the email that it was issued to."""

    __abstract__ = True

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    contact_id: Mapped[UUID] = mapped_column(
        ForeignKey("contacts.id", ondelete="CASCADE"), index=True
    )
    email: Mapped[str]
    expires_at: Mapped[datetime]

    @declared_attr
    @classmethod
    def contact(cls) -> Mapped[Contact]:
        return relationship(viewonly=True)

    def is_valid(self, now: datetime) -> bool:
        is_current = self.contact.deleted_at is None and self.contact.email == self.email
        return is_current and now < self.expires_at


class CourseInvitation(MemberToken):
    """A single-use link that signs a contact in to the portal and opens a course."""

    __tablename__ = "course_invitations"

    course_id: Mapped[UUID] = mapped_column(
        ForeignKey("courses.id", ondelete="CASCADE"), index=True
    )

    course: Mapped[Course] = relationship(viewonly=True)


class MemberSession(MemberToken):
    __tablename__ = "member_sessions"
