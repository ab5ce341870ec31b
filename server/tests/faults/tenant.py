"""A workspace on the deployment, and the steps that its owner and clients take."""

from contextlib import contextmanager
from datetime import UTC, datetime, time, timedelta
from urllib.parse import urlsplit

import httpx
from sqlalchemy import select, update

from tests.factories.appointments import create_appointment
from tests.factories.automations import ADD_TAG, SEND_EMAIL, create_automation, post_runs
from tests.factories.booking_types import create_booking_type
from tests.factories.campaigns import create_campaign
from tests.factories.contact_imports import create_draft, start_import
from tests.factories.contacts import create_contact
from tests.factories.workspaces import build_auth_headers, create_workspace, get_owner
from tests.loopback_programs import TIMEOUT_SECONDS

# The production processes read the system clock.
SLOT_START_AT = datetime.combine(datetime.now(UTC).date() + timedelta(days=7), time(15), UTC)


class Tenant:
    def __init__(self, deployment, workspace, client):
        self.deployment = deployment
        self.workspace = workspace
        self.client = client
        self.mail_domain = f"{workspace.id.hex}.example.com"

    def build_emails(self, count):
        return [f"contact{index:05d}@{self.mail_domain}" for index in range(count)]

    def list_recipients(self):
        """Return the recipient of each email that the SMTP server has received, sorted."""
        return self.deployment.mail.list_recipients(self.mail_domain)

    def fetch_column(self, column, *conditions):
        statement = select(column).filter_by(workspace_id=self.workspace.id).where(*conditions)
        return self.deployment.fetch_values(statement.order_by(column))

    def expire_times(self, column, *conditions):
        """Move each lease or retry time in column to the present, as if it had elapsed."""
        statement = update(column.class_).filter_by(workspace_id=self.workspace.id)
        self.deployment.execute_statement(
            statement.where(column.is_not(None), *conditions).values({column: datetime.now(UTC)})
        )

    def create_record(self, factory, **overrides):
        with self.deployment.runtime.session_factory() as session:
            return factory(session, self.workspace, **overrides)

    def create_contacts(self, count):
        emails = self.build_emails(count)
        return [self.create_record(create_contact, email=email) for email in emails]

    def start_import(self, emails):
        draft = create_draft(self.client, "\n".join(["Email", *emails]))
        start_import(self.client, draft).raise_for_status()

    def start_campaign(self, recipient_count):
        self.create_contacts(recipient_count)
        campaign = self.create_record(create_campaign)
        self.client.post(f"/campaigns/{campaign.id}/send").raise_for_status()

    def start_automation(self, run_count):
        automation = create_automation(self.client, ADD_TAG, SEND_EMAIL)
        post_runs(self.client, automation, *self.create_contacts(run_count)).raise_for_status()

    def create_due_reminders(self, count):
        now = datetime.now(UTC)
        booked_at = now - timedelta(days=2)
        booking_type = self.create_record(create_booking_type, reminder_offsets_min=[24 * 60])
        with self.deployment.runtime.session_factory() as session:
            for hour_count, contact in enumerate(self.create_contacts(count), start=1):
                create_appointment(
                    session,
                    session.merge(booking_type),
                    session.merge(contact),
                    start_at=now + timedelta(hours=hour_count),
                    booked_at=booked_at,
                )

    def pay_checkout(self, booking_response):
        """Pay on the gateway's page, and return the gateway's payment."""
        checkout_url = booking_response.raise_for_status().json()["checkoutUrl"]
        payment = self.deployment.gateway.objects_by_path[urlsplit(checkout_url).path]
        payment["status"] = "succeeded"
        return payment


def create_http_client(base_url, headers):
    return httpx.Client(
        base_url=base_url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
    )


@contextmanager
def create_tenant(deployment):
    with deployment.runtime.session_factory() as session:
        workspace = create_workspace(session, postal_address="214 Harbor St")
        headers = build_auth_headers(session, get_owner(session, workspace), workspace)
    with create_http_client(deployment.first_instance.url, headers) as client:
        yield Tenant(deployment, workspace, client)
