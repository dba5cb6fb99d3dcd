from dataclasses import dataclass

from hypothesis import strategies as st
from hypothesis.stateful import precondition, rule

from medivi_dev.fake_gateway.cards import REFUSED_CARD, SUCCESS_CARD
from tests.bank_cards.card_payment import CardPayment, post_payment, post_top_up
from tests.ledger_model.base import WALLET_LIMITS, LedgerModel, amounts, customer_indexes


@dataclass
class OpenOrder:
    payment: CardPayment
    amount: int
    is_top_up: bool


class BankCardRules(LedgerModel):
    def __init__(self, server):
        super().__init__(server)
        self.open_orders = []

    @rule(index=customer_indexes, amount=amounts, is_top_up=st.booleans())
    def start_bank_card_order(self, index, amount, is_top_up):
        customer = self.customers[index]
        response = (
            post_top_up(customer, amount)
            if is_top_up
            else post_payment(customer, self.pharmacy, amount)
        )
        if 1_000 <= amount <= WALLET_LIMITS.per_tx_limit:
            payment = CardPayment(customer, response)
            payment.open_page()
            self.open_orders.append(OpenOrder(payment, amount, is_top_up))
        else:
            assert response.status_code == 422

    @precondition(lambda self: self.open_orders)
    @rule(is_cancelled=st.booleans(), is_refused=st.booleans(), message_count=st.integers(1, 2))
    def finish_bank_card_order(self, is_cancelled, is_refused, message_count):
        order = self.open_orders.pop(0)
        payment = order.payment
        if is_cancelled:
            payment.request_cancellation()
        is_pending = payment.get_json()["status"] == "pending"

        payment.charge_card(REFUSED_CARD if is_refused else SUCCESS_CARD)
        for _ in range(message_count):
            payment.send_notification()

        if is_refused:
            return
        wallet_account_id = payment.customer.user.wallet_account_id
        if not is_pending:
            self.balances[wallet_account_id] += order.amount
        elif order.is_top_up:
            self.record_credit(payment.reference, wallet_account_id, order.amount)
        else:
            self.record_credit(
                payment.reference, self.pharmacy.account_id, order.amount, wallet_account_id
            )
