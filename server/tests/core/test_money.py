import pytest

from larkline.core.money import format_minor_amount


@pytest.mark.parametrize(
    ("amount_minor", "currency", "expected"),
    [
        (1999, "USD", "$19.99"),
        (15000, "USD", "$150"),
        (5000, "JPY", "¥5,000"),
        (1250, "KWD", "KWD1.250"),
    ],
)
def test_amount_is_formatted_with_the_iso_exponent(amount_minor, currency, expected):
    assert format_minor_amount(amount_minor, currency) == expected
