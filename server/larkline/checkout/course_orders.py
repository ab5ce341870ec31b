from datetime import datetime

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from larkline.enrollments.access import enroll_contact, revoke_course
from larkline.models.courses import Course, CourseAccess, EnrollmentSource
from larkline.models.payments import Order, Payment, PaymentStatus


def grant_ordered_course(session: Session, order: Order, now: datetime) -> None:
    course = session.get_one(Course, order.course_id)
    is_free = order.payment_id is None and course.access == CourseAccess.FREE
    source = EnrollmentSource.FREE if is_free else EnrollmentSource.PAID
    enrollment = enroll_contact(session, course, order.contact_id, source, now)
    # The status page promises a link, also to a buyer who already had access.
    enrollment.invitation_due_at = now


def revoke_refunded_course(session: Session, payment: Payment, now: datetime) -> None:
    """Revoke the paid access that payment bought, unless another payment also bought it."""
    order = session.scalar(select(Order).filter_by(payment_id=payment.id))
    if order is None or order.course_id is None:
        return
    has_other_payment = exists().where(
        Order.course_id == order.course_id,
        Order.contact_id == order.contact_id,
        Order.payment.has(status=PaymentStatus.SUCCEEDED),
    )
    if not session.scalar(select(has_other_payment)):
        course = session.get_one(Course, order.course_id)
        revoke_course(session, course, [order.contact_id], EnrollmentSource.PAID, now)
