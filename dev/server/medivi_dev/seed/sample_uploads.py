"""Drawn documents that stand in for photos."""

from io import BytesIO
from uuid import UUID

from PIL import Image, ImageDraw

from medivi.context import Context
from medivi.text import convert_to_ascii
from medivi.uploads.service import attach_upload, save_upload


def create_sample_upload(context: Context, owner_id: UUID, title: str) -> UUID:
    """Store and attach a page headed `title`."""
    page = Image.new("RGB", (900, 1200), "#FBF7EC")
    draw = ImageDraw.Draw(page)
    draw.rectangle((40, 40, 860, 1160), outline="#B9A26B", width=8)
    draw.text((450, 130), "SAMPLE", "#B42B25", anchor="mm", font_size=36)
    draw.text((450, 220), convert_to_ascii(title).upper(), "#1C1C1C", anchor="mm", font_size=46)
    for index, y in enumerate(range(330, 900, 60)):
        draw.rounded_rectangle((120, y, 780 - index % 3 * 110, y + 16), 8, "#DDD5C0")
    draw.ellipse((580, 930, 760, 1110), outline="#B42B25", width=8)

    content = BytesIO()
    page.save(content, "PNG")
    upload = save_upload(context, owner_id, f"{title}.png", content)
    attach_upload(context, upload.id, owner_id, field="photoId")
    return upload.id
