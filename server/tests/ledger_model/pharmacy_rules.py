from hypothesis import strategies as st
from hypothesis.stateful import rule

from medivi.pharmacy_payouts.job import pay_out_pharmacies
from medivi_dev.fake_bank import Scenario
from tests.ledger_model.base import LedgerModel
from tests.support.clock import move_to_tomorrow


class PharmacyRules(LedgerModel):
    @rule(scenario=st.sampled_from([Scenario.SUCCESS, Scenario.REFUSAL]))
    def close_day(self, scenario):
        """Run the next night's payout twice. The bank accepts a second order, if one is sent."""
        move_to_tomorrow(self.clock, "00:15")

        for bank_scenario in (scenario, None):
            self.server.fakes.bank.scenario = bank_scenario
            self.server.run_job(pay_out_pharmacies)

        if scenario is Scenario.SUCCESS:
            account_id = self.pharmacy.account_id
            self.balances[account_id] = min(self.balances[account_id], 0)
