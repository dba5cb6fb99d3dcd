from typing import Annotated

from pydantic import StringConstraints

from medivi.api.router import Router
from medivi.context import Context
from medivi.nearby.schemas import NearbyPharmacyPage, NearbyQuery, PharmacyListing
from medivi.nearby.search import get_listing, search_pharmacies

router = Router("nearby")

ListingCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{8}$")]


@router.get("/pharmacies")
def list_nearby_pharmacies(context: Context, query: NearbyQuery) -> NearbyPharmacyPage:
    """List the approved pharmacies within `radiusKm`, nearest first."""
    return search_pharmacies(context, query)


@router.get("/pharmacy-listings/{code}")
def get_pharmacy_listing(context: Context, code: ListingCode) -> PharmacyListing:
    return get_listing(context, code)
