"""Decides whom a scanned or typed code pays. The payee's name never comes from the code."""

import re
from dataclasses import dataclass
from uuid import UUID

from medivi.auth.current_user import CurrentUser
from medivi.context import Context
from medivi.ledger.enums import DestinationType
from medivi.ledger.limits import check_minimum_amount
from medivi.ledger.statements import list_recent_amounts
from medivi.payments.payees import Payee, find_payees_by_bank_account, get_payee_by_code
from medivi.payments.payment_requests import get_payable_request
from medivi.qr.errors import UnsupportedQrPayloadError
from medivi.qr.medivi_codes import (
    MEDIVI_PAYLOAD_PREFIX,
    PHARMACY_CODE_PATTERN,
    MediviCode,
    parse_medivi_payload,
)
from medivi.qr.schemas import PayablePharmacy, QrResolution
from medivi.qr.vietqr import VietQrCode, VietQrService, parse_vietqr_payload
from medivi.schemas import MAX_NOTE_LENGTH
from medivi.text import normalize_line, remove_number_separators


@dataclass(frozen=True)
class PharmacyCode:
    payees: list[Payee]
    amount: int | None = None
    note: str | None = None
    request_id: UUID | None = None


def _read_medivi_code(context: Context, code: MediviCode) -> PharmacyCode:
    if code.request is not None:
        request, pharmacy_code = get_payable_request(context, code.request)
        payee = get_payee_by_code(context, pharmacy_code)
        return PharmacyCode([payee], request.amount, request.note, request.id)
    return PharmacyCode([get_payee_by_code(context, code.pharmacy or "")], code.amount, code.note)


def _read_vietqr_code(context: Context, code: VietQrCode) -> PharmacyCode | VietQrCode:
    if code.service is VietQrService.CARD:
        return code
    if payees := find_payees_by_bank_account(context, code.bank_bin, code.number):
        return PharmacyCode(payees, code.amount, code.note)
    if code.service is VietQrService.MERCHANT:
        raise UnsupportedQrPayloadError
    return code


def read_payload(context: Context, payload: str) -> PharmacyCode | VietQrCode:
    """Return the approved pharmacies that `payload` names, or else its bank account or card."""
    if payload.startswith(MEDIVI_PAYLOAD_PREFIX):
        return _read_medivi_code(context, parse_medivi_payload(payload))
    typed_code = remove_number_separators(payload)
    if re.fullmatch(PHARMACY_CODE_PATTERN, typed_code):
        return PharmacyCode([get_payee_by_code(context, typed_code)])
    return _read_vietqr_code(context, parse_vietqr_payload(payload))


def _describe_payee(context: Context, user: CurrentUser, payee: Payee) -> PayablePharmacy:
    recent_amounts = list_recent_amounts(context, user, DestinationType.PHARMACY, payee.code)
    return PayablePharmacy.model_validate(payee._asdict() | {"recent_amounts": recent_amounts})


def resolve_payload(context: Context, user: CurrentUser, payload: str) -> QrResolution:
    code = read_payload(context, payload)
    if code.amount is not None:
        check_minimum_amount(context, code.amount)
    note = normalize_line(code.note or "")[:MAX_NOTE_LENGTH] or None
    if isinstance(code, PharmacyCode):
        pharmacies = [_describe_payee(context, user, payee) for payee in code.payees]
        return QrResolution(kind="pharmacy", amount=code.amount, note=note, pharmacies=pharmacies)
    is_card = code.service is VietQrService.CARD
    return QrResolution(
        kind="bankCard" if is_card else "bankAccount",
        amount=code.amount,
        note=note,
        bank_bin=code.bank_bin,
        account_no=None if is_card else code.number,
        card_no=code.number if is_card else None,
    )
