from datetime import timedelta

import pytest

from medivi.auth.models import OtpChallenge, User
from tests.support.clients import ApiClient
from tests.support.concurrency import run_concurrently
from tests.support.sms import get_other_code, read_sms_code

PHONE = "+84912345678"


def request_code(server, phone=PHONE, **options):
    return server.anonymous.post("/auth/otp/request", {"phone": phone}, **options)


def verify_code(server, code, phone=PHONE):
    return server.anonymous.post("/auth/otp/verify", {"phone": phone, "code": code})


def sign_in(server):
    request_code(server)
    session = verify_code(server, read_sms_code(server, PHONE)).json
    return ApiClient(server.app, session["sessionToken"])


@pytest.fixture
def code(server):
    request_code(server)
    return read_sms_code(server, PHONE)


def test_first_sign_in_creates_an_empty_wallet(server):
    wallet = sign_in(server).get("/wallet").json

    assert (wallet["balance"], wallet["status"], len(wallet["accountNo"])) == (0, "active", 10)


def test_two_spellings_of_a_phone_are_one_user(server, code):
    existing = server.create_customer(phone=PHONE)

    session = verify_code(server, code, phone="0912 345 678").json

    assert session["user"]["id"] == str(existing.user.id)


def test_landline_gets_a_message_beside_the_field(server):
    error = request_code(server, "02438291291").json

    assert (error["code"], error["field"]) == ("invalid_phone", "phone")


def test_code_is_stored_only_as_a_digest(server, code):
    assert code.encode() not in server.list_rows(OtpChallenge)[0].code_digest


def test_code_is_single_use_under_concurrency(server, code):
    responses = run_concurrently([lambda: verify_code(server, code)] * 10)

    assert sorted(response.status_code for response in responses) == [200] + [422] * 9
    assert server.count_rows(User) == 1


def test_code_expires_after_five_minutes(server, clock, code):
    clock.shift(timedelta(minutes=5))

    assert verify_code(server, code).json["code"] == "otp_expired"


def test_wrong_code_reports_the_remaining_attempts(server, code):
    response = verify_code(server, get_other_code(code))

    assert (response.status_code, response.json["remainingAttempts"]) == (422, 4)


def test_five_wrong_codes_void_the_right_one(server, code):
    run_concurrently([lambda: verify_code(server, get_other_code(code))] * 5)

    assert verify_code(server, code).json["code"] == "otp_expired"


def test_resend_is_refused_for_sixty_seconds(server, clock, code):
    clock.shift(timedelta(seconds=45))

    response = request_code(server)

    assert (response.status_code, response.json["retryAfterSeconds"]) == (429, 15)


def test_phone_quota_limits_the_messages_of_a_day(server, clock):
    for _ in range(11):
        response = request_code(server)
        clock.shift(timedelta(seconds=61))

    assert response.json["code"] == "rate_limited"
    assert len(server.fakes.sms.messages) == 10


def test_ip_quota_covers_different_phones(server):
    server.override_settings(otp_hourly_quota_per_ip=2)

    statuses = [request_code(server, f"091234567{digit}").status_code for digit in range(3)]

    assert statuses == [200, 200, 429]


def test_failed_sms_can_be_requested_again_at_once(server):
    server.fakes.sms.is_available = False
    assert request_code(server).json["code"] == "sms_unavailable"
    server.fakes.sms.is_available = True

    assert request_code(server).status_code == 200


def test_sms_follows_the_stored_language(server):
    server.create_customer(phone=PHONE).patch("/me", {"language": "vi"})

    request_code(server, headers={"Accept-Language": "en"})

    assert "mã đăng nhập" in server.fakes.sms.messages[0].text


def test_signing_in_revokes_the_previous_session(server):
    first_session = server.create_customer(phone=PHONE)

    sign_in(server)

    assert first_session.get("/me").status_code == 401


def test_signing_out_revokes_the_session(customer):
    customer.post("/auth/sign-out")

    assert customer.get("/me").status_code == 401


def test_session_expires_after_thirty_days(clock, customer):
    clock.shift(timedelta(days=30, seconds=1))

    assert customer.get("/me").status_code == 401


@pytest.mark.parametrize("token", ["garbage", "a.b.c", "é"])
def test_malformed_token_is_a_401(server, token):
    assert ApiClient(server.app, token).get("/me").json["code"] == "invalid_session"


def test_name_is_stored_in_nfc_with_single_spaces(customer):
    user = customer.patch("/me", {"fullName": "  Le\u0302   Lan "}).json

    assert user["fullName"] == "Lê Lan"
