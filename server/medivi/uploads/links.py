"""Expiring links, by which the operator opens a photo without a session."""

import hmac
from uuid import UUID

from medivi.clock import get_now
from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.hashing import compute_digest
from medivi.mail.outbox import queue_operator_mail
from medivi.operator.errors import CommandRefusedError
from medivi.uploads.errors import UploadLinkExpiredError
from medivi.uploads.models import Upload


def _sign_link(context: Context, upload_id: UUID, expires: int) -> str:
    return compute_digest(context.settings, "upload-link", f"{upload_id}:{expires}").hex()


def create_operator_link(context: Context, upload_id: UUID) -> str:
    expires = int((get_now() + context.settings.uploads.link_lifetime).timestamp())
    return (
        f"{context.settings.public_url}/operator/uploads/{upload_id}"
        f"?expires={expires}&signature={_sign_link(context, upload_id, expires)}"
    )


def verify_operator_link(context: Context, upload_id: UUID, expires: int, signature: str) -> None:
    expected_signature = _sign_link(context, upload_id, expires)
    if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
        raise NotFoundError
    if expires <= get_now().timestamp():
        raise UploadLinkExpiredError


def mail_upload_link(context: Context, upload_id: UUID) -> str:
    """The link is mailed because it is a secret, which `operator.command_log` must not hold."""
    upload = context.session.get(Upload, upload_id)
    if upload is None or not upload.is_attached:
        raise CommandRefusedError(f"no submitted photo has upload_id={upload_id}")
    queue_operator_mail(context, f"Photo {upload_id}", create_operator_link(context, upload_id))
    return "link mailed"
