import re

from sqlalchemy import and_, true

from larkline.contacts.search_text import normalize_search_text
from larkline.models.contacts import Contact
from larkline.segments.comparisons import Condition

TRIGRAM_LENGTH = 3
PHONE_NUMBER = re.compile(r"[\d\s()+./-]+")
NON_DIGITS = re.compile(r"\D")


def match_search(search: str) -> Condition:
    """Match the contacts that have every word of search, in any order."""
    text = normalize_search_text(search).strip()
    terms = [text] if PHONE_NUMBER.fullmatch(text) else text.split()
    return and_(true(), *(_match_term(term) for term in terms))


def _match_term(term: str) -> Condition:
    # A stored E.164 number has neither the trunk prefix 0 nor the international prefix 00.
    digits = NON_DIGITS.sub("", term).lstrip("0")
    if PHONE_NUMBER.fullmatch(term) and len(digits) >= TRIGRAM_LENGTH:
        return Contact.search_text.contains(digits)
    # The trigram index serves a shorter term only at the start of a word.
    pattern = term if len(term) >= TRIGRAM_LENGTH else f" {term}"
    return Contact.search_text.contains(pattern, autoescape=True)
