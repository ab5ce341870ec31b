"""Substitution of `{name}` and `{name|fallback}` in users' text, which is never evaluated."""

import re
from collections.abc import Collection, Mapping

# A fallback has no angle brackets, so a field in HTML never contains part of a tag.
MERGE_FIELD_PATTERN = re.compile(r"\{(?P<name>\w+)(?:\|(?P<fallback>[^{}<>]*))?\}")


def substitute_merge_fields(text: str, values: Mapping[str, str | None]) -> str:
    """Replace each field with its value, or with its fallback if the value is blank.

    A field whose name is not in values stays as written. Values are not scanned for fields.
    """

    def get_replacement(match: re.Match[str]) -> str:
        if match["name"] not in values:
            return match[0]
        return values[match["name"]] or match["fallback"] or ""

    return MERGE_FIELD_PATTERN.sub(get_replacement, text)


def list_unknown_merge_fields(text: str, known_names: Collection[str]) -> list[str]:
    names = (match["name"] for match in MERGE_FIELD_PATTERN.finditer(text))
    return [name for name in names if name not in known_names]
