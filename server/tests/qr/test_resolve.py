from datetime import timedelta

import pytest

from medivi.pharmacies.models import PharmacyStatus
from tests.qr.payloads import build_payload


def resolve(customer, payload):
    return customer.post("/qr/resolve", {"payload": payload}).json


def test_medivi_code_gives_the_pharmacy_amount_and_note(customer, pharmacy):
    result = resolve(customer, f"medivi://pay?pharmacy={pharmacy.code}&amount=186000&note=Don+1042")

    assert (result["kind"], result["amount"], result["note"]) == ("pharmacy", 186_000, "Don 1042")


def test_typed_code_is_accepted_with_separators(customer, pharmacy):
    result = resolve(customer, f" {pharmacy.code[:4]}-{pharmacy.code[4:]}\n")

    assert result["pharmacies"][0]["name"] == pharmacy.name


def test_unknown_pharmacy_code_has_its_own_message(customer):
    assert resolve(customer, "99999999")["code"] == "pharmacy_not_found"


def test_payee_name_never_comes_from_the_code(customer, pharmacy):
    payload = build_payload(("59", "FORGED NAME"), number=pharmacy.bank_account_no)

    assert resolve(customer, payload)["pharmacies"][0]["name"] == pharmacy.name


def test_shared_account_lists_every_approved_branch(server, customer, pharmacy):
    server.create_pharmacy(bank_account_no=pharmacy.bank_account_no)
    server.create_pharmacy(bank_account_no=pharmacy.bank_account_no, status=PharmacyStatus.PENDING)

    assert len(resolve(customer, build_payload(number=pharmacy.bank_account_no))["pharmacies"]) == 2


def test_vietqr_of_a_suspended_pharmacy_is_refused(server, customer):
    pharmacy = server.create_pharmacy(status=PharmacyStatus.SUSPENDED)

    result = resolve(customer, build_payload(number=pharmacy.bank_account_no))

    assert result["code"] == "pharmacy_suspended"


def test_unapproved_registration_does_not_block_transfers_to_its_account(server, customer):
    pharmacy = server.create_pharmacy(status=PharmacyStatus.PENDING)

    result = resolve(customer, build_payload(number=pharmacy.bank_account_no))

    assert (result["kind"], result["accountNo"]) == ("bankAccount", pharmacy.bank_account_no)


def test_card_code_gives_the_card_number(customer):
    result = resolve(customer, build_payload(number="9704360000001234", service="QRIBFTTC"))

    assert (result["kind"], result["cardNo"]) == ("bankCard", "9704360000001234")


@pytest.mark.parametrize("service", ["QRPUSH", None])
def test_merchant_id_of_no_pharmacy_is_unsupported(customer, service):
    assert resolve(customer, build_payload(service=service))["code"] == "unsupported_qr_payload"


def test_embedded_amount_below_the_minimum_has_its_own_message(customer):
    assert resolve(customer, build_payload(("54", "500")))["code"] == "amount_below_minimum"


@pytest.mark.parametrize(
    "payload",
    [
        "https://example.com/menu",
        "medivi://pay?amount=5000",
        "medivi://pay?pharmacy=10000008&amount=50.000",
        "medivi://pay?pharmacy=10000008&amount=5000&amount=9000",
        "medivi://pay?pharmacy=10000008&note=%00",
        "medivi://pay?request=1b671a64-40d5-491e-99b0-da01ff1f3341",
        "",
    ],
)
def test_anything_else_is_an_unsupported_code(customer, payload):
    assert resolve(customer, payload)["message"] == "Unsupported code"


def test_recent_amounts_cover_the_last_five_minutes(clock, customer, pharmacy):
    customer.pay(pharmacy, 11_000)
    clock.shift(timedelta(minutes=4))
    customer.pay(pharmacy, 22_000)
    clock.shift(timedelta(minutes=2))

    assert resolve(customer, pharmacy.code)["pharmacies"][0]["recentAmounts"] == [22_000]
