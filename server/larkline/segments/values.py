"""Parsers of SegmentRule.value. Each raises ValueError for a value of another type."""

from datetime import date
from typing import Annotated

from pydantic import AwareDatetime, Field, FiniteFloat, TypeAdapter

from larkline.core.time_zones import get_local_date
from larkline.segments.rules import RuleValue

MAX_DAY_COUNT = 36_500
SUPPORTED_YEARS = range(1900, 3000)

NUMBER_ADAPTER = TypeAdapter[float](FiniteFloat)
DAY_COUNT_ADAPTER = TypeAdapter[int](Annotated[int, Field(ge=1, le=MAX_DAY_COUNT)])
INSTANT_ADAPTER = TypeAdapter[AwareDatetime](AwareDatetime)


def parse_text(value: RuleValue) -> str:
    if not isinstance(value, str):
        raise ValueError("value must be a string")
    return value


def parse_texts(value: RuleValue) -> list[str]:
    """Return the items of a non-empty list, or a string as a list of one."""
    return value if isinstance(value, list) and value else [parse_text(value)]


def parse_number(value: RuleValue) -> float:
    return NUMBER_ADAPTER.validate_python(value)


def parse_day_count(value: RuleValue) -> int:
    return DAY_COUNT_ADAPTER.validate_python(value)


def parse_date(value: RuleValue, time_zone: str) -> date:
    """Return an ISO date, or the date in time_zone of an ISO instant."""
    text = parse_text(value)
    date_text, _, time_text = text.partition("T")
    day = date.fromisoformat(date_text)
    if day.year not in SUPPORTED_YEARS:
        raise ValueError(f"year={day.year} is outside {SUPPORTED_YEARS}")
    return get_local_date(INSTANT_ADAPTER.validate_python(text), time_zone) if time_text else day
