from sqlalchemy import select, update

from dev.demo.appointments import seed_appointments
from dev.demo.automations import seed_automations
from dev.demo.availability import seed_availability
from dev.demo.calls import seed_calls
from dev.demo.campaigns import seed_campaigns
from dev.demo.contact_details import seed_contact_details
from dev.demo.contacts import seed_contacts
from dev.demo.courses import seed_courses
from dev.demo.forms import seed_forms
from dev.demo.funnels import seed_funnels
from dev.demo.inbox import seed_inbox
from dev.demo.payments import seed_payments
from dev.demo.segments import seed_segments
from dev.demo.team import seed_team
from dev.demo.workspace import DEMO_OWNER_EMAIL, seed_workspace
from larkline.models.auth import User
from larkline.models.events import Event
from larkline.runtime.context import Runtime

SEED_FUNCTIONS = [
    seed_contacts,
    seed_contact_details,
    seed_segments,
    seed_forms,
    seed_availability,
    seed_payments,
    seed_appointments,
    seed_funnels,
    seed_inbox,
    seed_team,
    seed_calls,
    seed_campaigns,
    seed_courses,
    seed_automations,
]


def seed_demo_workspace(runtime: Runtime) -> None:
    """Create the demo workspace, with dates relative to now, unless its owner exists."""
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        if session.scalar(select(User).where(User.email == DEMO_OWNER_EMAIL)) is not None:
            return
        workspace = seed_workspace(session, now)
        for seed_function in SEED_FUNCTIONS:
            seed_function(session, workspace, now)
        # Seeded history must not trigger automations.
        session.execute(
            update(Event).where(Event.workspace_id == workspace.id).values(processed_at=now)
        )
