from medivi.check_digits import append_check_digit
from medivi.phones import parse_phone
from medivi.qr.vietqr import parse_vietqr_payload


def test_check_digit_follows_luhn():
    assert append_check_digit("7992739871") == "79927398713"


def test_wallet_number_cannot_be_read_as_a_phone(customer):
    assert parse_phone(customer.get("/wallet").json["accountNo"]) is None


def test_top_up_code_names_the_wallet_in_its_note(customer):
    instructions = customer.get("/wallet/top-up").json

    code = parse_vietqr_payload(instructions["qrPayload"])

    assert (code.number, code.note) == (instructions["accountNo"], customer.user.wallet_account_no)
