import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, datetime, timedelta, tzinfo
from enum import StrEnum

from dateutil import parser

ISO_DATE = re.compile(r"\d{4}-\d\d-\d\d")
YEAR_LAST_DATE = re.compile(r"(?<![\d./-])(\d{1,2})[./-] ?(\d{1,2})[./-] ?\d{2,4}\b")
SPREADSHEET_SERIAL = re.compile(r"\d{5}(\.\d+)?")
UNIX_TIME = re.compile(r"(?P<seconds>1\d{9})(\d{3})?")
MONTH_COUNT = 12
VALID_YEARS = range(1900, 2200)


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


def infer_date_order(cells: Iterable[str]) -> DateOrder | None:
    """Return the order that dates such as 25/03/2024 prove, or None for neither or both."""
    orders = {_find_proven_order(cell) for cell in cells} - {None}
    return orders.pop() if len(orders) == 1 else None


def find_ambiguous_date(cell: str) -> str | None:
    """Return the date in cell if it has two readings, as 01/02/2024 does."""
    match = YEAR_LAST_DATE.search(cell)
    if match is None or int(match[1]) == int(match[2]):
        return None
    return match[0] if all(1 <= int(part) <= MONTH_COUNT for part in match.groups()) else None


def parse_instant(cell: str, date_order: DateOrder | None, zone: tzinfo) -> datetime | None:
    """Return None if cell is not a date, or is ambiguous without date_order.

    A value without an offset is a wall-clock time in zone.
    """
    try:
        instant = _parse_datetime(cell, date_order, zone)
        # utcoffset raises ValueError for an offset of 24 hours or more.
        is_naive = instant.utcoffset() is None
    except (ValueError, ArithmeticError):
        return None
    if instant.year not in VALID_YEARS:
        return None
    return instant.replace(tzinfo=zone) if is_naive else instant


def _parse_datetime(cell: str, date_order: DateOrder | None, zone: tzinfo) -> datetime:
    if ISO_DATE.match(cell):
        with suppress(ValueError):
            return datetime.fromisoformat(cell)
    if date_order is None and find_ambiguous_date(cell):
        raise ValueError("date_order is required for an ambiguous date")
    if SPREADSHEET_SERIAL.fullmatch(cell):
        seconds = round(timedelta(days=float(cell)).total_seconds())
        return datetime(1899, 12, 30, tzinfo=zone) + timedelta(seconds=seconds)
    if unix_time := UNIX_TIME.fullmatch(cell):
        return datetime.fromtimestamp(int(unix_time["seconds"]), UTC)
    return parser.parse(
        cell,
        # A cell without a year gets year 1, which is outside VALID_YEARS.
        default=datetime(1, 1, 1, tzinfo=zone),
        dayfirst=date_order == DateOrder.DAY_FIRST and bool(YEAR_LAST_DATE.search(cell)),
        # An abbreviation such as CST names several zones, so only a numeric offset counts.
        tzinfos=lambda _name, offset: offset,
    )


def _find_proven_order(cell: str) -> DateOrder | None:
    match = YEAR_LAST_DATE.search(cell)
    if match is None:
        return None
    first, second = int(match[1]), int(match[2])
    if first > MONTH_COUNT >= second:
        return DateOrder.DAY_FIRST
    return DateOrder.MONTH_FIRST if second > MONTH_COUNT >= first else None
