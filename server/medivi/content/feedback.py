from datetime import timedelta

from medivi.auth.current_user import CurrentUser
from medivi.content.models import Feedback
from medivi.content.schemas import FeedbackRequest
from medivi.context import Context
from medivi.ledger.statements import get_user_transaction
from medivi.mail.outbox import queue_operator_mail
from medivi.rate_limits.service import enforce_rate_limit

HOURLY_FEEDBACK_LIMIT = 10


def submit_feedback(context: Context, user: CurrentUser, request: FeedbackRequest) -> None:
    enforce_rate_limit(context, f"feedback:{user.id}", HOURLY_FEEDBACK_LIMIT, timedelta(hours=1))
    mail_lines = [f"Phone: {user.phone}", f"Wallet: {user.wallet_account_no}"]
    if request.transaction_id is not None:
        transaction = get_user_transaction(context, user, request.transaction_id)
        mail_lines.append(f"Transaction: {transaction.reference} ({transaction.status})")
    context.session.add(
        Feedback(user_id=user.id, transaction_id=request.transaction_id, text=request.text)
    )
    queue_operator_mail(
        context, f"Feedback from {user.phone}", "\n".join([*mail_lines, "", request.text])
    )
