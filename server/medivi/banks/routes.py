from medivi.api.router import Router
from medivi.banks.directory import BANKS
from medivi.schemas import ApiModel

router = Router("banks")


class BankResponse(ApiModel):
    bin: str
    name: str
    monogram: str
    vietnamese_name: str | None


class BankList(ApiModel):
    items: list[BankResponse]


@router.get("/banks")
def list_banks() -> BankList:
    return BankList(items=[BankResponse.model_validate(bank) for bank in BANKS])
