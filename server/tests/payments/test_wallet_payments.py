import pytest

from medivi.ledger.models import Transaction
from medivi.pharmacies.models import PharmacyStatus
from medivi.qr.vietqr import build_vietqr_payload


def test_payment_moves_the_amount_from_the_wallet_to_the_pharmacy(server, customer, pharmacy):
    customer.pay(pharmacy, 186_000)

    assert customer.get_balance() == 814_000
    assert server.get_balance(pharmacy.account_id) == 186_000


def test_payment_returns_the_receipt(customer, pharmacy):
    receipt = customer.pay(pharmacy, 186_000, note="  Đơn thuốc\n1042 ").json

    expected = {
        "status": "success",
        "direction": "out",
        "amount": 186_000,
        "fee": 0,
        "note": "Đơn thuốc 1042",
        "counterpartyName": pharmacy.name,
        "balanceAfter": 814_000,
    }
    assert receipt.items() >= expected.items()


def test_payment_is_the_newest_row_of_the_statement(customer, pharmacy):
    receipt = customer.pay(pharmacy, 186_000).json

    assert customer.list_transactions()[0] == receipt


def test_pharmacy_staff_see_the_payer_only_masked(server, customer):
    owner = server.create_customer()
    receipt = customer.pay(server.create_pharmacy(owner), 186_000).json

    response = owner.get(f"/transactions/{receipt['id']}")

    assert response.json["counterpartyName"] == "NG*** HƯỜNG"
    assert customer.user.wallet_account_no not in response.text


def test_pharmacy_code_is_accepted_with_spaces(customer, pharmacy):
    typed_code = f" {pharmacy.code[:4]} {pharmacy.code[4:]} "

    assert customer.pay(pharmacy, 5_000, pharmacyCode=typed_code).status_code == 200


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (PharmacyStatus.PENDING, "pharmacy_not_approved"),
        (PharmacyStatus.REJECTED, "pharmacy_not_approved"),
        (PharmacyStatus.SUSPENDED, "pharmacy_suspended"),
    ],
)
def test_only_an_approved_pharmacy_is_paid(server, customer, status, expected_code):
    response = customer.pay(server.create_pharmacy(status=status), 5_000)

    assert response.json["code"] == expected_code


def test_amount_embedded_in_the_code_cannot_be_changed(customer, pharmacy):
    payload = f"medivi://pay?pharmacy={pharmacy.code}&amount=186000"

    assert customer.pay(pharmacy, 18_600, qrPayload=payload).json["code"] == "qr_payload_mismatch"


def test_payee_of_the_code_cannot_be_changed(server, customer, pharmacy):
    payload = f"medivi://pay?pharmacy={server.create_pharmacy().code}"

    assert customer.pay(pharmacy, 5_000, qrPayload=payload).json["code"] == "qr_payload_mismatch"


def test_vietqr_of_a_shared_account_pays_the_chosen_branch(server, customer, pharmacy):
    branch = server.create_pharmacy(bank_account_no=pharmacy.bank_account_no)
    payload = build_vietqr_payload(pharmacy.bank_bin, pharmacy.bank_account_no, 5_000)

    customer.pay(branch, 5_000, qrPayload=payload)

    assert server.get_balance(branch.account_id) == 5_000


@pytest.mark.parametrize("amount", [-1, 10**30, 1000.5, "5000", True, None])
def test_malformed_amount_is_refused(server, customer, pharmacy, amount):
    response = customer.pay(pharmacy, amount)

    assert (response.status_code, response.json["field"]) == (422, "amount")
    assert server.count_rows(Transaction, Transaction.type == "pay") == 0


def test_overlong_note_is_refused_with_the_limit(customer, pharmacy):
    error = customer.pay(pharmacy, 5_000, note="a" * 141).json

    assert (error["code"], error["limit"]) == ("text_too_long", 140)
