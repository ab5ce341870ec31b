import pytest

from larkline.models.courses import EnrollmentSource
from larkline.models.events import EventType
from tests.factories.contact_imports import import_file, load_contacts, undo_import
from tests.factories.contacts import create_contact
from tests.factories.courses import (
    change_tags,
    collect_invitations,
    create_enrollment,
    create_lesson,
    create_tag_course,
    get_only_enrollment,
    list_enrollments,
    revoke_enrollment,
)
from tests.factories.funnels import build_content, create_form_block, create_published_funnel
from tests.queries import list_events

TAGGED_CSV = "Email,Tags\nann@example.com,member\n"


@pytest.fixture
def course(session, workspace):
    return create_tag_course(session, workspace)


@pytest.fixture
def tagged_contact(session, workspace, course):
    return create_contact(session, workspace, tags=["member"])


def save_access_tag(client, course, tag_name):
    body = {"title": "Renamed", "access": "tag", "accessTag": tag_name}
    client.put(f"/courses/{course.id}", json=body).raise_for_status()


def merge_contacts(client, source, target):
    body = {"sourceId": str(source.id), "targetId": str(target.id)}
    client.post("/contact-merges", json=body).raise_for_status()


def test_add_tag_enrolls_contact(client, course, contact):
    change_tags(client, contact, add=["Member"])

    assert get_only_enrollment(client, course)["sources"] == ["tag"]


def test_remove_tag_revokes_tag_enrollment(client, course, tagged_contact):
    change_tags(client, tagged_contact, remove=["member"])

    assert get_only_enrollment(client, course)["revokedAt"] is not None


def test_remove_tag_keeps_paid_access(client, session, course, tagged_contact):
    create_enrollment(session, course, tagged_contact, EnrollmentSource.PAID)

    change_tags(client, tagged_contact, remove=["member"])

    enrollment = get_only_enrollment(client, course)
    assert (enrollment["sources"], enrollment["revokedAt"]) == (["paid"], None)


def test_restored_access_keeps_progress(client, session, course, lesson, tagged_contact):
    create_enrollment(session, course, tagged_contact, EnrollmentSource.TAG, completed=[lesson])
    change_tags(client, tagged_contact, remove=["member"])

    change_tags(client, tagged_contact, add=["member"])

    enrollment = get_only_enrollment(client, course)
    assert (enrollment["progressPercent"], enrollment["revokedAt"]) == (100, None)


def test_second_source_records_no_event(session, course, tagged_contact):
    create_enrollment(session, course, tagged_contact)

    assert len(list_events(session, EventType.COURSE_ENROLLED)) == 1


def test_new_course_enrolls_contacts_that_have_the_tag(client, session, workspace, contact):
    create_contact(session, workspace, tags=["vip"])

    response = client.post("/courses", json={"title": "VIP", "access": "tag", "accessTag": "VIP"})

    assert response.json()["memberCount"] == 1


def test_changed_access_tag_moves_access(client, session, workspace, course, tagged_contact):
    vip_contact = create_contact(session, workspace, tags=["vip"])

    save_access_tag(client, course, "vip")

    active_ids = [item["contactId"] for item in list_enrollments(client, course) if item["sources"]]
    assert active_ids == [str(vip_contact.id)]


def test_saving_the_course_keeps_a_manual_revocation(client, session, course, tagged_contact):
    revoke_enrollment(client, create_enrollment(session, course, tagged_contact))

    save_access_tag(client, course, "member")

    assert get_only_enrollment(client, course)["revokedAt"] is not None


def test_renamed_tag_still_grants_access(client, course, contact):
    client.patch(f"/tags/{course.access_tag_id}", json={"name": "insider"})

    change_tags(client, contact, add=["insider"])

    assert get_only_enrollment(client, course)["sources"] == ["tag"]


def test_delete_tag_revokes_tag_enrollment(client, course, tagged_contact):
    client.delete(f"/tags/{course.access_tag_id}").raise_for_status()

    assert get_only_enrollment(client, course)["revokedAt"] is not None


def test_bulk_tagging_enrolls_every_contact(client, session, workspace, course):
    contact_ids = [str(create_contact(session, workspace).id) for _ in range(3)]

    client.post(
        "/contacts/bulk-tags", json={"selection": {"ids": contact_ids}, "add": ["member"]}
    ).raise_for_status()

    assert len(list_enrollments(client, course)) == 3


def test_form_tag_enrolls_visitor(client, session, workspace, course):
    block = create_form_block(session, workspace, tags=["member"])
    create_published_funnel(session, workspace, build_content(block))

    client.post("/p/guide", data={"blockId": "form", "answers.email": "ann@example.com"})

    assert get_only_enrollment(client, course)["contact"]["email"] == "ann@example.com"


def test_import_enrolls_tagged_row(client, course):
    import_file(client, TAGGED_CSV + "ann@example.com,member\nbob@example.com,other\n")

    assert get_only_enrollment(client, course)["contact"]["email"] == "ann@example.com"


@pytest.mark.parametrize(("starts_automations", "expected_count"), [(False, 0), (True, 1)])
def test_import_invites_only_if_it_starts_automations(
    client, runtime, session, course, starts_automations, expected_count
):
    import_file(client, TAGGED_CSV, startsAutomations=starts_automations)

    assert len(collect_invitations(runtime, session)) == expected_count


def test_import_undo_revokes_access_of_merged_contact(client, course, contact):
    undo_import(client, import_file(client, TAGGED_CSV))

    assert get_only_enrollment(client, course)["revokedAt"] is not None


def test_import_undo_deletes_enrolled_new_contact(client, session, clock, course):
    contact_import = import_file(client, TAGGED_CSV)
    clock.advance_time(hours=1)

    undo_import(client, contact_import)

    assert load_contacts(session) == []


def test_merge_moves_tag_access(client, course, tagged_contact, contact):
    merge_contacts(client, tagged_contact, contact)

    assert get_only_enrollment(client, course)["contactId"] == str(contact.id)


def test_merge_combines_sources_and_progress(client, session, course, tagged_contact, contact):
    lessons = [create_lesson(session, course) for _ in range(3)]
    create_enrollment(session, course, tagged_contact, EnrollmentSource.TAG, lessons[:2])
    create_enrollment(session, course, contact, EnrollmentSource.PAID, lessons[1:])

    merge_contacts(client, tagged_contact, contact)

    enrollment = get_only_enrollment(client, course)
    assert (enrollment["sources"], enrollment["progressPercent"]) == (["paid", "tag"], 100)


def test_merge_restores_revoked_target(client, course, tagged_contact, contact, enrollment):
    revoke_enrollment(client, enrollment)

    merge_contacts(client, tagged_contact, contact)

    assert get_only_enrollment(client, course)["revokedAt"] is None
