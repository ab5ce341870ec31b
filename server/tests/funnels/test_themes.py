import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from larkline.branding.colors import MIN_TEXT_CONTRAST, compute_contrast
from larkline.funnels.themes import THEMES, build_brand_theme
from larkline.models.workspaces import FontPair, Workspace


def compute_min_contrast(theme):
    pairs = []
    for _, colors in theme.surfaces:
        pairs.append((colors.on_accent, colors.accent))
        pairs.append((colors.text, colors.soft))
        for foreground in (colors.text, colors.muted, colors.accent):
            pairs += [(foreground, colors.background), (foreground, colors.card)]
    return min(compute_contrast(*pair) for pair in pairs)


@pytest.mark.parametrize("theme_id", THEMES)
def test_theme_text_is_readable_on_every_background(theme_id):
    assert compute_min_contrast(THEMES[theme_id]) >= MIN_TEXT_CONTRAST


@given(st.integers(0, 0xFFFFFF))
@example(0xFFFFFF)
@example(0x777777)
def test_brand_theme_is_readable_with_any_brand_color(color_value):
    workspace = Workspace(brand_color=f"#{color_value:06X}", brand_font_pair=FontPair.WARM)

    assert compute_min_contrast(build_brand_theme(workspace)) >= MIN_TEXT_CONTRAST
