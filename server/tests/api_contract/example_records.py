"""The rows that the examples need and the demo workspace lacks. record_ids.py finds them."""

from datetime import timedelta
from uuid import uuid4

from dev.sample_files import draw_sample_image
from larkline.models.workspaces import Role
from tests.clock import NOW
from tests.factories.booking_types import create_booking_type, create_time_off
from tests.factories.contact_imports import create_draft, import_file
from tests.factories.contacts import create_contact
from tests.factories.courses import MP4_CONTENT
from tests.factories.workspaces import create_member

EMPTY_CALENDAR = {
    "url": "https://calendar.example.com/empty.ics",
    "content": "BEGIN:VCALENDAR\nVERSION:2.0\nEND:VCALENDAR\n",
}


def create_example_records(client, session, workspace, member):
    # The last owner of a team cannot delete her account.
    create_member(session, workspace, Role.OWNER)
    _create_files(client)
    video = client.post("/media?isPrivate=true", files={"file": ("example.mp4", MP4_CONTENT)})
    _create_course(client, member, "Seeded", videoMediaId=video.json()["id"])
    _create_course(client, member, "Second")
    _create_funnel(client)
    client.put("/dev/calendars", json=EMPTY_CALENDAR)
    _post_record(client, "/external-calendars", name="Seeded", url=EMPTY_CALENDAR["url"])
    create_booking_type(session, workspace, name="Seeded")
    create_time_off(session, workspace, NOW + timedelta(days=90), NOW + timedelta(days=91))
    # A query per row shows only in a list of at least two.
    for _ in range(2):
        client.delete(f"/contacts/{create_contact(session, workspace).id}").raise_for_status()
        _create_automation_run(client, member)


def _post_record(client, path, **body):
    """Return the id of the created record."""
    record_id = str(uuid4())
    client.post(path, json={"id": record_id, **body}).raise_for_status()
    return record_id


def _create_files(client):
    import_file(client, "Email,Name\nimported@example.com,Ann\n,Bo\n,Cy")
    create_draft(client, "Email\ndraft@example.com")
    client.post("/media", files={"file": ("example.png", draw_sample_image())})


def _create_funnel(client):
    funnel_id = _post_record(client, "/funnels", name="Seeded")
    [page] = client.get(f"/funnels/{funnel_id}").json()["steps"]
    blocks = [{"type": "heading", "props": {"text": "Welcome"}}]
    draft = {
        "content": {"title": "Welcome", "slug": "welcome", "blocks": blocks},
        "updatedAt": NOW.isoformat(),
    }
    client.put(f"/pages/{page['id']}", json=draft).raise_for_status()


def _create_course(client, member, title, **lesson_fields):
    course_id = _post_record(client, "/courses", title=title, access="free")
    module_id = _post_record(client, "/course-modules", title=title, courseId=course_id)
    _post_record(
        client, "/lessons", title=title, moduleId=module_id, isPublished=True, **lesson_fields
    )
    client.put(f"/courses/{course_id}/published", json={"isPublished": True})
    _post_record(client, "/enrollments", courseId=course_id, contactId=str(member.id))


def _create_automation_run(client, member):
    automation_id = _post_record(
        client,
        "/automations",
        name="Seeded",
        enabled=True,
        trigger={"type": "form_submitted"},
        steps=[
            {"type": "wait", "config": {"durationMin": 60}},
            {"type": "move_stage", "config": {"stage": "qualified"}},
        ],
    )
    selection = {"ids": [str(member.id)]}
    _post_record(client, "/automation-runs", automationId=automation_id, selection=selection)
