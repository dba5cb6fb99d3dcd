from datetime import timedelta

from medivi.bank_payouts.commands import settle_bank_payout
from medivi.bank_payouts.jobs import settle_unknown_payouts
from medivi.feature import Feature, Job

FEATURE = Feature(
    jobs=[Job(settle_unknown_payouts, timedelta(seconds=2))],
    operator_commands={"settle_bank_payout": settle_bank_payout},
)
