"""The generated covers and workbook of the demo courses."""

import io
import math
from collections.abc import Sequence

from PIL import Image, ImageDraw

# Drawn at twice the stored size, so that downscaling smooths the edges.
WIDTH, HEIGHT = 3200, 1400
# baseline, amplitude, cycle_count, phase
HILL_WAVES = [(0.66, 0.15, 1.05, 0.3), (0.84, 0.08, 1.2, -1.2)]


def draw_cover(sky_color: str, hill_colors: Sequence[str], phase_offset: float) -> io.BytesIO:
    image = Image.new("RGB", (WIDTH, HEIGHT), sky_color)
    canvas = ImageDraw.Draw(image)
    canvas.circle((WIDTH * 0.74, HEIGHT * 0.35), HEIGHT * 0.19, "#FCF4EC")
    for color, (baseline, amplitude, cycle_count, phase) in zip(
        hill_colors, HILL_WAVES, strict=True
    ):
        ridge = []
        for x in range(0, WIDTH + 1, 16):
            angle = math.tau * cycle_count * x / WIDTH + phase + phase_offset
            ridge.append((x, HEIGHT * (baseline - amplitude * math.sin(angle))))
        canvas.polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], color)
    return _encode_image(image.reduce(2), "BMP")


def draw_workbook(prompts: Sequence[str]) -> io.BytesIO:
    image = Image.new("RGB", (612, 792), "white")
    canvas = ImageDraw.Draw(image)
    canvas.text((56, 56), "Scripts workbook", "#96401E", font_size=30)
    for index, prompt in enumerate(prompts):
        top = 130 + index * 200
        canvas.text((56, top), prompt, "#222222", font_size=16)
        canvas.rounded_rectangle((56, top + 30, 556, top + 170), 12, outline="#C88C6B")
    return _encode_image(image, "PDF")


def _encode_image(image: Image.Image, image_format: str) -> io.BytesIO:
    output = io.BytesIO()
    image.save(output, image_format)
    return output
