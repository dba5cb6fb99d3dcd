from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from medivi.schemas import ApiModel, PageSize

MAX_RADIUS_KM = 10

PaymentMethod = Literal["wallet", "card", "bankCard"]


class NearbyQuery(ApiModel):
    lat: Annotated[float, Field(ge=-90, le=90)]
    lng: Annotated[float, Field(ge=-180, le=180)]
    radius_km: Annotated[float, Field(gt=0, le=MAX_RADIUS_KM)]
    cursor: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,9}-[0-9]{8}$")] | None = None
    limit: PageSize = 100


class ListedPharmacy(ApiModel):
    id: UUID
    code: str
    name: str
    address: str
    lat: float
    lng: float


class NearbyPharmacy(ListedPharmacy):
    distance_km: float


class NearbyPharmacyPage(ApiModel):
    items: list[NearbyPharmacy]
    total_count: int
    next_cursor: str | None


class PharmacyListing(ListedPharmacy):
    """What any customer may see of an approved pharmacy."""

    contact_phone: str | None = None
    opening_hours: str | None = None
    # Medivi collects every payment and pays the pharmacy out, so each accepts all three.
    accepted_methods: tuple[PaymentMethod, ...] = ("wallet", "card", "bankCard")
