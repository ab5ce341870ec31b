"""Self-hosted web fonts, subset from the installed font packages."""

from enum import StrEnum
from pathlib import Path
from uuid import uuid4

import fontpkg
from fontTools import subset

from larkline.models.workspaces import FontPair

# Basic Latin through Latin Extended-A, general punctuation, and the euro sign.
WEB_FONT_CODE_POINTS = [*range(0x20, 0x180), *range(0x2010, 0x2027), 0x20AC]


class FontFamily(StrEnum):
    INTER = "inter"
    FRAUNCES = "fraunces"
    LORA = "lora"
    PLAYFAIR_DISPLAY = "playfair-display"
    SPACE_GROTESK = "space-grotesk"
    NUNITO = "nunito"


HEADING_AND_BODY_FONTS = {
    FontPair.MODERN: (FontFamily.INTER, FontFamily.INTER),
    FontPair.WARM: (FontFamily.FRAUNCES, FontFamily.INTER),
    FontPair.CLASSIC: (FontFamily.LORA, FontFamily.INTER),
    FontPair.ELEGANT: (FontFamily.PLAYFAIR_DISPLAY, FontFamily.LORA),
    FontPair.BOLD: (FontFamily.SPACE_GROTESK, FontFamily.INTER),
    FontPair.FRIENDLY: (FontFamily.NUNITO, FontFamily.NUNITO),
}


def get_or_create_web_font(family: FontFamily, cache_directory: Path) -> Path:
    """Return the path of the variable-weight WOFF2 subset of family."""
    path = cache_directory / f"{family}.woff2"
    if path.exists():
        return path
    options = subset.Options(flavor="woff2")
    font = subset.load_font(fontpkg.path(family), options)
    subsetter = subset.Subsetter(options)
    subsetter.populate(unicodes=WEB_FONT_CODE_POINTS)
    subsetter.subset(font)
    cache_directory.mkdir(parents=True, exist_ok=True)
    # The rename is atomic, so a concurrent request never reads a partial file.
    temporary_path = cache_directory / f"{uuid4()}.tmp"
    subset.save_font(font, temporary_path, options)
    return temporary_path.replace(path)
