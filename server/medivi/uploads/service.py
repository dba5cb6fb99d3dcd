"""Stores photos. The feature that attaches one decides who may read it."""

import os
from pathlib import Path
from typing import IO
from uuid import UUID

from sqlalchemy import delete, update
from werkzeug.utils import secure_filename

from medivi.clock import get_now
from medivi.context import Context
from medivi.uploads.errors import UploadNotFoundError
from medivi.uploads.images import reencode_image
from medivi.uploads.models import Upload

MAX_FILENAME_LENGTH = 100


def get_upload_path(context: Context, upload_id: UUID) -> Path:
    """The path holds nothing that a user chose. Subdirectories keep each directory small."""
    return context.settings.upload_directory.absolute() / upload_id.hex[:2] / f"{upload_id}.jpg"


def save_upload(context: Context, owner_id: UUID, filename: str, content: IO[bytes]) -> Upload:
    jpeg_bytes = reencode_image(content)
    stem = Path(secure_filename(filename)).stem[:MAX_FILENAME_LENGTH] or "photo"
    upload = Upload(owner_id=owner_id, filename=f"{stem}.jpg")
    context.session.add(upload)
    context.session.flush()

    path = get_upload_path(context, upload.id)
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(jpeg_bytes)
        # The row must not become durable before its file.
        file.flush()
        os.fsync(file.fileno())
    return upload


def attach_upload(context: Context, upload_id: UUID, owner_id: UUID, field: str) -> None:
    """Keep the upload for good. Refuses, on `field`, one that `owner_id` did not send."""
    attached_id = context.session.scalar(
        update(Upload)
        .where(Upload.id == upload_id, Upload.owner_id == owner_id)
        .values(is_attached=True)
        .returning(Upload.id)
    )
    if attached_id is None:
        raise UploadNotFoundError(field=field)


def delete_unattached_uploads(context: Context) -> None:
    oldest_kept_time = get_now() - context.settings.uploads.unattached_lifetime
    upload_ids = context.session.scalars(
        delete(Upload)
        .where(~Upload.is_attached, Upload.created_at < oldest_kept_time)
        .returning(Upload.id)
    ).all()
    context.commit()
    for upload_id in upload_ids:
        get_upload_path(context, upload_id).unlink(missing_ok=True)
