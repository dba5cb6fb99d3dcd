from datetime import timedelta
from uuid import UUID

from flask import Blueprint, Response, request, send_file
from werkzeug.datastructures import FileStorage

from medivi.api.router import Router
from medivi.api.runtime import get_runtime
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.rate_limits.service import enforce_rate_limit
from medivi.schemas import ApiModel
from medivi.uploads.links import verify_operator_link
from medivi.uploads.models import Upload
from medivi.uploads.service import get_upload_path, save_upload

MAX_UPLOAD_BYTES = 40 * 1024 * 1024
PHOTO_MEDIA_TYPE = "image/jpeg"

router = Router("uploads")
blueprint = Blueprint("uploads", __name__)


class UploadResponse(ApiModel):
    id: UUID


def send_upload(context: Context, upload_id: UUID) -> Response:
    """Respond with the photo. The caller has checked that the reader is entitled to it."""
    response = send_file(
        get_upload_path(context, upload_id),
        PHOTO_MEDIA_TYPE,
        download_name=context.session.get_one(Upload, upload_id).filename,
        conditional=False,
    )
    response.headers["Cache-Control"] = "no-store"
    return response


@router.post("/uploads", max_body_bytes=MAX_UPLOAD_BYTES)
def create_upload(context: Context, user: CurrentUser, file: FileStorage) -> UploadResponse:
    """Store a JPEG, PNG or WebP photo, to be named by its ID in a later request."""
    quota = context.settings.uploads.hourly_quota_per_user
    enforce_rate_limit(context, f"upload:{user.id}", quota, timedelta(hours=1))
    return UploadResponse(id=save_upload(context, user.id, file.filename or "", file.stream).id)


@blueprint.get("/operator/uploads/<uuid:upload_id>")
def open_operator_link(upload_id: UUID) -> Response:
    with get_runtime().open_context() as context:
        expires = request.args.get("expires", 0, type=int)
        verify_operator_link(context, upload_id, expires, request.args.get("signature", ""))
        return send_upload(context, upload_id)
