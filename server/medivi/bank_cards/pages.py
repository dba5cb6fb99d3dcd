"""Renders the checkout page and the page that returns to the app."""

from uuid import UUID

from flask import render_template

from medivi.bank_cards import page_texts
from medivi.bank_cards.links import APP_URL, build_checkout_url, build_return_url
from medivi.bank_cards.models import BankCardOrder
from medivi.bank_cards.page_texts import StatusPage
from medivi.context import Context
from medivi.ledger.enums import FailureReason, TransactionStatus, TransactionType
from medivi.ledger.models import Transaction
from medivi.localization import Language, format_money
from medivi.wallets.holders import get_holder


def _render_page(template: str, language: Language, **values: object) -> str:
    texts = {name: text.render(language) for name, text in page_texts.LABELS.items()}
    return render_template(f"bank_cards/{template}", language=language, texts=texts, **values)


def _render_order_page(
    context: Context, transaction_id: UUID, template: str, **values: object
) -> str:
    order = context.session.get_one(BankCardOrder, transaction_id)
    transaction = context.session.get_one(Transaction, transaction_id)
    language = get_holder(context, order.user_id).language
    return _render_page(
        template,
        language,
        transaction=transaction,
        is_top_up=transaction.type is TransactionType.TOPUP,
        amount=format_money(transaction.amount, language),
        checkout_url=build_checkout_url(context.settings, transaction_id),
        return_url=build_return_url(transaction_id),
        **values,
    )


def _select_status_page(order: BankCardOrder, transaction: Transaction) -> StatusPage:
    if transaction.status is TransactionStatus.PENDING or order.has_amount_mismatch:
        return page_texts.PENDING
    if transaction.status is not TransactionStatus.FAILED:
        return page_texts.SUCCEEDED
    if order.late_top_up_id is not None:
        return page_texts.MOVED_TO_WALLET
    is_cancelled = transaction.failure_reason is FailureReason.CANCELLED
    return page_texts.CANCELLED if is_cancelled else page_texts.FAILED


def render_card_form(context: Context, transaction_id: UUID, attributes: dict[str, str]) -> str:
    return _render_order_page(
        context,
        transaction_id,
        "checkout.html",
        script_url=context.adapters.card_gateway.widget_script_url,
        widget_attributes=attributes,
    )


def render_status(context: Context, transaction_id: UUID) -> str:
    page = _select_status_page(
        context.session.get_one(BankCardOrder, transaction_id),
        context.session.get_one(Transaction, transaction_id),
    )
    # The app shows the order as failed, so only this page explains where the money went.
    is_returning = page is not page_texts.MOVED_TO_WALLET
    return _render_order_page(
        context, transaction_id, "status.html", page=page, is_returning=is_returning
    )


def render_gateway_unavailable(context: Context, transaction_id: UUID) -> str:
    return _render_order_page(
        context, transaction_id, "status.html", page=page_texts.GATEWAY_UNAVAILABLE, can_retry=True
    )


def render_invalid_link(language: Language) -> str:
    return _render_page("status.html", language, page=page_texts.INVALID_LINK, return_url=APP_URL)
