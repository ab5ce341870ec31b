import pytest
from sqlalchemy import select

from larkline.checkout.tasks import submit_pending_refunds
from larkline.models.payments import Payment, Refund
from tests.factories.courses import (
    collect_invitations,
    create_course,
    create_lesson,
    create_paid_course,
    create_tag_course,
    get_only_enrollment,
    list_enrollments,
)
from tests.factories.funnels import build_checkout_block, build_content, create_published_funnel
from tests.factories.payments import post_refund

BUYER = {"name": "Ann Lee", "email": "ann@example.com"}


@pytest.fixture
def course(session, workspace):
    return create_paid_course(session, workspace)


def post_order(client, course, **fields):
    return client.post(f"/courses/{course.id}/join", data=BUYER | fields, follow_redirects=False)


def pay_order(client, redirect, status="succeeded"):
    client.post(redirect.headers["Location"], data={"status": status})


def refund_first_payment(client, runtime, session, amount_minor):
    post_refund(client, session.scalars(select(Payment)).first(), amount_minor).raise_for_status()
    submit_pending_refunds(runtime)


def test_succeeded_payment_enrolls_buyer(client, course):
    pay_order(client, post_order(client, course))

    assert get_only_enrollment(client, course)["sources"] == ["paid"]


def test_declined_payment_enrolls_nobody(client, course):
    pay_order(client, post_order(client, course), "failed")

    assert list_enrollments(client, course) == []


def test_server_computes_the_price(client, session, course):
    post_order(client, course, price_minor="1")

    payment = session.scalars(select(Payment)).one()
    assert (payment.purpose, payment.amount_minor) == ("course", 24_900)


def test_checkout_block_enrolls_buyer(client, session, workspace, course):
    block = build_checkout_block(offer={"kind": "course", "courseId": str(course.id)})
    create_published_funnel(session, workspace, build_content(block))

    pay_order(
        client,
        client.post("/p/guide", data=BUYER | {"blockId": "checkout"}, follow_redirects=False),
    )

    assert get_only_enrollment(client, course)["sources"] == ["paid"]


def test_full_refund_revokes_paid_access(client, runtime, session, course):
    pay_order(client, post_order(client, course))

    refund_first_payment(client, runtime, session, 24_900)

    assert get_only_enrollment(client, course)["revokedAt"] is not None


def test_full_refund_keeps_manual_access(client, runtime, session, course, enrollment):
    pay_order(client, post_order(client, course))

    refund_first_payment(client, runtime, session, 24_900)

    assert get_only_enrollment(client, course)["sources"] == ["manual"]


def test_partial_refund_keeps_paid_access(client, runtime, session, course):
    pay_order(client, post_order(client, course))

    refund_first_payment(client, runtime, session, 5_000)

    assert get_only_enrollment(client, course)["sources"] == ["paid"]


def test_refund_of_a_duplicate_purchase_keeps_paid_access(client, runtime, session, course):
    pay_order(client, post_order(client, course))
    pay_order(client, post_order(client, course))

    refund_first_payment(client, runtime, session, 24_900)

    assert get_only_enrollment(client, course)["sources"] == ["paid"]


def test_payment_for_a_deleted_course_is_refunded(client, session, course):
    redirect = post_order(client, course)
    client.delete(f"/courses/{course.id}")

    pay_order(client, redirect)

    assert session.scalars(select(Refund.amount_minor)).one() == 24_900


def test_free_course_enrolls_without_payment(client, session, workspace):
    free_course = create_course(session, workspace)

    post_order(client, free_course)

    assert get_only_enrollment(client, free_course)["sources"] == ["free"]


def test_buyer_is_invited(client, runtime, session, course):
    pay_order(client, post_order(client, course))

    assert [message.address for message in collect_invitations(runtime, session)] == [
        BUYER["email"]
    ]


def test_tag_course_cannot_be_joined(client, session, workspace):
    tag_course = create_tag_course(session, workspace)

    post_order(client, tag_course)

    assert list_enrollments(client, tag_course) == []


def test_draft_course_has_no_public_page(anonymous_client, session, workspace):
    draft = create_course(session, workspace, is_published=False)

    assert anonymous_client.get(f"/courses/{draft.id}/join").status_code == 404


@pytest.mark.parametrize("is_published", [True, False])
def test_public_page_lists_only_published_lessons(anonymous_client, session, course, is_published):
    create_lesson(session, course, title="Floor price", is_published=is_published)

    html = anonymous_client.get(f"/courses/{course.id}/join").text

    assert ("Floor price" in html) == is_published
