"""sRGB color arithmetic on "#RRGGBB" strings."""

WHITE = "#FFFFFF"
BLACK = "#000000"
MIN_TEXT_CONTRAST = 4.5


def mix_colors(color: str, other: str, other_share: float) -> str:
    channels = zip(_parse_color(color), _parse_color(other), strict=True)
    return (
        "#"
        + bytes(round(start + (end - start) * other_share) for start, end in channels).hex().upper()
    )


def compute_contrast(color: str, other: str) -> float:
    """Return the WCAG 2 contrast ratio."""
    darker, lighter = sorted([_compute_luminance(color), _compute_luminance(other)])
    return (lighter + 0.05) / (darker + 0.05)


def choose_text_color(background: str) -> str:
    return WHITE if compute_contrast(WHITE, background) >= MIN_TEXT_CONTRAST else BLACK


def darken_for_contrast(color: str, light_background: str) -> str:
    """Return color, darkened until it has MIN_TEXT_CONTRAST against light_background."""
    while compute_contrast(color, light_background) < MIN_TEXT_CONTRAST:
        color = mix_colors(color, BLACK, 0.08)
    return color


def _parse_color(color: str) -> bytes:
    return bytes.fromhex(color.removeprefix("#"))


def _compute_luminance(color: str) -> float:
    red, green, blue = (_linearize_channel(channel / 255) for channel in _parse_color(color))
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue


def _linearize_channel(value: float) -> float:
    return value / 12.92 if value <= 0.04045 else float(((value + 0.055) / 1.055) ** 2.4)
