from decimal import Decimal
from typing import Annotated

from babel.numbers import format_currency
from iso4217 import Currency
from pydantic import Field

CURRENCY_EXPONENTS: dict[str, int] = {
    currency.code: currency.exponent for currency in Currency if currency.exponent is not None
}

MinorAmount = Annotated[int, Field(ge=0, le=10**12)]


def format_minor_amount(amount_minor: int, currency: str) -> str:
    """Return "$19.99", or "$150" for a whole amount."""
    exponent = CURRENCY_EXPONENTS[currency]
    fraction_pattern = "." + "0" * exponent if amount_minor % 10**exponent else ""
    return format_currency(
        Decimal(amount_minor).scaleb(-exponent),
        currency,
        format=f"¤#,##0{fraction_pattern}",
        locale="en_US",
        currency_digits=False,
    )
