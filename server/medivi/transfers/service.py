"""Transfers money from a wallet to any of the five destinations."""

from dataclasses import replace
from uuid import UUID

from medivi.adapters.bank import BankAccount, BankCard, Beneficiary
from medivi.auth.current_user import CurrentUser
from medivi.bank_payouts.service import post_payout, send_payout
from medivi.clock import get_now
from medivi.context import Context
from medivi.health_cards.events import record_financial_event
from medivi.ledger.enums import TransactionType
from medivi.ledger.models import Transaction
from medivi.ledger.movements import Movement
from medivi.ledger.posting import post_pending_transaction, post_transaction
from medivi.qr.errors import QrPayloadMismatchError
from medivi.qr.vietqr import VietQrCode, VietQrService, parse_vietqr_payload
from medivi.token_devices.authorization import authorize_debit, build_idempotent_request
from medivi.transfers.recipients import ResolvedRecipient, get_beneficiary, resolve_recipient
from medivi.transfers.schemas import BankDestination, TransferRequest
from medivi.wallets.holders import build_wallet_source


def _check_scanned_code(code: VietQrCode, beneficiary: Beneficiary | None, amount: int) -> None:
    scanned_beneficiaries = {
        VietQrService.ACCOUNT: BankAccount(code.bank_bin, code.number),
        VietQrService.CARD: BankCard(code.number),
    }
    is_same_payee = beneficiary and beneficiary == scanned_beneficiaries.get(code.service)
    if not is_same_payee or code.amount not in (None, amount):
        raise QrPayloadMismatchError


def _post_transfer(
    context: Context, sender: CurrentUser, recipient: ResolvedRecipient, amount: int, note: str
) -> Transaction:
    """A transfer to a bank or to an unverified national ID stays pending."""
    destination = recipient.destination
    movement = Movement(
        TransactionType.TRANSFER,
        amount,
        build_wallet_source(sender),
        destination,
        initiator_account_id=sender.wallet_account_id,
        note=note,
    )
    if destination.bank_bin is not None:
        return post_payout(context, movement)
    if destination.account_id is None:
        expires_at = get_now() + context.settings.transfers.national_id_hold_duration
        return post_pending_transaction(context, replace(movement, expires_at=expires_at))
    transaction = post_transaction(context, movement)
    if recipient.health_card is not None:
        record_financial_event(context, recipient.health_card, transaction)
    return transaction


def transfer_from_wallet(
    context: Context, user: CurrentUser, idempotency_key: UUID, body: TransferRequest
) -> Transaction:
    destination = body.destination
    beneficiary = get_beneficiary(destination) if isinstance(destination, BankDestination) else None
    beneficiary_reference = None
    if body.qr_payload:
        code = parse_vietqr_payload(body.qr_payload)
        _check_scanned_code(code, beneficiary, body.amount)
        beneficiary_reference = code.reference
    result = authorize_debit(
        context,
        user,
        build_idempotent_request(context, user, idempotency_key, body),
        body.confirmation,
        prepare=lambda: resolve_recipient(context, user, destination, "transfer"),
        post=lambda recipient: _post_transfer(
            context, user, recipient, body.amount, body.note or ""
        ),
    )
    if beneficiary is not None and not result.is_replay:
        send_payout(context, result.transaction, beneficiary, beneficiary_reference)
    return result.transaction
