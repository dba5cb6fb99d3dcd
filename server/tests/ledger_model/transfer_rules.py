from tests.ledger_model.base import LedgerModel


class TransferRules(LedgerModel):
    pass
