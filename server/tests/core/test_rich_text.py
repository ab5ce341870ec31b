import pytest

from larkline.core.rich_text import convert_to_plain_text, sanitize_rich_text


def test_sanitize_keeps_editor_formatting():
    html = '<h2>A</h2><br><ul><li><b>B</b> <a href="https://example.com">C</a></li></ul>'

    assert sanitize_rich_text(f"<html>\n{html}\n</html>") == html


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<p>Hi<script>alert(1)</script></p>", "<p>Hi</p>"),
        ('<p onclick="alert(1)" style="color: red">Hi</p>', "<p>Hi</p>"),
        ('<a href="javascript:alert(1)">Hi</a>', "<a>Hi</a>"),
        ('<a href="/relative">Hi</a>', "<a>Hi</a>"),
    ],
)
def test_sanitize_removes_unsupported_markup(html, expected):
    assert sanitize_rich_text(html) == expected


def test_sanitize_returns_empty_string_for_markup_without_text():
    assert sanitize_rich_text("<p>&nbsp;</p><br><ul><li></li></ul>") == ""


@pytest.mark.parametrize(
    ("html", "expected"),
    [
        ("<h2>A</h2>\n<p>B</p>\n<br>\n<p>C</p>", "A\nB\n\nC"),
        ("<ul><li>A</li><li>B</li></ul>", "- A\n- B"),
        ("<ol><li>A</li><li>B</li></ol>", "1. A\n2. B"),
        ('<p><a href="https://example.com">Book</a></p>', "Book (https://example.com)"),
        ('<p><a href="https://example.com">https://example.com</a></p>', "https://example.com"),
        ("<p>Q&amp;A</p>", "Q&A"),
    ],
)
def test_convert_to_plain_text(html, expected):
    assert convert_to_plain_text(html) == expected
