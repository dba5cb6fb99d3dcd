"""Nobody but a pharmacy's current staff reads or changes anything of it."""

import re

import pytest

from medivi.features import FEATURES
from medivi.pharmacies.models import PharmacyStaff
from tests.pharmacies.staff_client import StaffClient, build_documents
from tests.uploads.factories import create_upload

PREFIX = "/pharmacies/{pharmacy_id}/"
STAFF_ROUTES = [
    route
    for feature in FEATURES
    for router in feature.routers
    for route in router.routes
    if route.path.startswith(PREFIX)
]
READ_PATHS = [route.path.removeprefix(PREFIX) for route in STAFF_ROUTES if route.method == "GET"]
WRITE_BODIES = {
    "revisions": {"details": {"name": "Nhà thuốc Mới"}},
    "staff": {"phone": "0988777666", "role": "owner"},
    "staff/{staff_id}/remove": {},
    "payment-requests": {"amount": 50_000},
    "complaints": {"text": "Sai số tiền"},
}


@pytest.fixture
def record_ids(server, owner, customer, pharmacy):
    documents = build_documents(owner.customer)
    owner.post("revisions", {"documents": documents})
    complaint = {"text": "Thiếu tiền", "photoId": str(create_upload(owner.customer))}
    return {
        "upload_id": documents["licenceImageId"],
        "transaction_id": customer.pay(pharmacy, 50_000).json["id"],
        "request_id": owner.post("payment-requests", {"amount": 50_000}).json["id"],
        "complaint_id": owner.post("complaints", complaint).json["id"],
        "staff_id": server.list_rows(PharmacyStaff, PharmacyStaff.role == "owner")[0].id,
    }


@pytest.fixture
def rival(server):
    customer = server.create_customer()
    return StaffClient(customer, server.create_pharmacy(owner=customer))


@pytest.fixture(params=["staff of another pharmacy", "removed staff"])
def outsider(request, record_ids, owner, accountant, rival, pharmacy):
    if request.param == "removed staff":
        owner.remove_member(accountant)
        return accountant
    return StaffClient(rival.customer, pharmacy)


def collect_read_statuses(client, paths, record_ids):
    return {client.get(path.format(**record_ids)).status_code for path in paths}


def test_staff_can_read_every_route(accountant, record_ids):
    assert collect_read_statuses(accountant, READ_PATHS, record_ids) == {200}


def test_outsider_can_read_no_route(outsider, record_ids):
    assert collect_read_statuses(outsider, READ_PATHS, record_ids) == {404}


def test_outsider_can_write_no_route(outsider, record_ids):
    paths = [route.path.removeprefix(PREFIX) for route in STAFF_ROUTES if route.method != "GET"]

    statuses = {
        outsider.post_confirmed(path.format(**record_ids), **WRITE_BODIES[path]).status_code
        for path in paths
    }

    assert statuses == {404}


def test_outsider_cannot_read_the_payment_as_a_transaction(outsider, record_ids):
    response = outsider.customer.get(f"/transactions/{record_ids['transaction_id']}")

    assert response.status_code == 404


def test_records_cannot_be_read_through_the_readers_own_pharmacy(rival, record_ids):
    record_paths = [path for path in READ_PATHS if re.search(r"\{\w+\}", path)]

    assert collect_read_statuses(rival, record_paths, record_ids) == {404}


def test_removed_staff_are_not_notified_of_payments(owner, accountant, customer, pharmacy):
    owner.remove_member(accountant)

    customer.pay(pharmacy, 50_000)

    assert accountant.list_notification_titles() == []
