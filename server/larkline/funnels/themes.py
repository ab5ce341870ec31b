"""Page themes. The published HTML and the app's canvas both draw from these values."""

from pathlib import Path

from pydantic import TypeAdapter

from larkline.branding.brand import build_palette
from larkline.branding.colors import (
    MIN_TEXT_CONTRAST,
    WHITE,
    choose_text_color,
    compute_contrast,
    mix_colors,
)
from larkline.core.schemas import ApiModel
from larkline.models.workspaces import FontPair, Workspace

BRAND_THEME_ID = "brand"


class ThemeShape(ApiModel):
    id: str
    name: str
    font_pair: FontPair
    card_radius: int
    button_radius: int


class ThemeDefinition(ThemeShape):
    """An entry of themes.json. The first four colors are backgrounds."""

    page: str
    card: str
    tint: str
    inverse: str
    text: str
    accent: str
    inverse_accent: str


class SurfaceColors(ApiModel):
    """The colors of content on one background."""

    background: str
    card: str
    border: str
    soft: str
    text: str
    muted: str
    accent: str
    on_accent: str


class ThemeSurfaces(ApiModel):
    page: SurfaceColors
    card: SurfaceColors
    tint: SurfaceColors
    accent: SurfaceColors
    inverse: SurfaceColors


class PageTheme(ThemeShape):
    surfaces: ThemeSurfaces


THEME_DEFINITIONS = TypeAdapter(list[ThemeDefinition]).validate_json(
    Path(__file__).with_name("themes.json").read_bytes()
)


def build_theme(definition: ThemeDefinition) -> PageTheme:
    page, card, text, accent = definition.page, definition.card, definition.text, definition.accent
    on_accent = _raise_contrast(page, [accent])
    # Moving away from the text color keeps the text readable on the card.
    accent_card = mix_colors(accent, choose_text_color(on_accent), 0.18)
    is_inverse_dark = choose_text_color(definition.inverse) == WHITE
    inverse_card = mix_colors(definition.inverse, page, 0.08) if is_inverse_dark else WHITE
    surfaces = ThemeSurfaces(
        page=_build_surface(page, card, text, accent),
        card=_build_surface(card, page, text, accent),
        tint=_build_surface(definition.tint, card, text, accent),
        accent=_build_surface(accent, accent_card, on_accent, on_accent),
        inverse=_build_surface(definition.inverse, inverse_card, page, definition.inverse_accent),
    )
    shape = definition.model_dump(include=set(ThemeShape.model_fields))
    return PageTheme(**shape, surfaces=surfaces)


def build_brand_theme(workspace: Workspace) -> PageTheme:
    palette = build_palette(workspace.brand_color)
    definition = ThemeDefinition(
        id=BRAND_THEME_ID,
        name="Your brand",
        font_pair=workspace.brand_font_pair,
        card_radius=18,
        button_radius=14,
        page=palette.page,
        card=WHITE,
        tint=palette.tint,
        inverse=palette.text,
        text=palette.text,
        accent=palette.accent,
        inverse_accent=mix_colors(palette.accent, WHITE, 0.6),
    )
    return build_theme(definition)


def get_theme(workspace: Workspace, theme_id: str) -> PageTheme:
    return build_brand_theme(workspace) if theme_id == BRAND_THEME_ID else THEMES[theme_id]


def _build_surface(background: str, card: str, text: str, accent: str) -> SurfaceColors:
    backgrounds = [background, card]
    readable_accent = _raise_contrast(accent, backgrounds)
    readable_text = _raise_contrast(text, backgrounds)
    soft = mix_colors(card, readable_accent, 0.15)
    return SurfaceColors(
        background=background,
        card=card,
        border=mix_colors(background, text, 0.14),
        soft=soft if compute_contrast(soft, readable_text) >= MIN_TEXT_CONTRAST else background,
        text=readable_text,
        muted=_raise_contrast(mix_colors(text, background, 0.27), backgrounds),
        accent=readable_accent,
        on_accent=_raise_contrast(card, [readable_accent]),
    )


def _raise_contrast(color: str, backgrounds: list[str]) -> str:
    """Return color, moved toward black or white until it is readable on all backgrounds."""
    extreme = choose_text_color(backgrounds[0])
    for percent in range(0, 100, 5):
        candidate = mix_colors(color, extreme, percent / 100)
        if all(compute_contrast(candidate, other) >= MIN_TEXT_CONTRAST for other in backgrounds):
            return candidate
    return extreme


THEMES = {definition.id: build_theme(definition) for definition in THEME_DEFINITIONS}
