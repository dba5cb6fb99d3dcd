"""A user's request to have a national ID verified. Submitting one grants nothing."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from medivi.auth.service import lock_user
from medivi.context import Context
from medivi.mail.outbox import queue_operator_mail
from medivi.national_ids.errors import NationalIdAlreadyVerifiedError
from medivi.national_ids.models import NationalIdSubmission, SubmissionStatus
from medivi.national_ids.schemas import NationalIdStatus, NationalIdSubmissionRequest
from medivi.rate_limits.service import enforce_rate_limit
from medivi.uploads.links import create_operator_link
from medivi.uploads.service import attach_upload


def _find_newest_submission(context: Context, user_id: UUID) -> NationalIdSubmission | None:
    return context.session.scalar(
        select(NationalIdSubmission)
        .where(NationalIdSubmission.user_id == user_id)
        .order_by(NationalIdSubmission.id.desc())
        .limit(1)
    )


def get_verification_status(context: Context, user_id: UUID) -> NationalIdStatus:
    submission = _find_newest_submission(context, user_id)
    if submission is None:
        return NationalIdStatus(status="none")
    return NationalIdStatus(
        status=submission.status.value,
        last_digits=submission.national_id[-4:],
        submitted_at=submission.created_at,
        rejection_reason=submission.rejection_reason,
    )


def _mail_operator(context: Context, submission: NationalIdSubmission) -> None:
    queue_operator_mail(
        context,
        f"National ID submission {submission.id} from {submission.full_name}",
        f"Photo: {create_operator_link(context, submission.photo_id)}\n\n"
        f"SELECT * FROM operator.pending_national_ids WHERE submission_id = {submission.id};\n"
        f"SELECT operator.verify_national_id({submission.id});\n"
        f"SELECT operator.reject_national_id({submission.id}, 'reason shown to the user');\n",
    )


def submit_national_id(context: Context, user_id: UUID, body: NationalIdSubmissionRequest) -> None:
    """Replace the pending submission, if any. A retry of the same request changes nothing."""
    quota = context.settings.transfers.daily_id_submission_quota
    enforce_rate_limit(context, f"national-id:{user_id}", quota, timedelta(days=1))
    user = lock_user(context, user_id)
    if user.national_id is not None:
        raise NationalIdAlreadyVerifiedError
    previous = _find_newest_submission(context, user_id)
    if previous is not None and previous.status is SubmissionStatus.PENDING:
        if NationalIdSubmissionRequest.model_validate(previous).model_dump() == body.model_dump():
            return
        previous.status = SubmissionStatus.SUPERSEDED
    attach_upload(context, body.photo_id, user_id, field="photoId")
    user.full_name = body.full_name
    submission = NationalIdSubmission(
        user_id=user_id,
        national_id=body.national_id,
        full_name=body.full_name,
        photo_id=body.photo_id,
        status=SubmissionStatus.PENDING,
    )
    context.session.add(submission)
    context.session.flush()
    _mail_operator(context, submission)
