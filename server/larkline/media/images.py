from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageOps

from larkline.core.errors import ContentTooLargeError, InvalidInputError

MAX_PIXEL_COUNT = 64_000_000
MAX_STORED_EDGE = 1600


def write_web_image(source: BinaryIO, output_path: Path) -> tuple[int, int]:
    """Write source as an upright, downscaled WebP without EXIF data, and return its size."""
    try:
        with Image.open(source) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError(f"size={image.size}")
            image.thumbnail((MAX_STORED_EDGE, MAX_STORED_EDGE))
            upright = ImageOps.exif_transpose(image)
    except Image.DecompressionBombError as error:
        message = f"image has more than {MAX_PIXEL_COUNT} pixels"
        raise ContentTooLargeError("image_too_large", message) from error
    except OSError as error:
        raise InvalidInputError("image_unreadable", "image cannot be decoded") from error
    upright.save(output_path, "WEBP", quality=82, icc_profile=upright.info.get("icc_profile"))
    return upright.size
