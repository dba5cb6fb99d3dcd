"""Top-ups and pharmacy payments."""

from functools import partial
from uuid import uuid4

from medivi.context import Context
from medivi.payments.schemas import PaymentBody
from medivi.payments.service import pay_from_wallet
from medivi_dev.customers import Customer, top_up_wallet
from medivi_dev.seed.logins import ACCOUNTANT, CUSTOMER, OWNER, RELATIVE
from medivi_dev.seed.pharmacy_records import HONG_PHUC, SO_CHIN, TAM_DUC
from medivi_dev.seed.timeline import SeedData, SeedEvent, schedule_event

_TOP_UPS = [
    (45, "09:02", CUSTOMER, 3_000_000),
    (45, "10:15", RELATIVE, 12_000_000),
    (45, "11:30", OWNER, 1_500_000),
    (45, "14:05", ACCOUNTANT, 1_000_000),
    (20, "08:41", CUSTOMER, 2_000_000),
    (4, "10:02", CUSTOMER, 500_000),
]

_PAYMENTS = [
    (43, "08:20", CUSTOMER, HONG_PHUC, 245_000, "Thuốc huyết áp"),
    (39, "16:45", CUSTOMER, TAM_DUC, 58_000, ""),
    (35, "09:31", CUSTOMER, SO_CHIN, 132_000, "Vitamin D"),
    (33, "18:12", RELATIVE, HONG_PHUC, 96_000, ""),
    (28, "07:55", CUSTOMER, HONG_PHUC, 310_500, "Thuốc tiểu đường"),
    (24, "15:08", CUSTOMER, TAM_DUC, 41_000, ""),
    (19, "10:26", CUSTOMER, SO_CHIN, 420_000, "Que thử đường huyết"),
    (15, "19:40", RELATIVE, TAM_DUC, 175_000, ""),
    (13, "08:14", CUSTOMER, HONG_PHUC, 245_000, "Thuốc huyết áp"),
    (9, "11:03", CUSTOMER, SO_CHIN, 27_500, ""),
    (4, "17:51", CUSTOMER, TAM_DUC, 72_500, ""),
    (1, "17:20", RELATIVE, HONG_PHUC, 412_000, ""),
    (0, "06:47", RELATIVE, HONG_PHUC, 54_000, ""),
    (0, "07:12", CUSTOMER, HONG_PHUC, 163_000, "Đơn thuốc 1036"),
]


def pay_pharmacy(
    context: Context, customer: Customer, pharmacy_code: str, amount: int, note: str = ""
) -> None:
    confirmation = customer.build_fresh_confirmation(context)
    body = PaymentBody(
        pharmacy_code=pharmacy_code, amount=amount, note=note, confirmation=confirmation
    )
    pay_from_wallet(context, customer.user, uuid4(), body)


def list_events(data: SeedData) -> list[SeedEvent]:
    events = []
    for days_ago, time, login, amount in _TOP_UPS:
        top_up = partial(top_up_wallet, data.context, data.customers[login].user, amount)
        events.append(schedule_event(days_ago, time, top_up))
    for days_ago, time, login, pharmacy, amount, note in _PAYMENTS:
        pay = partial(
            pay_pharmacy, data.context, data.customers[login], pharmacy.code, amount, note
        )
        events.append(schedule_event(days_ago, time, pay))
    return events
