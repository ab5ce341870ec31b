import re
import unicodedata

COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")


def normalize_search_text(text: str) -> str:
    """Return text in lower case and without accents."""
    return COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text)).lower()


def build_search_text(*values: str | None) -> str:
    """Return Contact.search_text for first_name, last_name, email, phone and ig_handle.

    Every word follows a space, so "% an%" matches word prefixes.
    """
    return normalize_search_text("".join(f" {value}" for value in values if value))
