from datetime import UTC, date, datetime

import pytest
from hypothesis import given, strategies

from larkline.contact_imports.cells import (
    NORTH_AMERICAN_PHONE,
    normalize_number,
    parse_email,
    parse_phone,
    split_full_name,
)
from larkline.contact_imports.dates import DateOrder, parse_instant
from larkline.core.addresses import normalize_email, normalize_phone_number
from larkline.core.csv_files import join_list_cell, split_list_cell

DAYS = strategies.dates(date(1950, 1, 1), date(2100, 1, 1))
UNAMBIGUOUS_PATTERNS = [
    "%Y-%m-%d",
    "%Y/%m/%d",
    "%Y%m%d",
    "%d %b %Y",
    "%B %d, %Y",
    "%d-%b-%Y 2:12 PM",
]


@given(strategies.from_regex(r"[a-z0-9._+-]{1,70}@[a-z0-9.-]{1,12}\.(com|test|c)", fullmatch=True))
def test_cached_email_validation_equals_full_validation(text):
    assert parse_email(text) == normalize_email(text)


@given(
    strategies.from_regex(NORTH_AMERICAN_PHONE, fullmatch=True),
    strategies.sampled_from(["US", "CA"]),
)
def test_north_american_phone_equals_full_parsing(text, country):
    assert parse_phone(text, country) == normalize_phone_number(text, country)


@given(strategies.lists(strategies.text('ab ,;|"', min_size=1).map(str.strip).filter(bool)))
def test_list_cell_round_trips(items):
    assert split_list_cell(join_list_cell(items)) == items


@given(
    DAYS, strategies.sampled_from(UNAMBIGUOUS_PATTERNS), strategies.sampled_from([None, *DateOrder])
)
def test_unambiguous_date_ignores_date_order(day, pattern, date_order):
    assert parse_instant(day.strftime(pattern), date_order, UTC).date() == day


@given(DAYS, strategies.sampled_from("/.-"))
def test_day_first_date_round_trips(day, separator):
    cell = separator.join(map(str, [day.day, day.month, day.year]))

    assert parse_instant(cell, DateOrder.DAY_FIRST, UTC).date() == day


@given(strategies.text("0123456789/.-:+ TZJanPM", max_size=25))
def test_any_text_gives_aware_instant_or_none(cell):
    instant = parse_instant(cell, DateOrder.MONTH_FIRST, UTC)

    assert instant is None or instant.utcoffset() is not None


@given(strategies.decimals(-(10**9), 10**9, places=2), strategies.booleans())
def test_grouped_number_round_trips(number, prefers_decimal_comma):
    assert normalize_number(f"{number:,}", prefers_decimal_comma=prefers_decimal_comma) == str(
        number
    )


@pytest.mark.parametrize("cell", ["45376", "1711324800", "1711324800000", "2024-03-25 00:00 UTC"])
def test_machine_timestamp_is_parsed(cell):
    assert parse_instant(cell, None, UTC) == datetime(2024, 3, 25, tzinfo=UTC)


@pytest.mark.parametrize("cell", ["01/02/2024", "March 5", "7", "0000-00-00", "31/31/2024"])
def test_unclear_date_is_not_guessed(cell):
    assert parse_instant(cell, None, UTC) is None


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Ann Lee <Ann@example.com>", "ann@example.com"),
        ("mailto:ann@example.com", "ann@example.com"),
        ("ann@example.com; bo@example.com", "ann@example.com"),
        ("o'neil@example.com", "o'neil@example.com"),
        ("ann lee@example.com", None),
    ],
)
def test_parse_email(cell, expected):
    assert parse_email(cell) == expected


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("12025550143.0", "+12025550143"),
        ("442079460958", "+442079460958"),
        ("202-555-0143 ::: 202-555-0199", "+12025550143"),
        ("1.2025550E+10", None),
        ("555-0143", None),
    ],
)
def test_parse_phone(cell, expected):
    assert parse_phone(cell, "US") == expected


@pytest.mark.parametrize(
    ("full_name", "expected"),
    [
        ("Ann", ("Ann", "")),
        ("Ann van der Berg", ("Ann", "van der Berg")),
        ("Lee, Ann", ("Ann", "Lee")),
        ("Ann Lee, PhD", ("Ann", "Lee, PhD")),
    ],
)
def test_split_full_name(full_name, expected):
    assert split_full_name(full_name) == expected
