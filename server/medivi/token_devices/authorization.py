"""The one path by which a user's request moves money."""

from collections.abc import Callable
from typing import TypeVar
from uuid import UUID

from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.hashing import compute_digest
from medivi.ledger.idempotency import IdempotentRequest, IdempotentResult, run_idempotent
from medivi.ledger.models import Transaction
from medivi.schemas import ApiModel
from medivi.token_devices.confirmation import verify_confirmation
from medivi.token_devices.restriction import check_restriction
from medivi.token_devices.schemas import Confirmation

Prepared = TypeVar("Prepared")


def build_idempotent_request(
    context: Context, user: CurrentUser, key: UUID, body: ApiModel
) -> IdempotentRequest:
    """Digest `body` without its confirmation and its `Field(exclude=True)` fields.

    The digest is keyed, because a plain hash of a card number could be brute-forced.
    """
    message = type(body).__name__ + body.model_dump_json(exclude={"confirmation"})
    return IdempotentRequest(user.id, key, compute_digest(context.settings, "request", message))


def authorize_debit(
    context: Context,
    user: CurrentUser,
    request: IdempotentRequest,
    confirmation: Confirmation,
    *,
    prepare: Callable[[], Prepared],
    post: Callable[[Prepared], Transaction],
) -> IdempotentResult:
    """Return the key's earlier result, or confirm, post and commit a new transaction.

    `prepare` runs before any lock: it may call the network and commit. `post` runs after the PIN
    check, in the database transaction that records the key: it may do neither.
    """

    def confirm_and_post() -> Transaction:
        prepared = prepare()
        token = verify_confirmation(context, user.id, confirmation)
        transaction = post(prepared)
        check_restriction(context, user, token, transaction)
        return transaction

    return run_idempotent(context, request, confirm_and_post)
