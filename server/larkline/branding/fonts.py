"""Self-hosted web fonts, subset from the installed font packages."""

from enum import StrEnum
from pathlib import Path
from uuid import uuid4

import fontpkg
from fontTools import subset
from fontTools.varLib.instancer import instantiateVariableFont

from larkline.models.workspaces import FontPair

# Basic Latin through Latin Extended-A, general punctuation, and the euro sign.
WEB_FONT_CODE_POINTS = [*range(0x20, 0x180), *range(0x2010, 0x2027), 0x20AC]
# Lining and tabular numerals for prices and countdowns, which the subsetter drops by default.
NUMERAL_FEATURES = ["lnum", "tnum"]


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

# Each variable axis adds outline data to the file, so every axis except weight is pinned.
PINNED_AXES_BY_FAMILY = {
    FontFamily.INTER: {"opsz": 14},
    FontFamily.FRAUNCES: {"opsz": 36, "SOFT": 0, "WONK": 0},
}


def get_or_create_web_font(family: FontFamily, cache_directory: Path) -> Path:
    """Return the path of the variable-weight WOFF2 subset of family."""
    path = cache_directory / f"{family}.woff2"
    if path.exists():
        return path
    options = subset.Options(flavor="woff2")
    options.layout_features += NUMERAL_FEATURES
    font = subset.load_font(fontpkg.path(family), options)
    subsetter = subset.Subsetter(options)
    subsetter.populate(unicodes=WEB_FONT_CODE_POINTS)
    subsetter.subset(font)
    if family in PINNED_AXES_BY_FAMILY:
        instantiateVariableFont(font, PINNED_AXES_BY_FAMILY[family], inplace=True)
    cache_directory.mkdir(parents=True, exist_ok=True)
    # The rename is atomic, so a concurrent request never reads a partial file.
    temporary_path = cache_directory / f"{uuid4()}.tmp"
    subset.save_font(font, temporary_path, options)
    return temporary_path.replace(path)
