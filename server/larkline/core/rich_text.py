"""The HTML of the app's rich text editor.

Each line is a `p` and each blank line is a `br`, so a stylesheet gives `p` no margin.
"""

from html.parser import HTMLParser
from typing import Annotated

import nh3
from pydantic import AfterValidator, StringConstraints

LINE_TAGS = {"p", "h1", "h2", "h3", "li"}
LIST_TAGS = {"ul", "ol"}
INLINE_TAGS = {"a", "b", "strong", "i", "em", "u", "s"}

_cleaner = nh3.Cleaner(
    tags={*LINE_TAGS, *LIST_TAGS, *INLINE_TAGS, "blockquote", "br"},
    attributes={"*": set(), "a": {"href"}},
    url_schemes={"http", "https", "mailto", "tel"},
    url_relative="deny",
    link_rel=None,
)


def sanitize_rich_text(html: str) -> str:
    """Return html with only the editor's tags and absolute links, or "" if it has no text."""
    has_text = nh3.clean(html, tags=set()).replace("&nbsp;", "").strip() != ""
    return _cleaner.clean(html).strip() if has_text else ""


UnsanitizedHtml = Annotated[str, StringConstraints(max_length=100_000)]
# A request field that is sanitized when it is parsed.
RichText = Annotated[UnsanitizedHtml, AfterValidator(sanitize_rich_text)]


def convert_to_plain_text(html: str) -> str:
    """Return the text of sanitized html, with list markers and each link's URL after its label."""
    parser = _PlainTextParser()
    parser.feed(html)
    parser.close()
    return parser.text.strip()


class _PlainTextParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.text = ""
        self._link_url: str | None = None
        self._is_list_ordered = False
        self._item_count = 0

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag == "br":
            self.text += "\n"
        elif tag == "a":
            self._link_url = dict(attrs).get("href")
        elif tag in LIST_TAGS:
            self._is_list_ordered = tag == "ol"
            self._item_count = 0
        elif tag == "li":
            self._item_count += 1
            self.text += f"{self._item_count}. " if self._is_list_ordered else "- "

    def handle_endtag(self, tag: str) -> None:
        if tag in LINE_TAGS:
            self.text += "\n"
        elif tag == "a" and self._link_url and not self.text.endswith(self._link_url):
            self.text += f" ({self._link_url})"

    def handle_data(self, data: str) -> None:
        # The editor writes a newline between tags, which is not a line break in HTML.
        self.text += data.strip("\n")
