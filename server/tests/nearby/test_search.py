import math
import random

import pytest
from sqlalchemy import text

from medivi.nearby.schemas import NearbyQuery
from medivi.nearby.search import build_search_statement
from medivi.pharmacies.models import PharmacyStatus

HANOI = {"lat": 21.0245, "lng": 105.8412}
KM_PER_DEGREE = 6371 * math.pi / 180


def compute_haversine_km(lat, lng, pharmacy):
    lat_1, lng_1, lat_2, lng_2 = map(math.radians, (lat, lng, pharmacy.lat, pharmacy.lng))
    haversine = (
        math.sin((lat_2 - lat_1) / 2) ** 2
        + math.cos(lat_1) * math.cos(lat_2) * math.sin((lng_2 - lng_1) / 2) ** 2
    )
    return 2 * 6371 * math.asin(math.sqrt(haversine))


def search_by_brute_force(pharmacies, lat, lng, radius_km):
    matches = sorted(
        (compute_haversine_km(lat, lng, pharmacy), pharmacy.code)
        for pharmacy in pharmacies
        if pharmacy.status is PharmacyStatus.APPROVED
    )
    return [(distance_km, code) for distance_km, code in matches if distance_km <= radius_km]


def search(client, **query):
    return client.get("/pharmacies", query_string={**HANOI, "radiusKm": 3, **query})


def search_all_pages(client, **query):
    pages = [search(client, **query).json]
    while pages[-1]["nextCursor"]:
        pages.append(search(client, cursor=pages[-1]["nextCursor"], **query).json)
    return pages


@pytest.mark.parametrize(
    ("seed", "center"), [(1, (21.0245, 105.8412)), (2, (8.6, 104.7)), (3, (23.3, 105.3))]
)
def test_search_equals_brute_force_across_pages(server, customer, seed, center):
    generator = random.Random(seed)

    def create_position(spread):
        return [degrees + generator.uniform(-spread, spread) for degrees in center]

    # Positions repeat, so that equal distances fall on page boundaries.
    positions = [create_position(spread) for spread in [0.01, 0.04, 0.12] * 30]
    statuses = [PharmacyStatus.APPROVED] * 6 + list(PharmacyStatus)
    pharmacies = [
        server.create_pharmacy(lat=lat, lng=lng, status=generator.choice(statuses))
        for lat, lng in generator.choices(positions, k=200)
    ]

    for _ in range(40):
        lat, lng = create_position(0.05)
        radius_km = generator.choice([1, 3, 5, 10])
        limit = generator.randint(3, 40)

        pages = search_all_pages(customer, lat=lat, lng=lng, radiusKm=radius_km, limit=limit)

        expected = search_by_brute_force(pharmacies, lat, lng, radius_km)
        items = [item for page in pages for item in page["items"]]
        assert [item["code"] for item in items] == [code for _, code in expected]
        assert [item["distanceKm"] for item in items] == pytest.approx([km for km, _ in expected])
        assert {page["totalCount"] for page in pages} == {len(expected)}


@pytest.mark.parametrize(("north", "east"), [(1, 0), (-1, 0), (0, 1), (0, -1)])
def test_radius_is_exact_to_a_meter_in_each_direction(server, customer, north, east):
    def create_pharmacy_at(distance_km):
        degrees = distance_km / KM_PER_DEGREE
        return server.create_pharmacy(
            lat=HANOI["lat"] + north * degrees,
            lng=HANOI["lng"] + east * degrees / math.cos(math.radians(HANOI["lat"])),
        )

    inside = create_pharmacy_at(9.999)
    create_pharmacy_at(10.001)

    items = search(customer, radiusKm=10).json["items"]

    assert [item["code"] for item in items] == [inside.code]


@pytest.mark.parametrize(
    "query",
    [
        {"lat": 90.01},
        {"lat": -90.01},
        {"lng": 180.01},
        {"lat": "NaN"},
        {"lng": "Infinity"},
        {"lat": "-inf"},
        {"lng": "1e999"},
        {"lat": "north"},
        {"lat": None},
        {"radiusKm": 0},
        {"radiusKm": 10.5},
        {"radiusKm": "NaN"},
        {"cursor": "12"},
    ],
    ids=str,
)
def test_invalid_query_is_refused(customer, query):
    response = search(customer, **query)

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")


@pytest.mark.parametrize(
    "query",
    [{"lat": 90}, {"lat": -90, "lng": -180}, {"lat": "1e-320", "lng": 0, "radiusKm": "1e-320"}],
    ids=str,
)
def test_extreme_valid_query_finds_nothing(customer, pharmacy, query):
    assert search(customer, **query).json == {"items": [], "totalCount": 0, "nextCursor": None}


def test_bounding_box_uses_the_position_index(context):
    statement = build_search_statement(NearbyQuery(**HANOI, radius_km=3))
    sql = statement.compile(context.session.get_bind(), compile_kwargs={"literal_binds": True})
    context.session.execute(text("SET LOCAL enable_seqscan = off"))

    plan = "\n".join(context.session.scalars(text(f"EXPLAIN {sql}")))

    assert "pharmacies_approved_position" in plan
    assert "Index Cond: (point(lng, lat) <@" in plan
