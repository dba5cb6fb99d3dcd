from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.ledger import post_wallet_payment, set_wallet_limits

# 23:59:59 in Vietnam.
LAST_SECOND_OF_JANUARY = datetime(2027, 1, 31, 16, 59, 59, tzinfo=UTC)


def test_fifty_concurrent_debits_with_funds_for_ten_post_exactly_ten(server, customer, pharmacy):
    results = run_concurrently(
        [lambda: post_wallet_payment(server, customer, pharmacy, 100_000)] * 50
    )

    assert Counter(results) == {"success": 10, "insufficient_balance": 40}
    assert (customer.get_balance(), server.get_balance(pharmacy.account_id)) == (0, 1_000_000)


def test_daily_limit_is_exact_under_concurrency(server, customer, pharmacy):
    set_wallet_limits(server, customer, daily=70_000)

    results = run_concurrently(
        [lambda: post_wallet_payment(server, customer, pharmacy, 10_000)] * 50
    )

    assert Counter(results) == {"success": 7, "daily_limit_exceeded": 43}


def test_amount_below_one_thousand_is_refused(customer, pharmacy):
    assert customer.pay(pharmacy, 999).json["code"] == "amount_below_minimum"


def test_per_transaction_refusal_names_the_limit(server, customer, pharmacy):
    set_wallet_limits(server, customer, per_tx=200_000)

    error = customer.pay(pharmacy, 200_001).json

    assert error["message"] == "Your limit is 200,000\u00a0₫ per transaction."


def test_daily_refusal_reports_what_remains(server, customer, pharmacy):
    set_wallet_limits(server, customer, daily=300_000)
    customer.pay(pharmacy, 250_000)

    error = customer.pay(pharmacy, 50_001).json

    assert (error["limit"], error["remaining"]) == (300_000, 50_000)


def test_monthly_limit_spans_days(server, clock, customer, pharmacy):
    set_wallet_limits(server, customer, monthly=100_000)
    clock.move_to(LAST_SECOND_OF_JANUARY - timedelta(days=5))
    post_wallet_payment(server, customer, pharmacy, 100_000)

    clock.move_to(LAST_SECOND_OF_JANUARY)

    assert post_wallet_payment(server, customer, pharmacy, 1_000) == "monthly_limit_exceeded"


@pytest.mark.parametrize("period", ["daily", "monthly"])
def test_limit_resets_at_midnight_vietnam_time(server, clock, customer, pharmacy, period):
    set_wallet_limits(server, customer, **{period: 100_000})
    clock.move_to(LAST_SECOND_OF_JANUARY)
    post_wallet_payment(server, customer, pharmacy, 100_000)
    result_before_midnight = post_wallet_payment(server, customer, pharmacy, 1_000)

    clock.shift(timedelta(seconds=1))

    assert result_before_midnight == f"{period}_limit_exceeded"
    assert post_wallet_payment(server, customer, pharmacy, 100_000) == "success"


def test_wallet_reports_what_was_used_today(customer, pharmacy):
    customer.pay(pharmacy, 186_000)

    assert customer.get("/wallet").json["usedToday"] == 186_000
