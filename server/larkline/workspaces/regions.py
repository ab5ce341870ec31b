"""The countries, currencies and time zones that a workspace can choose."""

from functools import cache

import phonenumbers
from babel import Locale
from babel.core import get_global
from babel.numbers import get_territory_currencies

from larkline.core.money import CURRENCY_EXPONENTS
from larkline.core.schemas import ApiModel
from larkline.core.time_zones import TIME_ZONE_NAMES, format_time_zone

COUNTRY_CODES = frozenset(phonenumbers.SUPPORTED_REGIONS)


class RegionOption(ApiModel):
    value: str
    label: str


class RegionOptions(ApiModel):
    countries: list[RegionOption]
    currencies: list[RegionOption]
    time_zones: list[RegionOption]
    currency_by_country: dict[str, str]


@cache
def build_region_options() -> RegionOptions:
    locale = Locale("en")
    countries = {code: locale.territories[code] for code in COUNTRY_CODES}
    country_currencies = [
        (country, code)
        for country in COUNTRY_CODES
        for code in get_territory_currencies(country)
        if code in CURRENCY_EXPONENTS
    ]
    currencies = {
        code: f"{locale.currencies.get(code, code)} ({code})" for _, code in country_currencies
    }
    time_zones = {
        name: f"{format_time_zone(name)}, {countries[country]}"
        for name, country in get_global("zone_territories").items()
        if name in TIME_ZONE_NAMES and country in countries
    }
    return RegionOptions(
        countries=_sort_options(countries),
        currencies=_sort_options(currencies),
        time_zones=_sort_options(time_zones),
        currency_by_country=dict(country_currencies),
    )


def _sort_options(labels: dict[str, str]) -> list[RegionOption]:
    options = [RegionOption(value=value, label=label) for value, label in labels.items()]
    return sorted(options, key=lambda option: option.label)
