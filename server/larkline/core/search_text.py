import re
import unicodedata

# At four bytes a character, this fits the 2,704 bytes of a B-tree index entry.
MAX_SEARCH_TEXT_LENGTH = 600
COMBINING_MARKS = re.compile(r"[\u0300-\u036f]")
# Letters that Unicode does not decompose, and the apostrophe that iOS types.
ASCII_EQUIVALENTS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ß": "ss", "æ": "ae", "’": "'"})


def normalize_search_text(text: str) -> str:
    """Return text in lower case and without accents."""
    if text.isascii():
        return text.lower()
    unaccented_text = COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text))
    return unaccented_text.lower().translate(ASCII_EQUIVALENTS)


def build_search_text(*values: str | None) -> str:
    """Return Contact.search_text for first_name, last_name, email, phone and ig_handle.

    Every word follows a space, so "% an%" matches word prefixes.
    """
    text = normalize_search_text("".join(f" {value}" for value in values if value))
    return text[:MAX_SEARCH_TEXT_LENGTH]
