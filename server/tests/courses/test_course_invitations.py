import pytest

from larkline.contacts.opt_outs import add_opt_out
from larkline.messaging.tasks import send_due_messages
from larkline.models.contacts import OptOutCause
from larkline.models.courses import EnrollmentSource
from tests.clock import NOW
from tests.factories.contacts import create_contact
from tests.factories.courses import (
    collect_invitations,
    create_course,
    create_enrollment,
    get_invitation_url,
    revoke_enrollment,
)


@pytest.fixture
def invitation_url(runtime, session, enrollment):
    (message,) = collect_invitations(runtime, session)
    return get_invitation_url(message)


def accept_in_app(client, invitation_url):
    return client.post("/portal/auth/invitation", json={"token": invitation_url.split("/")[-1]})


def test_enrollment_is_invited_once(runtime, session, enrollment):
    collect_invitations(runtime, session)

    assert len(collect_invitations(runtime, session)) == 1


def test_tag_invitation_is_delivered(runtime, session, outbox, course, contact):
    create_enrollment(session, course, contact, EnrollmentSource.TAG)
    collect_invitations(runtime, session)

    send_due_messages(runtime)

    assert outbox.list_items(contact.email)[0].subject == "Your course is ready: Confident Pricing"


def test_draft_course_invites_nobody(runtime, session, workspace, contact):
    create_enrollment(session, create_course(session, workspace, is_published=False), contact)

    assert collect_invitations(runtime, session) == []


def test_publishing_sends_a_due_invitation(client, runtime, session, workspace, contact):
    draft = create_course(session, workspace, is_published=False)
    create_enrollment(session, draft, contact)
    collect_invitations(runtime, session)

    client.put(f"/courses/{draft.id}/published", json={"isPublished": True})

    assert len(collect_invitations(runtime, session)) == 1


def test_contact_without_email_is_not_invited(runtime, session, workspace, course):
    contact = create_contact(session, workspace, email=None, phone="+12025550143")

    create_enrollment(session, course, contact)

    assert collect_invitations(runtime, session) == []


def test_revocation_cancels_a_due_invitation(client, runtime, session, enrollment):
    revoke_enrollment(client, enrollment)

    assert collect_invitations(runtime, session) == []


@pytest.mark.parametrize(
    ("source", "expected_count"), [(EnrollmentSource.TAG, 0), (EnrollmentSource.PAID, 1)]
)
def test_opt_out_blocks_only_bulk_invitations(
    runtime, session, workspace, course, contact, source, expected_count
):
    add_opt_out(session, workspace.id, "email", contact.email, OptOutCause.UNSUBSCRIBED, NOW)

    create_enrollment(session, course, contact, source)

    assert len(collect_invitations(runtime, session)) == expected_count


def test_resend_queues_a_new_link(client, runtime, session, enrollment, invitation_url):
    client.post(f"/enrollments/{enrollment.id}/invitation")

    assert len(set(map(get_invitation_url, collect_invitations(runtime, session)))) == 2


def test_resend_to_revoked_member_is_refused(client, enrollment):
    revoke_enrollment(client, enrollment)

    assert client.post(f"/enrollments/{enrollment.id}/invitation").status_code == 409


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_safe_method_does_not_consume_invitation(anonymous_client, invitation_url, method):
    anonymous_client.request(method, invitation_url).raise_for_status()

    assert accept_in_app(anonymous_client, invitation_url).status_code == 200


def test_post_signs_in_and_opens_the_course(anonymous_client, course, invitation_url):
    assert anonymous_client.post(invitation_url).url.path.endswith(f"/courses/{course.id}")


def test_invitation_works_once(anonymous_client, invitation_url):
    accept_in_app(anonymous_client, invitation_url)

    assert accept_in_app(anonymous_client, invitation_url).status_code == 403


def test_used_invitation_leads_a_signed_in_member_to_the_portal(anonymous_client, invitation_url):
    anonymous_client.post(invitation_url)

    assert "<h1>My courses</h1>" in anonymous_client.get(invitation_url).text


def test_invitation_expires_after_seven_days(anonymous_client, clock, invitation_url):
    clock.advance_time(days=7)

    assert "This link has expired" in anonymous_client.get(invitation_url).text


def test_changed_email_invalidates_invitation(anonymous_client, session, contact, invitation_url):
    contact.email = "corrected@example.com"
    session.commit()

    assert accept_in_app(anonymous_client, invitation_url).status_code == 403
