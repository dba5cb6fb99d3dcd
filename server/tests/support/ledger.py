"""Drives the ledger at the service level, below the token check."""

from medivi.errors import ApiError
from medivi.ledger.accounts import Limits, set_account_limits
from medivi.payments.service import post_payment, prepare_payment
from medivi.wallets.holders import build_wallet_source


def post_wallet_payment(server, customer, pharmacy, amount):
    """Return the transaction's status, or the refusal's code."""
    try:
        with server.open_context() as context:
            payment = prepare_payment(context, pharmacy.code, amount, None, None)
            source = build_wallet_source(customer.user)
            return post_payment(context, customer.user, payment, source).status
    except ApiError as error:
        return error.code


def set_wallet_limits(server, customer, per_tx=10**7, daily=10**8, monthly=10**9):
    with server.open_context() as context:
        set_account_limits(context, customer.user.wallet_account_id, Limits(per_tx, daily, monthly))
