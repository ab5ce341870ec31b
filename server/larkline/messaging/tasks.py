import structlog

from larkline.messaging.delivery import deliver_message
from larkline.messaging.leases import (
    claim_next_message,
    fail_expired_leases,
    record_acceptance,
    record_refusal,
)
from larkline.models.messaging import Message
from larkline.providers.errors import DeliveryError
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob

logger = structlog.get_logger()


def send_due_messages(runtime: Runtime) -> None:
    """Claim, commit, send and record, so that no lock is held during a provider call."""
    clock = runtime.providers.clock
    while True:
        with runtime.session_factory.begin() as session:
            claimed = claim_next_message(session, clock.get_time())
        if claimed is None:
            return
        try:
            provider_id = deliver_message(runtime, claimed)
        except DeliveryError as error:
            logger.warning("message_refused", message_id=str(claimed.id), error_code=error.code)
            with runtime.session_factory.begin() as session:
                message = session.get_one(Message, claimed.id, with_for_update=True)
                record_refusal(message, error, clock.get_time())
        else:
            with runtime.session_factory.begin() as session:
                message = session.get_one(Message, claimed.id, with_for_update=True)
                record_acceptance(message, provider_id)


def fail_interrupted_messages(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        fail_expired_leases(session, runtime.providers.clock.get_time())


PERIODIC_JOBS = [
    PeriodicJob(send_due_messages, interval_seconds=1),
    PeriodicJob(fail_interrupted_messages, interval_seconds=60),
]
