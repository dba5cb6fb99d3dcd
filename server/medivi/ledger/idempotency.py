"""Posts at most one transaction per user and `Idempotency-Key`."""

import hmac
from collections.abc import Callable
from dataclasses import dataclass
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from medivi.context import Context
from medivi.database import get_table
from medivi.errors import ApiError
from medivi.ledger.errors import IdempotencyKeyCancelledError, IdempotencyKeyReusedError
from medivi.ledger.models import IdempotencyKey, Transaction


@dataclass(frozen=True)
class IdempotentRequest:
    user_id: UUID
    key: UUID
    request_digest: bytes


@dataclass(frozen=True)
class IdempotentResult:
    transaction: Transaction
    is_replay: bool


# A phone's network stack can resend a request by itself. A refusal with one of these statuses may
# hit one copy and not the other, so it also cancels the key: "refused" must stay true.
_TRANSIENT_STATUSES = (HTTPStatus.FAILED_DEPENDENCY, HTTPStatus.TOO_MANY_REQUESTS)

_keys = get_table(IdempotencyKey)
_SELECT_KEY = select(_keys.c.request_digest, _keys.c.transaction_id).where(
    _keys.c.user_id == bindparam("user_id"), _keys.c.key == bindparam("key")
)
_INSERT_KEY = insert(_keys).on_conflict_do_nothing().returning(_keys.c.key)


def find_replay(context: Context, request: IdempotentRequest) -> IdempotentResult | None:
    parameters = {"user_id": request.user_id, "key": request.key}
    record = context.session.execute(_SELECT_KEY, parameters).one_or_none()
    if record is None:
        return None
    if record.transaction_id is None:
        raise IdempotencyKeyCancelledError
    if not hmac.compare_digest(record.request_digest, request.request_digest):
        raise IdempotencyKeyReusedError
    transaction = context.session.get_one(Transaction, record.transaction_id)
    return IdempotentResult(transaction, is_replay=True)


def run_idempotent(
    context: Context, request: IdempotentRequest, post: Callable[[], Transaction]
) -> IdempotentResult:
    """Return the key's earlier result, or call `post` and commit its transaction with the key."""
    if replay := find_replay(context, request):
        return replay
    try:
        transaction = post()
        values = {**vars(request), "transaction_id": transaction.id}
        if context.session.scalar(_INSERT_KEY, values) is None:
            raise IdempotencyKeyReusedError
    except ApiError as error:
        # A concurrent request with this key may have committed while `post` waited for a lock.
        # Its result then supersedes the refusal that it caused, such as a spent code.
        context.rollback()
        if error.status in _TRANSIENT_STATUSES and not resolve_key(
            context, request.user_id, request.key
        ):
            context.commit()
            raise
        if replay := find_replay(context, request):
            return replay
        raise
    context.commit()
    return IdempotentResult(transaction, is_replay=False)


def resolve_key(context: Context, user_id: UUID, key: UUID) -> UUID | None:
    """Return the key's transaction ID. An unused key is cancelled, so it can never post later."""
    parameters = {"user_id": user_id, "key": key}
    context.session.execute(_INSERT_KEY, parameters)
    transaction_id: UUID | None = (
        context.session.execute(_SELECT_KEY, parameters).one().transaction_id
    )
    return transaction_id
