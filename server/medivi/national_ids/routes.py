from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.national_ids.schemas import NationalIdStatus, NationalIdSubmissionRequest
from medivi.national_ids.submissions import get_verification_status, submit_national_id

router = Router("national_ids")


@router.get("/national-id")
def get_national_id_status(context: Context, user: CurrentUser) -> NationalIdStatus:
    return get_verification_status(context, user.id)


@router.post("/national-id/submissions")
def create_national_id_submission(
    context: Context, user: CurrentUser, body: NationalIdSubmissionRequest
) -> NationalIdStatus:
    """Ask the operator to verify a national ID. `fullName` also becomes the user's name."""
    submit_national_id(context, user.id, body)
    return get_verification_status(context, user.id)
