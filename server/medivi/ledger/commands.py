"""Operator commands on transactions."""

from sqlalchemy import select

from medivi.context import Context
from medivi.ledger.errors import InvalidTransitionError
from medivi.ledger.models import Transaction
from medivi.ledger.transitions import lock_transaction, reverse_transaction
from medivi.operator.errors import CommandRefusedError
from medivi.text import remove_number_separators


def lock_transaction_by_reference(context: Context, reference: str) -> Transaction:
    """Accept `reference` in either case, with or without its dash."""
    characters = remove_number_separators(reference).upper()
    transaction_id = context.session.scalar(
        select(Transaction.id).where(Transaction.reference == f"{characters[:4]}-{characters[4:]}")
    )
    if transaction_id is None:
        raise CommandRefusedError(f"no transaction has reference={reference}")
    return lock_transaction(context, transaction_id)


def reverse_by_reference(context: Context, reference: str) -> str:
    transaction = lock_transaction_by_reference(context, reference)
    try:
        reverse_transaction(context, transaction)
    except InvalidTransitionError as error:
        raise CommandRefusedError(str(error)) from error
    return f"reversed {transaction.reference}, amount={transaction.amount}"
