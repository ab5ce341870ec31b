from larkline.branding.colors import WHITE, choose_text_color, darken_for_contrast, mix_colors
from larkline.branding.fonts import HEADING_AND_BODY_FONTS, FontFamily
from larkline.core.schemas import ApiModel
from larkline.core.settings import Settings
from larkline.media.storage import build_media_url
from larkline.models.workspaces import FontPair, Workspace


class BrandPalette(ApiModel):
    accent: str
    on_accent: str
    accent_text: str
    tint: str
    page: str
    border: str
    text: str
    muted_text: str


class Brand(ApiModel):
    """The look of a workspace's public pages and email."""

    name: str
    logo_url: str | None
    postal_address: str
    palette: BrandPalette
    font_pair: FontPair
    heading_font: FontFamily
    body_font: FontFamily


def build_palette(accent: str) -> BrandPalette:
    tint = mix_colors(accent, WHITE, 0.87)
    return BrandPalette(
        accent=accent,
        on_accent=choose_text_color(accent),
        accent_text=darken_for_contrast(accent, tint),
        tint=tint,
        page=mix_colors(accent, "#FFFEFB", 0.96),
        border=mix_colors(accent, "#EEECE8", 0.92),
        text=mix_colors(accent, "#161616", 0.88),
        muted_text=darken_for_contrast(mix_colors(accent, "#5C5C5C", 0.85), tint),
    )


def build_brand(settings: Settings, workspace: Workspace) -> Brand:
    heading_font, body_font = HEADING_AND_BODY_FONTS[workspace.brand_font_pair]
    logo_id = workspace.logo_media_id
    return Brand(
        name=workspace.name,
        logo_url=build_media_url(settings, logo_id) if logo_id else None,
        postal_address=workspace.postal_address,
        palette=build_palette(workspace.brand_color),
        font_pair=workspace.brand_font_pair,
        heading_font=heading_font,
        body_font=body_font,
    )


# For pages that belong to no workspace, such as an unknown link.
NEUTRAL_BRAND = Brand(
    name="",
    logo_url=None,
    postal_address="",
    palette=build_palette("#475569"),
    font_pair=FontPair.MODERN,
    heading_font=FontFamily.INTER,
    body_font=FontFamily.INTER,
)
