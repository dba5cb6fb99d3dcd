"""The nightly payout. It runs every few minutes and finds nothing to do once a date is paid."""

from datetime import date, timedelta
from uuid import UUID

import structlog
from sqlalchemy import BigInteger, Select, exists, func, select

from medivi.adapters.bank import BankAccount
from medivi.bank_payouts.beneficiaries import build_bank_destination
from medivi.bank_payouts.service import post_payout, send_payout
from medivi.clock import get_now, get_vietnam_date
from medivi.context import Context
from medivi.ledger.accounts import lock_accounts
from medivi.ledger.enums import SourceType, TransactionType
from medivi.ledger.models import Account, DailyTotal
from medivi.ledger.movements import Movement, Source
from medivi.pharmacies.access import lock_pharmacy
from medivi.pharmacies.models import Pharmacy, PharmacyStatus
from medivi.pharmacy_payouts.models import PharmacyPayout

logger = structlog.get_logger()


def _select_due_amounts(business_date: date) -> Select[UUID, int]:
    """Select each payable pharmacy with its balance less the payments of later dates.

    Leaving those out makes a payout equal its date's total, however late the job runs.
    """
    later_payments = (
        select(func.coalesce(func.sum(DailyTotal.money_in), 0).cast(BigInteger))
        .where(DailyTotal.account_id == Account.id, DailyTotal.day > business_date)
        .scalar_subquery()
    )
    is_paid = exists().where(
        PharmacyPayout.pharmacy_id == Pharmacy.id, PharmacyPayout.business_date >= business_date
    )
    due_amount = Account.balance - later_payments
    return (
        select(Pharmacy.id, due_amount.label("amount"))
        .join(Account, Account.id == Pharmacy.account_id)
        .where(Pharmacy.status == PharmacyStatus.APPROVED, Account.balance > 0)
        .where(due_amount > 0, ~is_paid)
    )


def _pay_out_pharmacy(context: Context, pharmacy_id: UUID, business_date: date) -> None:
    pharmacy = lock_pharmacy(context, pharmacy_id)
    lock_accounts(context, [pharmacy.account_id])
    # Read again under the locks: another worker, a reversal or a suspension may have come first.
    due = context.session.execute(
        _select_due_amounts(business_date).where(Pharmacy.id == pharmacy_id)
    ).one_or_none()
    if due is None:
        return

    beneficiary = BankAccount(pharmacy.bank_bin, pharmacy.bank_account_no)
    movement = Movement(
        TransactionType.PAYOUT,
        due.amount,
        Source(SourceType.PHARMACY, pharmacy.code, pharmacy.name, account_id=pharmacy.account_id),
        build_bank_destination(beneficiary, pharmacy.bank_account_holder),
        note=f"Medivi {pharmacy.code} {business_date:%Y%m%d}",
        pharmacy_id=pharmacy.id,
    )
    transaction = post_payout(context, movement)
    context.session.add(
        PharmacyPayout(
            pharmacy_id=pharmacy_id, business_date=business_date, transaction_id=transaction.id
        )
    )
    # The debit is durable and its locks are released before the bank is called.
    context.commit()
    send_payout(context, transaction, beneficiary)


def pay_out_pharmacies(context: Context) -> None:
    closed_until = get_now() - context.settings.pharmacies.payout_delay
    business_date = get_vietnam_date(closed_until) - timedelta(days=1)
    for pharmacy_id in context.session.scalars(_select_due_amounts(business_date)).all():
        try:
            _pay_out_pharmacy(context, pharmacy_id, business_date)
            context.commit()
        except Exception:
            # Every run meets this pharmacy again, so raising would leave all later ones unpaid.
            logger.exception("pharmacy_payout_failed", pharmacy_id=str(pharmacy_id))
            context.rollback()
