"""Context managers that each start an activity and keep it paused halfway during their block.

After the block they do what a client or the passing of time would: repeat a request, or expire a
lease.
"""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from uuid import uuid4

from sqlalchemy import insert, select

from larkline.automations.tasks import run_automations
from larkline.bookings.tasks import queue_due_reminders
from larkline.campaigns.tasks import advance_started_campaigns
from larkline.checkout.tasks import submit_pending_refunds
from larkline.contact_imports.batches import BATCH_SIZE
from larkline.contact_imports.tasks import run_started_imports
from larkline.messaging.leases import IS_UNSENT
from larkline.messaging.tasks import send_due_messages
from larkline.models.contact_imports import ContactImport
from larkline.models.contacts import Contact
from larkline.models.messaging import Message
from larkline.models.payments import Payment, Refund
from tests.clock import NOW
from tests.factories.appointments import post_public_booking
from tests.factories.booking_types import create_booking_type
from tests.factories.payments import create_payment, post_refund
from tests.faults.database_locks import build_outbox_lock, hold_locks
from tests.faults.gateway_server import post_payment_webhook
from tests.faults.tenant import SLOT_START_AT
from tests.loopback_programs import wait_until

IMPORT_ROW_COUNT = BATCH_SIZE + 1
RECIPIENT_COUNT = 3
LARGE_RECIPIENT_COUNT = 30
REFUND_AMOUNT_MINOR = 500


@contextmanager
def pause_import_in_second_batch(tenant):
    emails = tenant.build_emails(IMPORT_ROW_COUNT)
    timestamps = dict.fromkeys(
        ["created_at", "updated_at", "stage_changed_at", "last_activity_at"], NOW
    )
    conflicting_insert = insert(Contact).values(
        workspace_id=tenant.workspace.id, email=emails[-1], search_text="", **timestamps
    )
    with hold_locks(tenant.deployment, conflicting_insert) as list_blocked_instances:
        tenant.start_import(emails)
        tenant.deployment.run_jobs_until(list_blocked_instances, run_started_imports)
        assert tenant.fetch_column(ContactImport.imported_count) == [BATCH_SIZE]
        yield
    tenant.expire_times(ContactImport.lease_expires_at)


@contextmanager
def pause_automation_step(tenant):
    with _lock_outbox(tenant) as list_blocked_instances:
        tenant.start_automation(RECIPIENT_COUNT)
        tenant.deployment.run_jobs_until(list_blocked_instances, run_automations)
        yield


@contextmanager
def pause_reminder(tenant):
    with _lock_outbox(tenant) as list_blocked_instances:
        tenant.create_due_reminders(1)
        tenant.deployment.run_jobs_until(list_blocked_instances, queue_due_reminders)
        yield


@contextmanager
def pause_campaign_queueing(tenant):
    with _lock_outbox(tenant) as list_blocked_instances:
        tenant.start_campaign(RECIPIENT_COUNT)
        tenant.deployment.run_jobs_until(list_blocked_instances, advance_started_campaigns)
        yield


@contextmanager
def pause_campaign_sending(tenant):
    email_index = LARGE_RECIPIENT_COUNT // 3
    with tenant.deployment.mail.withhold_reply(tenant.mail_domain, email_index):
        tenant.start_campaign(LARGE_RECIPIENT_COUNT)
        tenant.deployment.run_jobs_until(
            lambda: len(tenant.list_recipients()) > email_index,
            advance_started_campaigns,
            send_due_messages,
        )
        yield
        tenant.expire_times(Message.lease_expires_at)
        tenant.expire_times(Message.next_attempt_at, IS_UNSENT)


@contextmanager
def pause_checkout_creation(tenant):
    post_booking = _prepare_paid_booking(tenant)
    with (
        ThreadPoolExecutor() as executor,
        tenant.deployment.gateway.withhold_next_reply() as has_request_arrived,
    ):
        executor.submit(post_booking)
        wait_until(has_request_arrived)
        yield
    post_payment_webhook(tenant.client, tenant.pay_checkout(post_booking())).raise_for_status()


@contextmanager
def pause_repeated_webhook(tenant):
    """Yields the future of the first delivery."""
    post_webhook = _prepare_webhook(tenant)
    with _pause_request(post_webhook, _lock_outbox(tenant)) as future:
        yield future
    post_webhook().raise_for_status()


@contextmanager
def pause_unrepeated_webhook(tenant):
    with _pause_request(_prepare_webhook(tenant), _lock_outbox(tenant)):
        yield
    tenant.expire_times(Payment.next_sync_at)


@contextmanager
def pause_refund_request(tenant):
    payment = _create_refundable_payment(tenant)
    send_request = partial(
        post_refund, tenant.client, payment, REFUND_AMOUNT_MINOR, id=str(uuid4())
    )
    payment_lock = select(Payment.id).filter_by(id=payment.id).with_for_update()
    with _pause_request(send_request, hold_locks(tenant.deployment, payment_lock)):
        yield
    send_request().raise_for_status()


@contextmanager
def pause_refund_submission(tenant):
    payment = _create_refundable_payment(tenant)
    with tenant.deployment.gateway.withhold_next_reply() as has_request_arrived:
        post_refund(tenant.client, payment, REFUND_AMOUNT_MINOR).raise_for_status()
        tenant.deployment.run_jobs_until(has_request_arrived, submit_pending_refunds)
        yield
    tenant.expire_times(Refund.next_sync_at)


def _lock_outbox(tenant):
    return hold_locks(tenant.deployment, build_outbox_lock(tenant.workspace))


@contextmanager
def _pause_request(send_request, locks):
    with ThreadPoolExecutor() as executor, locks as list_blocked_instances:
        future = executor.submit(send_request)
        wait_until(list_blocked_instances)
        yield future


def _prepare_paid_booking(tenant):
    booking_type = tenant.create_record(create_booking_type, price_minor=15_000)
    [email] = tenant.build_emails(1)
    return partial(post_public_booking, tenant.client, booking_type, SLOT_START_AT, email=email)


def _prepare_webhook(tenant):
    post_booking = _prepare_paid_booking(tenant)
    return partial(post_payment_webhook, tenant.client, tenant.pay_checkout(post_booking()))


def _create_refundable_payment(tenant):
    [contact] = tenant.create_contacts(1)
    return tenant.create_record(create_payment, contact_id=contact.id)
