from tests.ledger_model.base import LedgerModel


class HealthCardRules(LedgerModel):
    pass
