from tests.ledger_model.base import LedgerModel


class BankCardRules(LedgerModel):
    pass
