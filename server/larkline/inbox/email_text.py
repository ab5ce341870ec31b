"""The text that a person wrote in an email."""

import html
import re
from email.message import EmailMessage

import nh3
import quotequail  # type: ignore[import-untyped]  # It ships no py.typed marker.

MAX_BODY_LENGTH = 20_000
MAX_SOURCE_LENGTH = 500_000
LINE_BREAK_TAGS = {"br", "div", "h1", "h2", "h3", "li", "p", "tr"}
HIDDEN_TAGS = {"script", "style", "title"}


def extract_reply_text(email: EmailMessage) -> str:
    part = email.get_body(("plain", "html"))
    if part is None:
        return ""
    try:
        source = part.get_content()
    except LookupError:
        # The sender named a charset that does not exist.
        part.set_param("charset", "utf-8")
        source = part.get_content()
    source = source[:MAX_SOURCE_LENGTH].replace("\r\n", "\n")
    if part.get_content_subtype() == "html":
        source = _convert_html(source, HIDDEN_TAGS | {"blockquote"}) or _convert_html(
            source, HIDDEN_TAGS
        )
    return _trim_quote(source).strip()[:MAX_BODY_LENGTH]


def _trim_quote(text: str) -> str:
    """Drop the quoted history. A forward, or a reply below or inside the quote, stays whole."""
    parts = quotequail.unwrap(text)
    if parts is None or parts["type"] == "forward" or "text_bottom" in parts:
        return text
    return parts.get("text_top") or text


def _convert_html(source: str, dropped_tags: set[str]) -> str:
    cleaned = nh3.clean(
        source, tags=LINE_BREAK_TAGS, clean_content_tags=dropped_tags, attributes={"*": set()}
    )
    lines = (" ".join(html.unescape(line).split()) for line in re.split(r"</?\w+>", cleaned))
    return "\n".join(filter(None, lines))
