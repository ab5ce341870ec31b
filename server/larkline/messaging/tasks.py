from larkline.messaging.delivery import deliver_messages
from larkline.messaging.leases import (
    fail_expired_leases,
    reserve_messages,
)
from larkline.messaging.sender_slots import try_acquire_marketing_slot
from larkline.models.messaging import MessagePriority
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob


def send_due_messages(runtime: Runtime) -> None:
    """Empty the outbox. Due transactional messages go before each marketing batch."""
    while _send_batch(runtime, MessagePriority.TRANSACTIONAL) or _send_marketing_batch(runtime):
        pass


def _send_batch(runtime: Runtime, priority: MessagePriority) -> int:
    """Return the number of messages in the batch."""
    with runtime.session_factory.begin() as session:
        messages = reserve_messages(session, priority, runtime.providers.clock.get_time())
    deliver_messages(runtime, messages)
    return len(messages)


def _send_marketing_batch(runtime: Runtime) -> int:
    with try_acquire_marketing_slot(runtime.engine) as has_slot:
        return _send_batch(runtime, MessagePriority.MARKETING) if has_slot else 0


def fail_interrupted_messages(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        fail_expired_leases(session, runtime.providers.clock.get_time())


PERIODIC_JOBS = [
    PeriodicJob(send_due_messages, interval_seconds=1),
    PeriodicJob(fail_interrupted_messages, interval_seconds=60),
]
