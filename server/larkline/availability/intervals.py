from bisect import bisect_right
from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple


class Interval(NamedTuple):
    """The half-open range [start_at, end_at)."""

    start_at: datetime
    end_at: datetime


class IntervalSet:
    """The union of intervals, with an overlap test in logarithmic time."""

    def __init__(self, intervals: Iterable[Interval]) -> None:
        self._starts: list[datetime] = []
        self._ends: list[datetime] = []
        for start_at, end_at in sorted(intervals):
            if self._ends and start_at <= self._ends[-1]:
                self._ends[-1] = max(self._ends[-1], end_at)
            else:
                self._starts.append(start_at)
                self._ends.append(end_at)

    def has_overlap(self, start_at: datetime, end_at: datetime) -> bool:
        index = bisect_right(self._ends, start_at)
        return index < len(self._starts) and self._starts[index] < end_at
