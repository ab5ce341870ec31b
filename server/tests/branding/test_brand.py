from hypothesis import given
from hypothesis import strategies as st

from larkline.branding.brand import build_palette
from larkline.branding.colors import compute_contrast

colors = st.binary(min_size=3, max_size=3).map(lambda channels: f"#{channels.hex()}")


@given(colors)
def test_button_text_has_sufficient_contrast(accent):
    assert compute_contrast(build_palette(accent).on_accent, accent) >= 4.5


@given(colors)
def test_accent_text_has_sufficient_contrast_on_the_tint(accent):
    palette = build_palette(accent)

    assert compute_contrast(palette.accent_text, palette.tint) >= 4.5


def test_updated_color_is_the_accent(client):
    client.put("/brand", json={"color": "#9a3f1e", "fontPair": "bold", "logoMediaId": None})

    assert client.get("/brand").json()["palette"]["accent"] == "#9A3F1E"


def test_font_is_served_as_woff2(anonymous_client):
    assert anonymous_client.get("/fonts/space-grotesk.woff2").content.startswith(b"wOF2")


def test_browser_gets_a_page_for_an_unknown_path(anonymous_client):
    response = anonymous_client.get("/media/unknown", headers={"Accept": "text/html"})

    assert "We can’t find that page" in response.text
