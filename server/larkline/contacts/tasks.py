from larkline.contacts.counts import merge_count_deltas
from larkline.models.counts import ContactCountDelta, TagCountDelta
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob


def compact_counts(runtime: Runtime) -> None:
    for model in (ContactCountDelta, TagCountDelta):
        with runtime.session_factory.begin() as session:
            merge_count_deltas(session, model)


PERIODIC_JOBS = [PeriodicJob(compact_counts, interval_seconds=60)]
