from concurrent.futures import ThreadPoolExecutor
from contextlib import nullcontext

import pytest
from sqlalchemy import true

from dev.fake_mail import REFUSED_PASSWORD, UNKNOWN_RECIPIENT
from larkline.contacts.opt_outs import find_opt_out
from larkline.messaging.leases import (
    RESERVATION_DURATION,
    lease_messages,
    reserve_messages,
    skip_unsent_messages,
)
from larkline.messaging.sender_slots import try_acquire_marketing_slot
from larkline.messaging.tasks import fail_interrupted_messages, send_due_messages
from larkline.models.messaging import MessagePriority
from larkline.providers.errors import DeliveryError
from tests.clock import NOW
from tests.factories.messaging import (
    connect_mailbox,
    connect_number,
    create_queued_email,
    create_queued_text,
    lease_next_batch,
)


class RefusingEmailSender:
    connection_count = 1

    def __init__(self, is_transient):
        self.error = DeliveryError("provider_refused", "refused", is_transient=is_transient)

    def open_pool(self, account, email_count):
        return nullcontext(self)

    def send_emails(self, emails):
        return [self.error] * len(emails)


class UnresponsiveSmsGateway:
    def send_text(self, text):
        raise DeliveryError("delivery_unknown", "timeout", is_transient=False)


@pytest.fixture
def message(session, workspace):
    return create_queued_email(session, workspace)


def list_sent_subjects(outbox):
    return [item.subject for item in reversed(outbox.list_items())]


def test_parallel_workers_send_each_email_once(runtime, session, workspace, outbox):
    subjects = [f"Email {index:02d}" for index in range(40)]
    for subject in subjects:
        create_queued_email(session, workspace, subject=subject)

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_due_messages, [runtime] * 4))

    assert sorted(list_sent_subjects(outbox)) == subjects


def test_transactional_email_is_sent_before_marketing_email(runtime, session, workspace, outbox):
    create_queued_email(session, workspace, subject="Campaign", priority=MessagePriority.MARKETING)
    create_queued_email(session, workspace, subject="Reminder")

    send_due_messages(runtime)

    assert list_sent_subjects(outbox) == ["Reminder", "Campaign"]


def test_worker_without_a_marketing_slot_sends_only_transactional_email(
    runtime, session, workspace, outbox
):
    create_queued_email(session, workspace, subject="Campaign", priority=MessagePriority.MARKETING)
    create_queued_email(session, workspace, subject="Reminder")

    with try_acquire_marketing_slot(runtime.engine), try_acquire_marketing_slot(runtime.engine):
        send_due_messages(runtime)

    assert list_sent_subjects(outbox) == ["Reminder"]


def test_transient_refusal_is_retried_after_one_minute(
    runtime, replace_providers, message, clock, outbox
):
    send_due_messages(replace_providers(email_sender=RefusingEmailSender(is_transient=True)))
    clock.advance_time(minutes=1)

    send_due_messages(runtime)

    assert len(outbox.list_items()) == 1


def test_permanent_refusal_fails_the_message(replace_providers, session, message):
    send_due_messages(replace_providers(email_sender=RefusingEmailSender(is_transient=False)))

    session.refresh(message)
    assert (message.status, message.error_code) == ("failed", "provider_refused")


def test_expired_lease_fails_the_message(runtime, session, message, clock):
    lease_next_batch(session, MessagePriority.TRANSACTIONAL)
    session.commit()
    clock.advance_time(minutes=5)

    fail_interrupted_messages(runtime)

    session.refresh(message)
    assert (message.status, message.error_code) == ("failed", "delivery_unknown")


def test_message_leased_by_a_killed_worker_is_not_resent(runtime, session, message, clock, outbox):
    lease_next_batch(session, MessagePriority.TRANSACTIONAL)
    session.commit()
    clock.advance_time(hours=1)

    send_due_messages(runtime)

    assert outbox.list_items() == []


def reserve_batch(runtime, now):
    with runtime.session_factory.begin() as session:
        return reserve_messages(session, MessagePriority.TRANSACTIONAL, now)


def test_message_reserved_by_a_killed_worker_is_sent(runtime, message, clock, outbox):
    reserve_batch(runtime, NOW)
    clock.time += RESERVATION_DURATION

    send_due_messages(runtime)

    assert len(outbox.list_items()) == 1


def test_message_that_another_worker_reserved_again_is_not_leased(runtime, session, message):
    expired_batch = reserve_batch(runtime, NOW)
    reserve_batch(runtime, NOW + RESERVATION_DURATION)

    assert lease_messages(session, expired_batch, NOW + RESERVATION_DURATION) == []


def test_message_skipped_after_its_reservation_is_not_leased(runtime, session, message):
    batch = reserve_batch(runtime, NOW)
    skip_unsent_messages(session, true(), "run_cancelled")

    assert lease_messages(session, batch, NOW) == []


def test_unknown_recipient_is_suppressed(runtime, session, workspace):
    create_queued_email(session, workspace, recipient=UNKNOWN_RECIPIENT)

    send_due_messages(runtime)

    assert find_opt_out(session, workspace.id, UNKNOWN_RECIPIENT).cause == "bounced"


def test_confirmation_falls_back_when_the_mailbox_login_fails(
    runtime, session, workspace, message, outbox
):
    connect_mailbox(session, workspace, REFUSED_PASSWORD)

    send_due_messages(runtime)

    assert len(outbox.list_items()) == 1


def test_failed_mailbox_login_is_stored_on_the_connection(runtime, session, workspace, message):
    connection = connect_mailbox(session, workspace, REFUSED_PASSWORD)

    send_due_messages(runtime)

    session.refresh(connection)
    assert connection.send_error_code == "smtp_login_failed"


def test_text_without_a_sending_number_fails(runtime, session, workspace):
    text = create_queued_text(session, workspace)

    send_due_messages(runtime)

    session.refresh(text)
    assert (text.status, text.error_code) == ("failed", "channel_not_connected")


def test_gateway_timeout_leaves_the_rest_of_the_batch_queued(replace_providers, session, workspace):
    connect_number(session, workspace)
    texts = [create_queued_text(session, workspace) for _ in range(3)]

    send_due_messages(replace_providers(sms_gateway=UnresponsiveSmsGateway()))

    session.expire_all()
    assert sorted(text.status for text in texts) == ["failed", "queued", "queued"]
