import json

import pytest
from sqlalchemy import text

from medivi.logs import configure_logging
from medivi_dev.customers import PIN


@pytest.fixture
def read_log(server, capsys):
    """Return a function that runs an action and returns the log that it wrote."""

    def run_and_read(action):
        configure_logging("info")
        action()
        return capsys.readouterr().err

    return run_and_read


def test_health_route_needs_no_session(server):
    assert server.anonymous.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [("en-US,en;q=0.9", "Unsupported code"), ("vi-VN", "Mã không được hỗ trợ"), ("fr", "Mã không")],
)
def test_message_follows_accept_language(customer, accept_language, expected):
    headers = {"Accept-Language": accept_language}

    error = customer.post("/qr/resolve", {"payload": "x"}, headers=headers).json

    assert error["message"].startswith(expected)


def test_oversized_body_is_refused_with_the_limit(customer):
    response = customer.post("/qr/resolve", {"payload": "x" * 70_000})

    assert (response.status_code, response.json["limit"]) == (413, 65_536)


def test_unknown_route_is_a_json_404(customer):
    assert customer.get("/unknown").json["code"] == "not_found"


def test_log_line_carries_the_request_id_of_the_response(customer, read_log):
    responses = []

    log = read_log(lambda: responses.append(customer.get("/wallet")))

    assert json.loads(log)["request_id"] == responses[0].headers["X-Request-Id"]


def test_payment_logs_no_secret(customer, pharmacy, read_log):
    log = read_log(lambda: customer.pay(pharmacy, 5_000))

    assert '"route": "/payments"' in log
    assert not any(secret in log for secret in (PIN, customer.session_token, customer.user.phone))


def test_unexpected_error_is_logged_without_its_text(customer, read_log, monkeypatch):
    def fail_in_database(context, _user):
        context.session.execute(text("SELECT CAST(:value AS int)"), {"value": "private-value"})

    monkeypatch.setattr("medivi.wallets.service.get_wallet", fail_in_database)

    log = read_log(lambda: customer.get("/wallet"))

    assert '"exception_type": "InvalidTextRepresentation"' in log
    assert "private-value" not in log
