"""SQL expressions for distances on a spherical Earth."""

import math

from sqlalchemy import ColumnElement, Double, func

from medivi.pharmacies.models import Pharmacy

EARTH_RADIUS_KM = 6371.0


def build_distance_km(lat: float, lng: float) -> ColumnElement[float]:
    """Return the haversine distance from (`lat`, `lng`) to a pharmacy."""
    lat_term = func.power(func.sin(func.radians(Pharmacy.lat - lat) * 0.5), 2)
    lng_term = func.power(func.sin(func.radians(Pharmacy.lng - lng) * 0.5), 2)
    lng_weight = func.cos(func.radians(Pharmacy.lat)) * math.cos(math.radians(lat))
    # Rounding can put the haversine of antipodes above 1, outside the domain of asin.
    haversine = func.least(1, lat_term + lng_weight * lng_term)
    half_angle = func.asin(func.sqrt(haversine), type_=Double)
    return half_angle * (2 * EARTH_RADIUS_KM)


def build_bounding_box_condition(lat: float, lng: float, radius_km: float) -> ColumnElement[bool]:
    """Return an indexed condition that holds for every pharmacy within `radius_km`.

    The box does not wrap at the 180th meridian, which is far from any pharmacy.
    """
    angle = radius_km / EARTH_RADIUS_KM
    lat_margin = math.degrees(angle)
    # The sine exceeds 1 when the circle contains a pole.
    lng_margin = math.degrees(math.asin(min(1, math.sin(angle) / math.cos(math.radians(lat)))))
    box = func.box(
        func.point(lng - lng_margin, lat - lat_margin),
        func.point(lng + lng_margin, lat + lat_margin),
    )
    return func.point(Pharmacy.lng, Pharmacy.lat).bool_op("<@")(box)
