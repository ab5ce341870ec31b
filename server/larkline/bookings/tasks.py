from sqlalchemy import select

from larkline.bookings.attendance import complete_appointment
from larkline.bookings.holds import mark_cancelled, select_expired_holds
from larkline.bookings.reminders import claim_due_reminder, queue_reminder
from larkline.models.bookings import Appointment, AppointmentStatus, CancellationCause
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob


def release_expired_holds(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        for hold in session.scalars(select_expired_holds(now).with_for_update(skip_locked=True)):
            mark_cancelled(hold, CancellationCause.HOLD_EXPIRED, now)


def queue_due_reminders(runtime: Runtime) -> None:
    while True:
        now = runtime.providers.clock.get_time()
        with runtime.session_factory.begin() as session:
            claimed = claim_due_reminder(session, now)
            if claimed is None:
                return
            appointment, offset_min = claimed
            queue_reminder(session, appointment, offset_min, now)


def complete_ended_appointments(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    while True:
        with runtime.session_factory.begin() as session:
            appointment = session.scalar(
                select(Appointment)
                .where(Appointment.status == AppointmentStatus.BOOKED, Appointment.end_at <= now)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if appointment is None:
                return
            complete_appointment(session, appointment)


PERIODIC_JOBS = [
    PeriodicJob(release_expired_holds, interval_seconds=5),
    PeriodicJob(queue_due_reminders, interval_seconds=5),
    PeriodicJob(complete_ended_appointments, interval_seconds=10),
]
