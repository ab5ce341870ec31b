import re

from sqlalchemy import and_, func, true

from larkline.core.search_text import normalize_search_text
from larkline.models.contacts import Contact
from larkline.segments.comparisons import Condition

TRIGRAM_LENGTH = 3
PHONE_NUMBER = re.compile(r"[\d\s()+./-]+")
NON_DIGITS = re.compile(r"\D")


def match_search(search: str) -> Condition:
    """Match the contacts that have every word of search, in any order."""
    return and_(true(), *(_match_term(term) for term in split_search_terms(search)))


def split_search_terms(search: str) -> list[str]:
    """Return the normalized words of search. A phone number with spaces is one term."""
    text = normalize_search_text(search).strip()
    return [text] if PHONE_NUMBER.fullmatch(text) else text.split()


def _match_term(term: str) -> Condition:
    # A stored E.164 number has neither the trunk prefix 0 nor the international prefix 00.
    digits = NON_DIGITS.sub("", term).lstrip("0")
    if PHONE_NUMBER.fullmatch(term) and len(digits) >= TRIGRAM_LENGTH:
        return Contact.search_text.contains(digits)
    local_part, at_sign, _ = term.partition("@")
    if at_sign and len(local_part) >= TRIGRAM_LENGTH:
        # Most contacts share a domain's trigrams, so strpos keeps the domain out of the index scan.
        return and_(
            Contact.search_text.contains(local_part, autoescape=True),
            func.strpos(Contact.search_text, term) > 0,
        )
    # The trigram index serves a shorter term only at the start of a word.
    pattern = term if len(term) >= TRIGRAM_LENGTH else f" {term}"
    return Contact.search_text.contains(pattern, autoescape=True)
