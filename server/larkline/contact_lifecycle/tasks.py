from larkline.contact_lifecycle.purging import claim_expired_contact_ids, purge_contacts
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob


def purge_expired_contacts(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    while True:
        with runtime.session_factory.begin() as session:
            contact_ids = claim_expired_contact_ids(session, now)
            if not contact_ids:
                return
            purge_contacts(session, contact_ids)


PERIODIC_JOBS = [PeriodicJob(purge_expired_contacts, interval_seconds=60)]
