from uuid import UUID

from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.ledger.idempotency import resolve_key
from medivi.ledger.schemas import (
    IdempotencyKeyResolution,
    StatementQuery,
    StatementTotals,
    StatementTotalsQuery,
    TransactionPage,
    TransactionResponse,
)
from medivi.ledger.statements import (
    StatementFilter,
    get_statement_totals,
    get_user_transaction,
    list_statement,
)

router = Router("transactions")


def _build_filter(user: CurrentUser, query: StatementTotalsQuery) -> StatementFilter:
    return StatementFilter(user.wallet_account_id, query.start_date, query.end_date, query.type)


@router.get("/transactions")
def list_transactions(
    context: Context, user: CurrentUser, query: StatementQuery
) -> TransactionPage:
    return list_statement(context, _build_filter(user, query), query.cursor, query.limit)


@router.get("/transactions/totals")
def get_transaction_totals(
    context: Context, user: CurrentUser, query: StatementTotalsQuery
) -> StatementTotals:
    return get_statement_totals(context, _build_filter(user, query))


@router.get("/transactions/{id}")
def get_transaction(context: Context, user: CurrentUser, id: UUID) -> TransactionResponse:
    return get_user_transaction(context, user, id)


@router.post("/idempotency-keys/{key}/resolve")
def resolve_idempotency_key(
    context: Context, user: CurrentUser, key: UUID
) -> IdempotencyKeyResolution:
    """Return the key's transaction, or cancel the key so that a delayed request cannot post."""
    transaction_id = resolve_key(context, user.id, key)
    transaction = get_user_transaction(context, user, transaction_id) if transaction_id else None
    return IdempotencyKeyResolution(transaction=transaction)
