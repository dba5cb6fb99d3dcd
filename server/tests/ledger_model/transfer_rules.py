from datetime import timedelta

from hypothesis import strategies as st
from hypothesis.stateful import precondition, rule

from medivi.bank_payouts.jobs import settle_unknown_payouts
from medivi.national_ids.holds import refund_unclaimed_transfers, release_held_transfers
from medivi_dev.fake_bank import SCENARIO_BY_NUMBER_SUFFIX, Scenario
from tests.ledger_model.base import LedgerModel, amounts, customer_indexes
from tests.transfers.factories import (
    BANK_ACCOUNT,
    NATIONAL_ID,
    build_wallet_destination,
    send_transfer,
    verify_national_id,
)

SUFFIX_BY_SCENARIO = {scenario: suffix for suffix, scenario in SCENARIO_BY_NUMBER_SUFFIX.items()}
PAYING_SCENARIOS = [Scenario.SUCCESS, Scenario.DELAY, Scenario.LOST_RESPONSE]


class TransferRules(LedgerModel):
    """Customer 0 sends to a national ID that customer 1 may verify."""

    def __init__(self, server):
        super().__init__(server)
        self.held_amounts = {}
        self.is_id_verified = False
        self.has_expired_holds = False

    def record_transfer(self, sender, destination, amount, dest_account_id=None):
        result = send_transfer(sender, destination, amount).json
        return self.record_debit(result, sender.user.wallet_account_id, amount, dest_account_id)

    @rule(index=customer_indexes, amount=amounts)
    def transfer_to_wallet(self, index, amount):
        sender, recipient = self.customers[index], self.customers[1 - index]
        destination = build_wallet_destination(recipient)
        self.record_transfer(sender, destination, amount, recipient.user.wallet_account_id)

    @rule(
        index=customer_indexes,
        amount=amounts,
        scenario=st.sampled_from([*PAYING_SCENARIOS, Scenario.REFUSAL, Scenario.LOST_REQUEST]),
    )
    def transfer_to_bank(self, index, amount, scenario):
        destination = BANK_ACCOUNT | {"accountNo": f"1000{SUFFIX_BY_SCENARIO.get(scenario, '')}"}
        reference = self.record_transfer(self.customers[index], destination, amount)
        self.clock.shift(timedelta(minutes=7))
        self.server.run_job(settle_unknown_payouts)
        if reference and scenario not in PAYING_SCENARIOS:
            self.record_refund(reference)

    @rule(amount=amounts)
    def transfer_to_national_id(self, amount):
        sender, recipient = self.customers
        dest_account_id = recipient.user.wallet_account_id if self.is_id_verified else None
        reference = self.record_transfer(sender, NATIONAL_ID, amount, dest_account_id)
        if reference and not self.is_id_verified:
            self.held_amounts[reference] = amount

    @precondition(lambda self: self.held_amounts)
    @rule()
    def release_holds(self):
        sender_id, recipient_id = (customer.user.wallet_account_id for customer in self.customers)
        verify_national_id(self.customers[1])
        self.server.run_job(release_held_transfers)
        self.is_id_verified = True
        while self.held_amounts:
            reference, amount = self.held_amounts.popitem()
            self.record_credit(reference, recipient_id, amount, sender_id)

    # Sessions last 30 days, so a run skips a week only once.
    @precondition(lambda self: self.held_amounts and not self.has_expired_holds)
    @rule()
    def expire_holds(self):
        self.clock.shift(timedelta(days=7))
        self.server.run_job(refund_unclaimed_transfers)
        self.has_expired_holds = True
        while self.held_amounts:
            self.record_refund(self.held_amounts.popitem()[0])
