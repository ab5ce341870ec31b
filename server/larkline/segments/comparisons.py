"""SQL for each positive operator, by the type of the compared column."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, and_, func

from larkline.core.time_zones import get_day_start
from larkline.segments.rules import RuleOperator, RuleValue
from larkline.segments.values import (
    parse_date,
    parse_day_count,
    parse_number,
    parse_text,
    parse_texts,
)

Condition = ColumnElement[bool]


@dataclass(frozen=True)
class LocalCalendar:
    time_zone: str
    today: date


def compare_text(
    column: SQLColumnExpression[Any], operator: RuleOperator, value: RuleValue
) -> Condition:
    match operator:
        case RuleOperator.IS:
            texts = parse_texts(value)
            return _convert_to_lower_case(column, texts).in_([func.lower(text) for text in texts])
        case RuleOperator.CONTAINS:
            text = parse_text(value)
            return func.strpos(_convert_to_lower_case(column, [text]), func.lower(text)) > 0
        case RuleOperator.IS_SET:
            return column != ""
    raise ValueError("op does not apply to text")


def compare_number(
    column: SQLColumnExpression[Any], operator: RuleOperator, value: RuleValue
) -> Condition:
    match operator:
        case RuleOperator.IS:
            return column == parse_number(value)
        case RuleOperator.LESS_THAN:
            return column < parse_number(value)
        case RuleOperator.GREATER_THAN:
            return column > parse_number(value)
        case RuleOperator.IS_SET:
            return column.is_not(None)
    raise ValueError("op does not apply to a number")


def compare_date(
    column: ColumnElement[Any], operator: RuleOperator, value: RuleValue, calendar: LocalCalendar
) -> Condition:
    """Compare a date or timestamp column by whole days of calendar."""

    def get_boundary(day: date, offset_days: int = 0) -> date | datetime:
        day += timedelta(days=offset_days)
        return get_day_start(day, calendar.time_zone) if isinstance(column.type, DateTime) else day

    def match_days(last_day: date, day_count: int) -> Condition:
        return and_(
            column >= get_boundary(last_day, 1 - day_count), column < get_boundary(last_day, 1)
        )

    match operator:
        case RuleOperator.IS:
            return match_days(parse_date(value, calendar.time_zone), 1)
        case RuleOperator.BEFORE:
            return column < get_boundary(parse_date(value, calendar.time_zone))
        case RuleOperator.AFTER:
            return column >= get_boundary(parse_date(value, calendar.time_zone), 1)
        case RuleOperator.IN_LAST_DAYS:
            return match_days(calendar.today, parse_day_count(value))
        case RuleOperator.IS_SET:
            return column.is_not(None)
    raise ValueError("op does not apply to a date")


def _convert_to_lower_case(
    column: SQLColumnExpression[Any], compared_texts: list[str]
) -> ColumnElement[str]:
    # The C collation converts only ASCII letters, and is several times faster.
    is_ascii = all(text.isascii() for text in compared_texts)
    return func.lower(column.collate("C") if is_ascii else column)
