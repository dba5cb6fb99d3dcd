"""Validation and re-encoding of uploaded photos."""

from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps

from medivi.uploads.errors import ImageTooLargeError, InvalidImageError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# A baseline JPEG, which is what cameras write, is scaled down while it is decoded. Every other
# encoding is decoded at full size, so its limit is what bounds a worker's memory.
MAX_BASELINE_JPEG_MEGAPIXELS = 210
MAX_FULL_DECODE_MEGAPIXELS = 25
MAX_STORED_SIDE_PIXELS = 2560
JPEG_QUALITY = 85

# Pillow's single limit is below a 200-megapixel photo; check_pixel_count replaces it.
Image.MAX_IMAGE_PIXELS = None


def reencode_image(source: IO[bytes]) -> bytes:
    """Return `source` as an upright JPEG of bounded size that holds pixels and no metadata."""
    try:
        with Image.open(source, formats=ACCEPTED_FORMATS) as image:
            check_pixel_count(image)
            image.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS), reducing_gap=1)
            pixels = image.convert("RGBA")
            orientation = image.getexif().get(ExifTags.Base.Orientation)
    # Pillow's decoders report a damaged file with any of these three.
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error

    # A new canvas carries no EXIF, XMP, comment or profile, and makes transparency white.
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    # Transposing the source would rewrite all its EXIF tags, which fails on a mistyped one.
    canvas.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(canvas, in_place=True)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def check_pixel_count(image: Image.Image) -> None:
    is_baseline_jpeg = image.format in ("JPEG", "MPO") and "progressive" not in image.info
    max_megapixels = (
        MAX_BASELINE_JPEG_MEGAPIXELS if is_baseline_jpeg else MAX_FULL_DECODE_MEGAPIXELS
    )
    if image.width * image.height > max_megapixels * 1_000_000:
        raise ImageTooLargeError(limit=max_megapixels)
