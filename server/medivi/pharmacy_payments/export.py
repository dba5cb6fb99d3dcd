"""A pharmacy's payments as a CSV file that Excel opens correctly."""

import csv
from collections.abc import Iterator
from io import StringIO

from medivi.clock import VIETNAM_TIME_ZONE
from medivi.context import Context
from medivi.errors import ApiError
from medivi.ledger.enums import SourceType, TransactionStatus
from medivi.localization import Language, LocalizedText
from medivi.pharmacies.models import Pharmacy
from medivi.pharmacy_payments.schemas import PaymentFilter, PharmacyPayment
from medivi.pharmacy_payments.service import get_totals, list_payments

_BATCH_SIZE = 2000
_FORMULA_PREFIXES = tuple("=+-@＝＋－＠")

_HEADINGS = (
    LocalizedText(en="Time", vi="Thời gian"),
    LocalizedText(en="Reference", vi="Mã giao dịch"),
    LocalizedText(en="Paid with", vi="Nguồn tiền"),
    LocalizedText(en="Customer", vi="Khách hàng"),
    LocalizedText(en="Note", vi="Nội dung"),
    LocalizedText(en="Status", vi="Trạng thái"),
    LocalizedText(en="Amount (VND)", vi="Số tiền (VND)"),
    LocalizedText(en="Received (VND)", vi="Thực nhận (VND)"),
)
_SOURCE_NAMES = {
    SourceType.WALLET: LocalizedText(en="Wallet", vi="Ví"),
    SourceType.CARD: LocalizedText(en="Health card", vi="Thẻ y tế"),
    SourceType.BANK_CARD: LocalizedText(en="Bank card", vi="Thẻ ngân hàng"),
}
_STATUS_NAMES = {
    TransactionStatus.SUCCESS: LocalizedText(en="Received", vi="Đã nhận"),
    TransactionStatus.REVERSED: LocalizedText(en="Reversed", vi="Đã hoàn"),
}


class ExportTooLargeError(ApiError):
    code = "export_too_large"
    message = LocalizedText(
        en="One file holds up to {limit} payments. Choose a shorter period.",
        vi="Mỗi tệp chứa tối đa {limit} giao dịch. Vui lòng chọn khoảng thời gian ngắn hơn.",
    )


def _escape_formula(text: str) -> str:
    """Keep a customer's text from being evaluated.

    Where Excel's list separator is a semicolon, each one starts a cell, whatever the quoting.
    """
    return ";".join(
        f"'{part}" if part.lstrip(' "').startswith(_FORMULA_PREFIXES) else part
        for part in text.split(";")
    )


def _build_row(payment: PharmacyPayment, language: Language) -> list[str | int]:
    return [
        f"{payment.created_at.astimezone(VIETNAM_TIME_ZONE):%Y-%m-%d %H:%M:%S}",
        payment.reference,
        _SOURCE_NAMES[payment.source].render(language),
        _escape_formula(" ".join(filter(None, [payment.payer_name, payment.payer_detail]))),
        _escape_formula(payment.note),
        _STATUS_NAMES[payment.status].render(language),
        payment.amount,
        payment.amount if payment.status is TransactionStatus.SUCCESS else 0,
    ]


def _iterate_payments(
    context: Context, pharmacy: Pharmacy, filters: PaymentFilter
) -> Iterator[PharmacyPayment]:
    cursor = None
    while True:
        page = list_payments(context, pharmacy, filters, cursor, _BATCH_SIZE)
        yield from page.items
        if (cursor := page.next_cursor) is None:
            return


def export_payments(
    context: Context, pharmacy: Pharmacy, filters: PaymentFilter, language: Language
) -> bytes:
    """The last column sums to the period's total, because a reversed payment has 0 there."""
    max_row_count = context.settings.pharmacies.max_export_row_count
    if get_totals(context, pharmacy, filters).count > max_row_count:
        raise ExportTooLargeError(limit=max_row_count)
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(heading.render(language) for heading in _HEADINGS)
    writer.writerows(
        _build_row(payment, language) for payment in _iterate_payments(context, pharmacy, filters)
    )
    # Without the byte order mark, Excel decodes the file in the system's legacy code page.
    return output.getvalue().encode("utf-8-sig")
