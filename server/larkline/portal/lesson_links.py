"""Signed URLs of a lesson's page, video and file, for clients that cannot send a header."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy.orm import Session

from larkline.core.errors import NotFoundError
from larkline.core.settings import Settings
from larkline.core.signed_ids import sign_expiring_id, verify_expiring_id
from larkline.media.storage import SIGNED_URL_LIFETIME
from larkline.models.courses import Enrollment, Lesson
from larkline.portal.access import get_accessible_lesson
from larkline.runtime.context import get_settings

LessonMediaPart = Literal["video", "file"]
LessonPart = Literal["page", LessonMediaPart]


@dataclass(frozen=True)
class LessonLink:
    """The signed query parameters. contact_id is None in a workspace user's preview."""

    expires: int
    contact_id: UUID | None

    @property
    def signing_purpose(self) -> str:
        return f"lesson:{self.contact_id}"

    def build_url(self, settings: Settings, lesson: Lesson, part: LessonPart) -> str:
        token = sign_expiring_id(settings, self.signing_purpose, lesson.id, self.expires)
        url = f"{settings.public_url}/lesson-content/{token}/{part}?expires={self.expires}"
        return f"{url}&contactId={self.contact_id}" if self.contact_id else url


def create_lesson_link(enrollment: Enrollment | None, now: datetime) -> LessonLink:
    expires = int((now + SIGNED_URL_LIFETIME).timestamp())
    return LessonLink(expires, enrollment.contact_id if enrollment else None)


def get_linked_lesson(session: Session, token: str, link: LessonLink, now: datetime) -> Lesson:
    """The enrollment is checked on every request, so a revocation also closes issued URLs."""
    lesson_id = verify_expiring_id(
        get_settings(session), link.signing_purpose, token, link.expires, now
    )
    lesson = session.get(Lesson, lesson_id)
    if lesson is None:
        raise NotFoundError(f"Lesson id={lesson_id} does not exist")
    if link.contact_id is not None:
        get_accessible_lesson(session, link.contact_id, lesson.id)
    return lesson
