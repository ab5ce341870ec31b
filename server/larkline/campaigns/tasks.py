from larkline.runtime.jobs import PeriodicJob

PERIODIC_JOBS: list[PeriodicJob] = []
