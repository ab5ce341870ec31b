"""Parsers for single cells. Each returns None for a cell that it cannot use."""

import re
from functools import lru_cache

from larkline.core.addresses import normalize_email, normalize_phone_number
from larkline.core.csv_files import split_list_cell, unescape_cell

MAX_TEXT_LENGTH = 200
MAX_EMAIL_LENGTH = 254
# Google Contacts joins the values of a cell with this, and starts its built-in labels with "* ".
GOOGLE_SEPARATOR = ":::"
GOOGLE_BUILT_IN_LABEL = re.compile(r"\* ?(my ?contacts|starred|family|friends|coworkers)", re.I)

MISSING_VALUE_MARKERS = {"-", "--", "–", "—", "n/a", "N/A", "#N/A", "null", "NULL", "NaN", "\\N"}
INVISIBLE_CHARACTERS = re.compile("[\x00\x1a\u200b\u200e\u200f\u202a-\u202e\ufeff]")
ADDRESS_SEPARATOR = re.compile(rf"{GOOGLE_SEPARATOR}|mailto:|[,;<>\n]| / ")
PLAIN_EMAIL = re.compile(r"[\w+-]+(?:\.[\w+-]+)*@(?P<domain>[a-z0-9.-]+)", re.ASCII)
SCIENTIFIC_NOTATION = re.compile(r"\d[.,]?\d*E\+?\d+", re.I)
NORTH_AMERICAN_PHONE = re.compile(
    r"(?:\+?1[ -]?)?\(?([2-9]\d\d)\)?[ .-]?(\d{3})[ .-]?(\d{4})", re.ASCII
)
UNPREFIXED_INTERNATIONAL_NUMBER = re.compile(r"[1-9]\d{10,14}")
SOCIAL_ID = re.compile(r"(?:\S*instagram\.com/|@)?(?P<id>[\w.-]{1,100})/?(?:\?\S*)?", re.I)
NUMBER_DECORATION = re.compile(r"[\s$€£¥'’]")
NUMBER_BY_DECIMAL_MARK = {
    ".": re.compile(r"[-+]?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?"),
    ",": re.compile(r"[-+]?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?"),
}


def clean_cell(cell: str) -> str:
    text = (cell if cell.isprintable() else INVISIBLE_CHARACTERS.sub("", cell)).strip()
    if text.startswith("'"):
        return unescape_cell(text)
    return "" if text in MISSING_VALUE_MARKERS else text


def parse_email(cell: str) -> str | None:
    """Return the first valid address in cell."""
    for part in ADDRESS_SEPARATOR.split(cell.lower()):
        if len(part) <= MAX_EMAIL_LENGTH and (email := _normalize_email(part.strip(" '"))):
            return email
    return None


def parse_phone(cell: str, country: str) -> str | None:
    """Return the first usable number in cell, in E.164 form."""
    # phonenumbers takes ten times as long to give the same result for the most common form.
    match = NORTH_AMERICAN_PHONE.fullmatch(cell)
    if match and (cell.startswith("+") or country in ("US", "CA")):
        return "+1" + "".join(match.groups())
    # A spreadsheet that wrote 1.20255E+10 has discarded the last digits.
    if SCIENTIFIC_NOTATION.fullmatch(cell):
        return None
    for part in ADDRESS_SEPARATOR.split(cell):
        # A spreadsheet that takes a phone for a number removes its "+" and can append ".0".
        text = part.strip(" '").removesuffix(".0")
        phone = normalize_phone_number(text, country)
        if phone is None and UNPREFIXED_INTERNATIONAL_NUMBER.fullmatch(text):
            phone = normalize_phone_number(f"+{text}", country)
        if phone:
            return phone
    return None


def parse_social_id(cell: str) -> str | None:
    match = SOCIAL_ID.fullmatch(cell) if len(cell) <= MAX_TEXT_LENGTH else None
    return match["id"] if match else None


@lru_cache(maxsize=1_000)
def parse_tag_names(cell: str) -> tuple[str, ...]:
    items = cell.split(GOOGLE_SEPARATOR) if GOOGLE_SEPARATOR in cell else split_list_cell(cell)
    names = (item[:MAX_TEXT_LENGTH].strip() for item in items)
    return tuple(name for name in names if name and not GOOGLE_BUILT_IN_LABEL.fullmatch(name))


def split_full_name(full_name: str) -> tuple[str, str]:
    """Return the first and last name of "Sofia Marchetti" or "Marchetti, Sofia"."""
    before_comma, comma, after_comma = full_name.partition(",")
    # Several words before the comma are a whole name with a credential: "Ann Lee, PhD".
    if comma and " " not in before_comma:
        return after_comma.strip(), before_comma
    first_name, _, last_name = full_name.partition(" ")
    return first_name, last_name


def normalize_number(cell: str, *, prefers_decimal_comma: bool) -> str:
    """Return "1200.5" for "$1,200.5" or "1.200,5", and any other text unchanged.

    prefers_decimal_comma decides only a value with two readings, such as 1,200.
    """
    text = NUMBER_DECORATION.sub("", cell)
    for decimal_mark in ",." if prefers_decimal_comma else ".,":
        if NUMBER_BY_DECIMAL_MARK[decimal_mark].fullmatch(text):
            group_mark = "," if decimal_mark == "." else "."
            return text.replace(group_mark, "").replace(decimal_mark, ".")
    return cell


def _normalize_email(text: str) -> str | None:
    """Equal to normalize_email, which spends most of its time on the domain."""
    match = PLAIN_EMAIL.fullmatch(text)
    return text if match and _is_canonical_domain(match["domain"]) else normalize_email(text)


@lru_cache(maxsize=50_000)
def _is_canonical_domain(domain: str) -> bool:
    return normalize_email(f"user@{domain}") == f"user@{domain}"
