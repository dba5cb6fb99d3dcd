import pytest

from medivi.pharmacies.models import PharmacyStatus


def test_listing_has_only_public_fields(customer, pharmacy):
    assert customer.get(f"/pharmacy-listings/{pharmacy.code}").json == {
        "id": str(pharmacy.id),
        "code": pharmacy.code,
        "name": pharmacy.name,
        "address": pharmacy.address,
        "lat": pharmacy.lat,
        "lng": pharmacy.lng,
        "contactPhone": None,
        "openingHours": None,
        "acceptedMethods": ["wallet", "card", "bankCard"],
    }


@pytest.mark.parametrize(
    "status", [PharmacyStatus.PENDING, PharmacyStatus.REJECTED, PharmacyStatus.SUSPENDED]
)
def test_unapproved_pharmacy_has_no_listing(server, customer, status):
    pharmacy = server.create_pharmacy(status=status)

    assert customer.get(f"/pharmacy-listings/{pharmacy.code}").status_code == 404
