from hypothesis import strategies as st
from hypothesis.stateful import rule

from medivi.ledger.accounts import Limits
from tests.health_cards.factories import BANK_ACCOUNT, create_health_card, tap_card
from tests.ledger_model.base import LedgerModel, amounts, customer_indexes

CARD_LIMITS = Limits(per_tx_limit=250_000, daily_limit=400_000)
INITIAL_CARD_BALANCE = 300_000


class HealthCardRules(LedgerModel):
    def __init__(self, server):
        super().__init__(server)
        self.cards = [
            create_health_card(server, linked_to=customer, balance=INITIAL_CARD_BALANCE)
            for customer in self.customers
        ]
        for card in self.cards:
            self.balances[card.record.account_id] = INITIAL_CARD_BALANCE
            self.set_limits(card.record.account_id, CARD_LIMITS)

    def tap_for_transaction(self, index, card, operation, **fields):
        result = tap_card(self.customers[index], card, operation, **fields).json
        return result.get("transaction", result)

    @rule(index=customer_indexes, card_index=customer_indexes, amount=amounts)
    def load_card(self, index, card_index, amount):
        card, wallet_id = self.cards[card_index], self.customers[index].user.wallet_account_id
        result = self.tap_for_transaction(index, card, "load", amount=amount)
        self.record_debit(result, wallet_id, amount, card.record.account_id)

    @rule(
        index=customer_indexes,
        operation=st.sampled_from(["pay", "toWallet", "withdraw"]),
        amount=amounts,
    )
    def debit_card(self, index, operation, amount):
        card = self.cards[index]
        dest_account_ids = {
            "pay": self.pharmacy.account_id,
            "toWallet": self.customers[index].user.wallet_account_id,
            "withdraw": None,
        }
        fields = {"amount": amount, "pharmacyCode": self.pharmacy.code, **BANK_ACCOUNT}
        result = self.tap_for_transaction(index, card, operation, **fields)
        self.record_debit(result, card.record.account_id, amount, dest_account_ids[operation])

    @rule(index=customer_indexes)
    def read_card(self, index):
        card = self.cards[index]
        tap_card(self.customers[index], card, "read")
        assert card.get_chip_balance() == self.balances[card.record.account_id]
