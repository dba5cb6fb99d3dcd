"""Pays a pharmacy. Every funding source shares `prepare_payment` and `post_payment`."""

from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.ledger.enums import DestinationType, SourceType, TransactionType
from medivi.ledger.models import Transaction
from medivi.ledger.movements import Destination, Movement, Source
from medivi.ledger.posting import post_pending_transaction, post_transaction
from medivi.payments.payees import Payee, get_payee_by_code
from medivi.payments.payment_requests import lock_open_request
from medivi.payments.schemas import PaymentBody
from medivi.qr.errors import QrPayloadMismatchError
from medivi.qr.service import PharmacyCode, read_payload
from medivi.text import mask_number
from medivi.token_devices.authorization import authorize_debit, build_idempotent_request
from medivi.wallets.holders import build_wallet_source, get_masked_name


@dataclass(frozen=True)
class PreparedPayment:
    payee: Payee
    amount: int
    note: str
    request_id: UUID | None = None


def prepare_payment(
    context: Context, pharmacy_code: str, amount: int, note: str | None, qr_payload: str | None
) -> PreparedPayment:
    if not qr_payload:
        return PreparedPayment(get_payee_by_code(context, pharmacy_code), amount, note or "")
    code = read_payload(context, qr_payload)
    if isinstance(code, PharmacyCode) and code.amount in (None, amount):
        for payee in code.payees:
            if payee.code == pharmacy_code:
                return PreparedPayment(payee, amount, note or "", code.request_id)
    raise QrPayloadMismatchError


def post_payment(
    context: Context,
    user: CurrentUser,
    payment: PreparedPayment,
    source: Source,
    expires_at: datetime | None = None,
) -> Transaction:
    """A bank card payment stays pending. The pharmacy sees the payer only in masked form."""
    request = lock_open_request(context, payment.request_id) if payment.request_id else None
    payee = payment.payee
    movement = Movement(
        TransactionType.PAY,
        payment.amount,
        replace(
            source, name=get_masked_name(user), detail=source.detail or mask_number(source.ref)
        ),
        Destination(
            DestinationType.PHARMACY, payee.code, payee.name, payee.address, payee.account_id
        ),
        initiator_account_id=user.wallet_account_id,
        note=payment.note,
        pharmacy_id=payee.id,
        expires_at=expires_at,
    )
    post = post_pending_transaction if source.type is SourceType.BANK_CARD else post_transaction
    transaction = post(context, movement)
    if request is not None:
        request.transaction_id = transaction.id
    return transaction


def pay_from_wallet(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: PaymentBody
) -> Transaction:
    return authorize_debit(
        context,
        user,
        build_idempotent_request(context, user, idempotency_key, body),
        body.confirmation,
        prepare=lambda: prepare_payment(
            context, body.pharmacy_code, body.amount, body.note, body.qr_payload
        ),
        post=lambda payment: post_payment(context, user, payment, build_wallet_source(user)),
    ).transaction
