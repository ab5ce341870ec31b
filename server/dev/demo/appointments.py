import random
from collections import Counter
from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dev.demo.appointment_records import insert_booked_appointment, insert_unconfirmed_appointment
from dev.demo.availability import get_demo_booking_type
from dev.demo.contacts import FIRST_NAMES, get_demo_contact
from dev.fake_payments import FakePaymentGateway
from dev.store import DevStore
from larkline.bookings.attendance import mark_no_show
from larkline.bookings.cancellation import cancel_appointment
from larkline.bookings.creation import start_hold
from larkline.bookings.holds import PAYMENT_LINK_HOLD_DURATION
from larkline.bookings.links import build_manage_url
from larkline.bookings.reminders import queue_reminder
from larkline.core.time_zones import get_local_date
from larkline.forms.answers import Answers
from larkline.models.availability import BookingType
from larkline.models.bookings import Appointment, AppointmentStatus, CancellationCause
from larkline.models.contacts import Contact, Stage
from larkline.models.messaging import Message, MessageStatus
from larkline.models.packages import PackagePurchase
from larkline.models.workspaces import Workspace
from larkline.payments.checkouts import create_checkout
from larkline.runtime.context import get_settings

STRATEGY, DISCOVERY, INTENSIVE = "Strategy session", "Discovery call", "Planning intensive"
# first_name, booking_type_name, day_offset, start_time
FEATURED_APPOINTMENTS = [
    ("Amara", STRATEGY, 0, "10:00"),
    ("Daniel", DISCOVERY, 0, "11:30"),
    ("Lena", STRATEGY, 0, "14:00"),
    ("Grace", INTENSIVE, 1, "09:30"),
    ("Priya", DISCOVERY, 1, "13:30"),
    ("Noor", DISCOVERY, 1, "15:00"),
    ("Jonas", DISCOVERY, -2, "13:00"),
]
ANSWERS_BY_FIRST_NAME: dict[str, Answers] = {
    "Amara": {"goal": "A launch plan for my spring group.", "list_size": "1,000 to 5,000"},
    "Daniel": {"business": "Career coaching for engineers.", "referrer": "Webinar"},
    "Priya": {"business": "Nutrition plans for new mothers.", "referrer": "Instagram"},
}
# booking_type_name, start_time, stage of the clients who book it
WEEKDAY_SLOTS = [
    (STRATEGY, "09:00", Stage.CUSTOMER),
    (STRATEGY, "10:15", Stage.CUSTOMER),
    (DISCOVERY, "11:30", Stage.QUALIFIED),
    (DISCOVERY, "13:30", Stage.CONTACTED),
    (STRATEGY, "14:00", Stage.CUSTOMER),
]
# Today and tomorrow have only featured appointments.
GENERATED_DAY_OFFSETS = [*range(-60, 0), *range(2, 11)]


def seed_appointments(session: Session, workspace: Workspace, now: datetime) -> None:
    _seed_generated_appointments(session, workspace, now)
    _seed_package_appointments(session, workspace, now)
    _seed_featured_appointments(session, workspace, now)
    _seed_hold(session, workspace, now)
    _seed_past_reminders(session, workspace, now)
    session.execute(
        update(Message)
        .filter_by(workspace_id=workspace.id, status=MessageStatus.QUEUED)
        .values(status=MessageStatus.SENT)
    )


def _seed_generated_appointments(session: Session, workspace: Workspace, now: datetime) -> None:
    generator = random.Random(3)
    booking_counts: Counter[UUID] = Counter()
    for type_name, start_time, stage in WEEKDAY_SLOTS:
        booking_type = get_demo_booking_type(session, workspace, type_name)
        contacts = session.scalars(
            select(Contact)
            .filter_by(workspace_id=workspace.id, stage=stage, deleted_at=None)
            .where(Contact.first_name.in_(FIRST_NAMES))
            .order_by(Contact.email)
        ).all()
        for day_offset in GENERATED_DAY_OFFSETS:
            start_at = _build_start_at(workspace, now, day_offset, start_time)
            # The calendar fills up over the two months, and thins out again in the future.
            occupancy = 0.62 + day_offset / 130 if day_offset < 0 else 0.6 - day_offset / 25
            if start_at.isoweekday() > 5 or generator.random() > occupancy:
                continue
            booked_at = min(start_at, now) - timedelta(minutes=generator.randint(300, 8000))
            if candidates := [contact for contact in contacts if contact.created_at < booked_at]:
                generator.shuffle(candidates)
                contact = min(candidates, key=lambda candidate: booking_counts[candidate.id])
                booking_counts[contact.id] += 1
                insert_booked_appointment(
                    session, booking_type, contact, start_at, now, booked_at=booked_at
                )


def _seed_package_appointments(session: Session, workspace: Workspace, now: datetime) -> None:
    """Give each used package credit a past session, a week apart."""
    used_day_offsets: set[int] = set()
    purchases = select(PackagePurchase).filter_by(workspace_id=workspace.id)
    for purchase in session.scalars(purchases.order_by(PackagePurchase.created_at)).all():
        for index in range(purchase.used_count):
            booked_at = purchase.created_at + timedelta(weeks=index, hours=1)
            day_offset = (booked_at - now).days + 3
            while day_offset in used_day_offsets:
                day_offset += 1
            used_day_offsets.add(day_offset)
            insert_booked_appointment(
                session,
                session.get_one(BookingType, purchase.booking_type_id),
                purchase.contact,
                _build_start_at(workspace, now, day_offset, "15:15"),
                now,
                booked_at=booked_at,
                purchase=purchase,
            )


def _seed_featured_appointments(session: Session, workspace: Workspace, now: datetime) -> None:
    appointments = {}
    for first_name, type_name, day_offset, start_time in FEATURED_APPOINTMENTS:
        start_at = _build_start_at(workspace, now, day_offset, start_time)
        appointments[first_name] = insert_booked_appointment(
            session,
            get_demo_booking_type(session, workspace, type_name),
            get_demo_contact(session, workspace, first_name),
            start_at,
            now,
            booked_at=start_at - timedelta(days=2, minutes=107),
            answers=ANSWERS_BY_FIRST_NAME.get(first_name),
        )
    appointments["Amara"].sms_consent = True
    appointments["Amara"].note = "Bring the pricing worksheet. Ask how the waitlist email went."
    mark_no_show(session, appointments["Jonas"], appointments["Jonas"].end_at)
    cancel_appointment(
        session, appointments["Noor"], now - timedelta(hours=5), cause=CancellationCause.CLIENT
    )


def _seed_hold(session: Session, workspace: Workspace, now: datetime) -> None:
    settings = get_settings(session)
    appointment = insert_unconfirmed_appointment(
        session,
        get_demo_booking_type(session, workspace, STRATEGY),
        get_demo_contact(session, workspace, "Sofia"),
        _build_start_at(workspace, now, 2, "15:15"),
        now,
    )
    checkout = create_checkout(
        FakePaymentGateway(DevStore(settings)),
        workspace,
        now,
        amount_minor=appointment.price_minor,
        description=appointment.name,
        return_url=build_manage_url(settings, appointment.id),
        expires_at=now + PAYMENT_LINK_HOLD_DURATION,
    )
    start_hold(session, appointment, checkout, now)


def _seed_past_reminders(session: Session, workspace: Workspace, now: datetime) -> None:
    """Record the reminders already due from today on, which the worker would otherwise send."""
    appointments = session.scalars(
        select(Appointment).where(
            Appointment.workspace_id == workspace.id,
            Appointment.status.in_([AppointmentStatus.BOOKED, AppointmentStatus.COMPLETED]),
            Appointment.start_at >= _build_start_at(workspace, now, 0, "00:00"),
        )
    ).all()
    for appointment in appointments:
        for offset_min in appointment.booking_type.reminder_offsets_min:
            due_at = appointment.start_at - timedelta(minutes=offset_min)
            if appointment.created_at < due_at <= now:
                queue_reminder(session, appointment, offset_min, due_at)


def _build_start_at(
    workspace: Workspace, now: datetime, day_offset: int, start_time: str
) -> datetime:
    day = get_local_date(now, workspace.time_zone) + timedelta(days=day_offset)
    return datetime.combine(day, time.fromisoformat(start_time), ZoneInfo(workspace.time_zone))
