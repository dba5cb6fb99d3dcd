"""Finds approved pharmacies."""

from typing import Any

from sqlalchemy import BigInteger, Select, cast, func, literal, select, tuple_

from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.nearby.geometry import build_bounding_box_condition, build_distance_km
from medivi.nearby.schemas import NearbyPharmacy, NearbyPharmacyPage, NearbyQuery, PharmacyListing
from medivi.pagination import build_page
from medivi.pharmacies.models import Pharmacy, PharmacyStatus

MILLIMETERS_PER_KM = 1_000_000

# A prepared statement can use the partial index only if the status is a literal.
_IS_APPROVED = Pharmacy.status == literal(PharmacyStatus.APPROVED.value, literal_execute=True)


def build_search_statement(query: NearbyQuery) -> Select[*tuple[Any, ...]]:
    """Select one page plus one row. The sort key is an integer, which a cursor holds exactly."""
    distance_km = build_distance_km(query.lat, query.lng)
    matches = (
        select(
            Pharmacy.id,
            Pharmacy.code,
            Pharmacy.name,
            Pharmacy.address,
            Pharmacy.lat,
            Pharmacy.lng,
            distance_km.label("distance_km"),
            func.count().over().label("total_count"),
        )
        .where(
            _IS_APPROVED,
            build_bounding_box_condition(query.lat, query.lng, query.radius_km),
            distance_km <= query.radius_km,
        )
        .subquery()
    )
    distance_mm = cast(matches.c.distance_km * MILLIMETERS_PER_KM, BigInteger).label("distance_mm")
    statement = select(matches, distance_mm).order_by(distance_mm, matches.c.code)
    if query.cursor is not None:
        last_distance_mm, last_code = query.cursor.split("-")
        statement = statement.where(
            tuple_(distance_mm, matches.c.code) > (int(last_distance_mm), last_code)
        )
    return statement.limit(query.limit + 1)


def search_pharmacies(context: Context, query: NearbyQuery) -> NearbyPharmacyPage:
    rows = context.session.execute(build_search_statement(query)).all()
    page = build_page(rows, query.limit, lambda row: f"{row.distance_mm}-{row.code}")
    return NearbyPharmacyPage(
        items=[NearbyPharmacy.model_validate(row) for row in page.items],
        total_count=rows[0].total_count if rows else 0,
        next_cursor=page.next_cursor,
    )


def get_listing(context: Context, code: str) -> PharmacyListing:
    pharmacy = context.session.scalar(select(Pharmacy).where(Pharmacy.code == code, _IS_APPROVED))
    if pharmacy is None:
        raise NotFoundError
    return PharmacyListing.model_validate(pharmacy)
