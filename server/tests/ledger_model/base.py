"""The in-memory model that every feature's rules update, and its comparison with the ledger."""

from collections import defaultdict
from datetime import UTC, datetime

import time_machine
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant

from medivi.clock import get_today
from medivi.ledger.accounts import Limits, set_account_limits
from medivi.ledger.limits import get_usage
from medivi.ledger.reconciliation import find_discrepancies

WALLET_LIMITS = Limits(per_tx_limit=300_000, daily_limit=600_000, monthly_limit=1_500_000)
INITIAL_BALANCE = 700_000

amounts = st.sampled_from([999, 1_000, 50_000, 120_000, 250_000, 300_000, 300_001])
customer_indexes = st.integers(0, 1)


class LedgerModel(RuleBasedStateMachine):
    """A subclass adds rules that call the API and then record the expected effect.

    `balances` and `limits` are keyed by ledger account ID. `debits` maps a transaction's reference
    to `(account_id, day, amount)` for as long as it counts against the limits.
    """

    def __init__(self, server):
        super().__init__()
        self.traveller = time_machine.travel(datetime(2027, 1, 28, 3, tzinfo=UTC), tick=False)
        self.clock = self.traveller.start()
        self.server = server
        server.reset()
        self.customers = [server.create_customer(INITIAL_BALANCE) for _ in range(2)]
        self.pharmacy = server.create_pharmacy()
        self.balances = defaultdict(int)
        self.limits = {}
        self.debits = {}
        self.reversible = {}
        for customer in self.customers:
            self.balances[customer.user.wallet_account_id] = INITIAL_BALANCE
            self.set_limits(customer.user.wallet_account_id, WALLET_LIMITS)

    def teardown(self):
        self.traveller.stop()

    def set_limits(self, account_id, limits):
        self.limits[account_id] = limits
        with self.server.open_context() as context:
            set_account_limits(context, account_id, limits)

    def sum_debits(self, account_id, start_day):
        return sum(
            amount
            for debited_id, day, amount in self.debits.values()
            if debited_id == account_id and day >= start_day
        )

    def predict_refusal(self, account_id, amount):
        """Return the error code that a debit must get, or None if it must be accepted."""
        limits, today = self.limits[account_id], get_today()
        month_total = self.sum_debits(account_id, today.replace(day=1)) + amount
        refusals = {
            "amount_below_minimum": amount < 1_000,
            "per_transaction_limit_exceeded": amount > limits.per_tx_limit,
            "daily_limit_exceeded": self.sum_debits(account_id, today) + amount
            > limits.daily_limit,
            "monthly_limit_exceeded": limits.monthly_limit and month_total > limits.monthly_limit,
            "insufficient_balance": amount > self.balances[account_id],
        }
        return next((code for code, applies in refusals.items() if applies), None)

    def record_debit(self, result, account_id, amount, dest_account_id=None):
        """Compare `result`, a transaction or an error as JSON, with the prediction; apply it.

        Return the transaction's reference, or None if it was refused.
        """
        assert result.get("code") == self.predict_refusal(account_id, amount)
        if "code" in result:
            return None
        reference = result["reference"]
        self.balances[account_id] -= amount
        self.debits[reference] = (account_id, get_today(), amount)
        if dest_account_id is not None:
            self.record_credit(reference, dest_account_id, amount, account_id)
        return reference

    def record_credit(self, reference, account_id, amount, refund_account_id=None):
        """A reversal takes `amount` from `account_id` and gives it to `refund_account_id`."""
        self.balances[account_id] += amount
        self.reversible[reference] = (account_id, amount, refund_account_id)

    def record_refund(self, reference):
        account_id, _day, amount = self.debits.pop(reference)
        self.balances[account_id] += amount

    @invariant()
    def check_balances(self):
        actual = {account_id: self.server.get_balance(account_id) for account_id in self.balances}
        assert actual == self.balances

    @invariant()
    def check_daily_usage(self):
        with self.server.open_context() as context:
            for account_id in self.limits:
                expected = self.sum_debits(account_id, get_today())
                assert get_usage(context, account_id).today == expected

    @invariant()
    def check_reconciliation(self):
        assert self.server.run_job(find_discrepancies) == []
