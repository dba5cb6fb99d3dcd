from hypothesis import HealthCheck, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.ledger_model.bank_card_rules import BankCardRules
from tests.ledger_model.health_card_rules import HealthCardRules
from tests.ledger_model.payment_rules import PaymentRules
from tests.ledger_model.pharmacy_rules import PharmacyRules
from tests.ledger_model.transfer_rules import TransferRules


class LedgerStateMachine(
    PaymentRules, TransferRules, HealthCardRules, PharmacyRules, BankCardRules
):
    pass


def test_ledger_matches_the_in_memory_model(server):
    run_state_machine_as_test(
        lambda: LedgerStateMachine(server),
        settings=settings(
            max_examples=20,
            stateful_step_count=25,
            derandomize=True,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
