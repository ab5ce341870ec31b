"""Generated attachments for simulated messages."""

import io
import math
import wave
from functools import cache

from PIL import Image, ImageDraw

SAMPLE_RATE = 8000
NOTE_FREQUENCIES = [262, 330, 392, 330]


@cache
def draw_sample_image() -> bytes:
    """Return a PNG of hills at sunrise."""
    image = Image.new("RGB", (960, 720), "#F3D3B5")
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((600, 110, 790, 300), "#FDF4EA")
    canvas.ellipse((-320, 330, 640, 1100), "#CE9270")
    canvas.ellipse((330, 410, 1350, 1150), "#B5683F")
    canvas.ellipse((-300, 560, 900, 1250), "#8A3A1B")
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def synthesize_voicemail(duration_sec: int) -> bytes:
    """Return a WAV file that plays one quiet note per second."""
    notes = [_synthesize_note(frequency) for frequency in NOTE_FREQUENCIES]
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(1)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(b"".join(notes[index % len(notes)] for index in range(duration_sec)))
    return output.getvalue()


@cache
def _synthesize_note(frequency: int) -> bytes:
    times = (index / SAMPLE_RATE for index in range(SAMPLE_RATE))
    return bytes(
        round(128 + 30 * (1 - time) * math.sin(math.tau * frequency * time)) for time in times
    )
