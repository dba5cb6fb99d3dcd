from io import BytesIO
from uuid import UUID

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    output.seek(0)
    return output


def send_file(customer, content, filename="photo.jpg"):
    return customer.post("/uploads", data={"file": (content, filename)})


def create_upload(customer):
    """Upload a small photo as `customer` and return its ID."""
    return UUID(send_file(customer, encode_image(Image.new("RGB", (40, 30)))).json["id"])
