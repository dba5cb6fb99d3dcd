from tests.ledger_model.base import LedgerModel


class PharmacyRules(LedgerModel):
    pass
