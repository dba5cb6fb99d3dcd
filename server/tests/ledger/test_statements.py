from datetime import UTC, datetime, timedelta

import pytest

from tests.support.ledger import post_wallet_payment

# 23:59:59 on 9 January in Vietnam.
BEFORE_MIDNIGHT = datetime(2027, 1, 9, 16, 59, 59, tzinfo=UTC)


@pytest.fixture
def customer(server, clock, pharmacy):
    """A top-up and a payment of 11,000 on 9 January, and a payment of 22,000 on 10 January."""
    clock.move_to(BEFORE_MIDNIGHT)
    customer = server.create_customer(balance=500_000)
    post_wallet_payment(server, customer, pharmacy, 11_000)
    clock.shift(timedelta(seconds=1))
    post_wallet_payment(server, customer, pharmacy, 22_000)
    return customer


def list_amounts(customer, **query):
    return [item["amount"] for item in customer.list_transactions(**query)]


def test_statement_lists_the_newest_first(customer):
    assert list_amounts(customer) == [22_000, 11_000, 500_000]


def test_date_range_is_inclusive_in_vietnam_time(customer):
    assert list_amounts(customer, startDate="2027-01-09", endDate="2027-01-09") == [11_000, 500_000]


def test_type_filter_keeps_one_type(customer):
    assert list_amounts(customer, type="topup") == [500_000]


def test_new_payment_does_not_shift_the_next_page(server, customer, pharmacy):
    cursor = customer.get("/transactions?limit=2").json["nextCursor"]
    post_wallet_payment(server, customer, pharmacy, 33_000)

    page = customer.get(f"/transactions?limit=2&cursor={cursor}").json

    assert ([item["amount"] for item in page["items"]], page["nextCursor"]) == ([500_000], None)


def test_totals_follow_the_filter(customer):
    totals = customer.get("/transactions/totals?endDate=2027-01-09").json

    assert (totals["moneyIn"], totals["moneyOut"]) == (500_000, 11_000)


@pytest.mark.parametrize(
    "query",
    [
        "cursor=x",
        "limit=0",
        "type=gift",
        "endDate=31/01",
        "startDate=2027-01-10&endDate=2027-01-09",
    ],
)
def test_malformed_query_is_refused(customer, query):
    assert customer.get(f"/transactions?{query}").json["code"] == "invalid_request"


def test_statement_holds_nothing_of_another_user(server, customer):
    assert server.create_customer().list_transactions() == []


def test_transaction_of_another_user_is_not_found(server, customer):
    transaction_id = customer.list_transactions()[0]["id"]

    assert server.create_customer().get(f"/transactions/{transaction_id}").status_code == 404
