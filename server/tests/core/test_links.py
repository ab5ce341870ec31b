import pytest

from larkline.core.links import normalize_link_url


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" example.com/offer ", "https://example.com/offer"),
        ("example.com/@maya", "https://example.com/@maya"),
        ("maya@example.com", "mailto:maya@example.com"),
        ("tel:+12025550143", "tel:+12025550143"),
        ("javascript://example.com/%0Aalert(1)", None),
        ("data:text/html,hello", None),
    ],
)
def test_link_is_normalized(text, expected):
    assert normalize_link_url(text) == expected
