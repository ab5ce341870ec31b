import re

from markupsafe import Markup, escape

EMPHASIS_PATTERN = re.compile(r"\*([^*\s](?:[^*\n]*[^*\s])?)\*")


def render_emphasis(text: str) -> Markup:
    """Escape text, and put the words between two asterisks in an em element."""
    return Markup(EMPHASIS_PATTERN.sub(r"<em>\1</em>", str(escape(text))))
