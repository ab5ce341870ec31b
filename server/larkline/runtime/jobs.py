from collections.abc import Callable
from dataclasses import dataclass

from larkline.runtime.context import Runtime


@dataclass(frozen=True)
class PeriodicJob:
    """A function that Celery beat calls every interval_seconds.

    It finds its work by due-time columns and claims rows with FOR UPDATE SKIP LOCKED, so calls
    may overlap or be lost.
    """

    function: Callable[[Runtime], None]
    interval_seconds: float
