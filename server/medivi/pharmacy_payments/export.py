"""A pharmacy's payments as a CSV file that Excel opens correctly."""

import csv
from collections.abc import Iterator
from io import StringIO

from medivi.clock import VIETNAM_TIME_ZONE
from medivi.context import Context
from medivi.errors import ApiError
from medivi.ledger.enums import SourceType, TransactionStatus
from medivi.ledger.statements import iterate_statement
from medivi.localization import Language, LocalizedText
from medivi.pharmacies.models import Pharmacy
from medivi.pharmacy_payments.schemas import PaymentFilter
from medivi.pharmacy_payments.service import build_statement_filter, get_totals

_COLUMN_NAMES = (
    "listed_at",
    "reference",
    "source",
    "source_name",
    "source_detail",
    "note",
    "status",
    "amount",
)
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


def _iterate_rows(
    context: Context, pharmacy: Pharmacy, filters: PaymentFilter, language: Language
) -> Iterator[list[str | int]]:
    source_names = {source: name.render(language) for source, name in _SOURCE_NAMES.items()}
    status_names = {status: name.render(language) for status, name in _STATUS_NAMES.items()}
    payments = iterate_statement(context, build_statement_filter(pharmacy, filters), _COLUMN_NAMES)
    for listed_at, reference, source, payer_name, payer_detail, note, status, amount in payments:
        yield [
            f"{listed_at.astimezone(VIETNAM_TIME_ZONE):%Y-%m-%d %H:%M:%S}",
            reference,
            source_names[source],
            _escape_formula(" ".join(filter(None, [payer_name, payer_detail]))),
            _escape_formula(note),
            status_names[status],
            amount,
            amount if status is TransactionStatus.SUCCESS else 0,
        ]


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
    writer.writerows(_iterate_rows(context, pharmacy, filters, language))
    # Without the byte order mark, Excel decodes the file in the system's legacy code page.
    return output.getvalue().encode("utf-8-sig")
