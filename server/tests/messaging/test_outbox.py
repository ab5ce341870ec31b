import pytest

from larkline.messaging.leases import claim_next_message
from larkline.messaging.outbox import queue_email
from larkline.messaging.tasks import fail_interrupted_messages, send_due_messages
from larkline.models.messaging import MessagePriority
from larkline.providers.errors import DeliveryError
from tests.clock import NOW


class RefusingEmailSender:
    def __init__(self, is_transient):
        self.is_transient = is_transient

    def send_email(self, email):
        raise DeliveryError("provider_refused", "refused", is_transient=self.is_transient)


def queue_test_email(session, workspace, subject="Hello", **options):
    message = queue_email(
        session,
        workspace.id,
        NOW,
        contact_id=None,
        recipient="ann@example.com",
        subject=subject,
        text_body="Hi",
        **options,
    )
    session.commit()
    return message


@pytest.fixture
def message(session, workspace):
    return queue_test_email(session, workspace)


def test_queued_email_is_sent_once(runtime, message, outbox):
    send_due_messages(runtime)
    send_due_messages(runtime)

    assert [item.subject for item in outbox.list_items()] == ["Hello"]


def test_transactional_email_is_claimed_before_marketing_email(session, workspace):
    queue_test_email(session, workspace, "Campaign", priority=MessagePriority.MARKETING)
    queue_test_email(session, workspace, "Reminder")

    assert claim_next_message(session, NOW).subject == "Reminder"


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
    claim_next_message(session, NOW)
    session.commit()
    clock.advance_time(minutes=5)

    fail_interrupted_messages(runtime)

    session.refresh(message)
    assert (message.status, message.error_code) == ("failed", "delivery_unknown")
