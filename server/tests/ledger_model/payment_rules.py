from datetime import timedelta
from uuid import uuid4

from hypothesis import strategies as st
from hypothesis.stateful import precondition, rule

from tests.ledger_model.base import LedgerModel, amounts, customer_indexes


class PaymentRules(LedgerModel):
    @rule(index=customer_indexes, amount=amounts, send_count=st.integers(1, 2))
    def pay_pharmacy(self, index, amount, send_count):
        customer, key = self.customers[index], uuid4()
        results = [customer.pay(self.pharmacy, amount, key=key).json for _ in range(send_count)]
        self.record_debit(
            results[-1], customer.user.wallet_account_id, amount, self.pharmacy.account_id
        )

    @rule(index=customer_indexes, amount=st.sampled_from([1_000, 400_000]))
    def credit_top_up(self, index, amount):
        user = self.customers[index].user
        command = self.server.run_operator_command(
            f"credit_topup('{user.wallet_account_no}', {amount}, '{uuid4()}')"
        )
        self.record_credit(command.outcome.split()[-1], user.wallet_account_id, amount)

    @precondition(lambda self: self.reversible)
    @rule(index=st.integers(0, 100))
    def reverse_transaction(self, index):
        reference = list(self.reversible)[index % len(self.reversible)]
        account_id, amount, refund_account_id = self.reversible[reference]
        is_possible = account_id == self.pharmacy.account_id or self.balances[account_id] >= amount

        command = self.server.run_operator_command(f"reverse_transaction('{reference}')")

        assert command.status == ("succeeded" if is_possible else "failed")
        if is_possible:
            del self.reversible[reference]
            self.debits.pop(reference, None)
            self.balances[account_id] -= amount
            if refund_account_id is not None:
                self.balances[refund_account_id] += amount

    @rule(hours=st.sampled_from([1, 14, 24]))
    def advance_clock(self, hours):
        self.clock.shift(timedelta(hours=hours))
