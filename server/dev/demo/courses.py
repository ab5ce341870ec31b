from datetime import datetime, timedelta

from sqlalchemy import update
from sqlalchemy.orm import Session

from dev.demo.contacts import get_demo_contact
from dev.demo.course_covers import draw_cover, draw_workbook
from dev.demo.course_outlines import (
    CONFIDENT_PRICING,
    FIRST_CLIENTS,
    MASTERMIND_LIBRARY,
    DemoLesson,
    DemoOutline,
)
from larkline.courses.lesson_schemas import LessonFormat
from larkline.enrollments.access import enroll_contact
from larkline.enrollments.progress import set_lesson_completed
from larkline.enrollments.tag_access import set_access_tag
from larkline.media.uploads import store_media
from larkline.models.courses import (
    Course,
    CourseAccess,
    CourseModule,
    Enrollment,
    EnrollmentSource,
    Lesson,
)
from larkline.models.workspaces import Workspace
from larkline.tags.names import get_or_create_tags

# first_name, source, age_days, completed_count
DemoMember = tuple[str, EnrollmentSource, int, int]

PRICING_MEMBERS: list[DemoMember] = [
    ("Amara", EnrollmentSource.PAID, 4, 2),
    ("Lena", EnrollmentSource.PAID, 34, 8),
    ("Grace", EnrollmentSource.PAID, 20, 5),
    ("Daniel", EnrollmentSource.MANUAL, 2, 0),
    ("Noor", EnrollmentSource.MANUAL, 11, 1),
]
MASTERMIND_MEMBERS: list[DemoMember] = [
    ("Amara", EnrollmentSource.TAG, 30, 2),
    ("Grace", EnrollmentSource.TAG, 50, 3),
]


def seed_courses(session: Session, workspace: Workspace, now: datetime) -> None:
    _seed_paid_course(session, workspace, now)
    _seed_tag_course(session, workspace, now)
    draft = Course(
        title="Your First Five Clients",
        access=CourseAccess.FREE,
        created_at=now - timedelta(days=70),
    )
    _insert_course(session, workspace, draft, FIRST_CLIENTS)
    session.execute(
        update(Enrollment)
        .filter_by(workspace_id=workspace.id)
        .values(invitation_due_at=None, invited_at=Enrollment.granted_at)
    )


def _seed_paid_course(session: Session, workspace: Workspace, now: datetime) -> None:
    course = Course(
        title="Confident Pricing",
        description=(
            "Work out what your time is worth, choose a price that holds, and practice saying it "
            "until it feels like yours."
        ),
        access=CourseAccess.PAID,
        price_minor=24_900,
        is_published=True,
        created_at=now - timedelta(days=45),
    )
    lessons = _insert_course(session, workspace, course, CONFIDENT_PRICING)
    _attach_cover(session, course, "#F0CDB0", ["#C88C6B", "#96401E"], phase_offset=0)
    _enroll_members(session, workspace, course, lessons, PRICING_MEMBERS, now)


def _seed_tag_course(session: Session, workspace: Workspace, now: datetime) -> None:
    course = Course(
        title="Mastermind Library",
        description="Replays and guides for members of the mastermind.",
        access=CourseAccess.TAG,
        is_published=True,
        created_at=now - timedelta(days=60),
    )
    lessons = _insert_course(session, workspace, course, MASTERMIND_LIBRARY)
    _attach_cover(session, course, "#CFE0D6", ["#7FA896", "#2F5D50"], phase_offset=0.9)
    _enroll_members(session, workspace, course, lessons, MASTERMIND_MEMBERS, now)
    (tag,) = get_or_create_tags(session, workspace.id, ["mastermind"])
    set_access_tag(session, course, tag, now)


def _insert_course(
    session: Session, workspace: Workspace, course: Course, outline: DemoOutline
) -> list[Lesson]:
    course.workspace_id = workspace.id
    session.add(course)
    session.flush()
    lessons = []
    for module_position, (title, demo_lessons) in enumerate(outline.items()):
        module = CourseModule(
            workspace_id=workspace.id, course_id=course.id, title=title, position=module_position
        )
        session.add(module)
        session.flush()
        for position, demo_lesson in enumerate(demo_lessons):
            lessons.append(_build_lesson(session, module, position, demo_lesson, course.created_at))
    session.add_all(lessons)
    return lessons


def _build_lesson(
    session: Session, module: CourseModule, position: int, content: DemoLesson, now: datetime
) -> Lesson:
    lesson = Lesson(
        workspace_id=module.workspace_id,
        course_id=module.course_id,
        module_id=module.id,
        position=position,
        title=content.title,
        body=f"<p>{content.introduction}</p>",
        duration_min=content.duration_min,
        is_published=content.is_published,
    )
    if content.exercises:
        items = "".join(f"<li>{exercise}</li>" for exercise in content.exercises)
        lesson.body += f"<br><h2>Try it now</h2><ol>{items}</ol>"
    if content.format == LessonFormat.VIDEO:
        lesson.video_url = f"https://example.com/videos/{module.position + 1}-{position + 1}"
    if content.format == LessonFormat.PDF:
        lesson.file = store_media(
            session,
            module.workspace_id,
            draw_workbook(content.exercises),
            now,
            file_name=f"{content.title}.pdf",
            is_private=True,
        )
    return lesson


def _attach_cover(
    session: Session, course: Course, sky_color: str, hill_colors: list[str], phase_offset: float
) -> None:
    cover = draw_cover(sky_color, hill_colors, phase_offset)
    course.cover_media_id = store_media(
        session, course.workspace_id, cover, course.created_at, file_name="cover", is_private=False
    ).id


def _enroll_members(
    session: Session,
    workspace: Workspace,
    course: Course,
    lessons: list[Lesson],
    members: list[DemoMember],
    now: datetime,
) -> None:
    for first_name, source, age_days, completed_count in members:
        contact = get_demo_contact(session, workspace, first_name)
        granted_at = now - timedelta(days=age_days)
        enrollment = enroll_contact(session, course, contact.id, source, granted_at)
        for day_count, lesson in enumerate(lessons[:completed_count], start=1):
            completed_at = granted_at + timedelta(days=day_count)
            set_lesson_completed(session, enrollment, lesson, completed_at, is_completed=True)
