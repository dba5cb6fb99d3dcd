import unicodedata

import pytest

from medivi.mail.models import OutboxMessage
from medivi.pharmacies.models import Pharmacy
from tests.pharmacies.staff_client import (
    LOCATION,
    StaffClient,
    approve_latest_revision,
    build_documents,
    build_registration,
    register_pharmacy,
    reject_latest_revision,
)
from tests.support.concurrency import run_concurrently


@pytest.fixture
def applicant(server):
    return register_pharmacy(server, server.create_customer())


def test_registration_creates_a_pending_pharmacy_owned_by_the_user(applicant):
    profile = applicant.get("profile").json

    assert (profile["status"], profile["role"]) == ("pending", "owner")
    assert applicant.customer.get("/me/pharmacies").json["items"][0]["id"] == profile["id"]


def test_account_holder_comes_from_the_bank(server, customer, fake_bank):
    fake_bank.holder_names["0011002345678"] = "LE HONG PHUC"

    profile = register_pharmacy(server, customer).get("profile").json

    assert profile["receivingAccount"]["holderName"] == "LE HONG PHUC"


def test_pasted_details_are_normalised(server, customer):
    name = unicodedata.normalize("NFD", "  Nhà thuốc\n Sen Biếc ")
    details = {"name": name, "contactPhone": "(024) 3828.1234", "openingHours": " "}
    customer.post("/pharmacies", build_registration(customer, details=details))

    profile = StaffClient(customer, server.list_rows(Pharmacy)[0]).get("profile").json

    assert profile["details"] == {
        "name": "Nhà thuốc Sen Biếc",
        "contactPhone": "02438281234",
        "openingHours": None,
    }


@pytest.mark.parametrize(
    ("sections", "expected_field"),
    [
        ({"details": {"name": " "}}, "details.name"),
        ({"location": LOCATION | {"provinceCode": "02"}}, "location.provinceCode"),
        ({"location": LOCATION | {"lat": 105.85, "lng": 21.03}}, "location.lat"),
        ({"receivingAccount": {"bankBin": "970436", "accountNo": "00119404"}}, "accountNo"),
    ],
)
def test_invalid_registration_names_the_field(server, customer, sections, expected_field):
    response = customer.post("/pharmacies", build_registration(customer, **sections))

    assert (response.status_code, response.json["field"]) == (422, expected_field)
    assert server.count_rows(Pharmacy) == 0


def test_another_users_photos_are_refused(server, customer):
    documents = build_documents(server.create_customer())

    response = customer.post("/pharmacies", build_registration(customer, documents=documents))

    assert response.json["code"] == "upload_not_found"


def test_repeated_registration_creates_one_pharmacy(server, customer):
    body = build_registration(customer)

    responses = run_concurrently([lambda: customer.post("/pharmacies", body)] * 4)

    assert {response.json["id"] for response in responses} == {
        str(pharmacy.id) for pharmacy in server.list_rows(Pharmacy)
    }
    assert server.count_rows(Pharmacy) == 1


def test_operator_is_mailed_links_to_both_documents(server, applicant):
    [mail] = server.list_rows(OutboxMessage)

    links = [word for word in mail.body.split() if word.startswith("http")]

    assert mail.subject == "[Medivi] Pharmacy registration: Nhà thuốc Sen Biếc"
    assert [server.anonymous.get(link, buffered=True).status_code for link in links] == [200, 200]


def test_pharmacy_becomes_payable_on_approval(server, customer, applicant):
    assert customer.pay(applicant.pharmacy, 50_000).json["code"] == "pharmacy_not_approved"

    approve_latest_revision(server)

    assert customer.pay(applicant.pharmacy, 50_000).json["status"] == "success"
    assert "Pharmacy approved" in applicant.list_notification_titles()


def test_rejection_shows_its_reason(server, applicant):
    reject_latest_revision(server, "The licence is unreadable")

    profile = applicant.get("profile").json

    assert profile["status"] == "rejected"
    assert profile["review"]["rejectionReason"] == "The licence is unreadable"


def test_corrected_registration_is_pending_again(server, applicant):
    reject_latest_revision(server, "The licence is unreadable")

    profile = applicant.post("revisions", {"documents": build_documents(applicant.customer)}).json

    assert (profile["status"], profile["review"]["status"]) == ("pending", "pending")
