from io import BytesIO

import pytest
from PIL import ExifTags, Image

from medivi.uploads.errors import ImageTooLargeError, InvalidImageError
from medivi.uploads.images import reencode_image
from tests.uploads.factories import encode_image


def decode_image(content):
    return Image.open(BytesIO(content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_accepted_format_is_stored_as_jpeg(image_format):
    source = encode_image(Image.new("RGB", (40, 30)), image_format)

    image = decode_image(reencode_image(source))

    assert (image.format, image.size) == ("JPEG", (40, 30))


def test_exif_orientation_is_applied_to_the_pixels():
    sideways_image = Image.new("RGB", (80, 40), "white")
    sideways_image.paste("black", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = decode_image(reencode_image(encode_image(sideways_image, exif=exif))).convert("L")

    assert image.size == (40, 80)
    assert (image.getpixel((20, 10)), image.getpixel((20, 70))) == (0, 255)


def test_photo_with_a_mistyped_exif_tag_is_accepted_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    content = encode_image(Image.new("RGB", (80, 40)), exif=exif).getvalue()
    # Renumbers the ASCII tag Make (010F) as XResolution (011A), which must be a rational.
    mistyped_content = content.replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02", 1)

    assert decode_image(reencode_image(BytesIO(mistyped_content))).size == (40, 80)


def test_metadata_and_trailing_bytes_are_dropped():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    source = encode_image(Image.new("RGB", (40, 30)), exif=exif, comment="private", xmp=b"private")

    encoded_image = reencode_image(BytesIO(source.getvalue() + b"private"))

    assert b"private" not in encoded_image


def test_transparent_pixels_become_white():
    source = encode_image(Image.new("RGBA", (16, 16), (0, 0, 0, 0)), "PNG")

    assert decode_image(reencode_image(source)).getpixel((8, 8)) == (255, 255, 255)


def test_200_megapixel_camera_photo_is_scaled_down():
    source = encode_image(Image.new("L", (16320, 12240)))

    assert decode_image(reencode_image(source)).size == (2560, 1920)


@pytest.mark.parametrize(
    ("image_format", "options"), [("PNG", {}), ("JPEG", {"progressive": True})]
)
def test_fully_decoded_image_over_25_megapixels_is_refused(image_format, options):
    source = encode_image(Image.new("L", (5001, 5000)), image_format, **options)

    with pytest.raises(ImageTooLargeError):
        reencode_image(source)


@pytest.mark.parametrize(
    "content", [b"", b"%PDF-1.7", b"<svg xmlns='http://www.w3.org/2000/svg'/>"]
)
def test_file_that_is_not_an_image_is_refused(content):
    with pytest.raises(InvalidImageError):
        reencode_image(BytesIO(content))


def test_truncated_image_is_refused():
    content = encode_image(Image.effect_noise((200, 200), 64)).getvalue()

    with pytest.raises(InvalidImageError):
        reencode_image(BytesIO(content[: len(content) // 2]))
