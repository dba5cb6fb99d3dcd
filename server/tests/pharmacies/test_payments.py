from datetime import timedelta

from tests.bank_cards.card_payment import start_payment
from tests.pharmacies.staff_client import reverse_payment


def list_amounts(staff, **query):
    return [payment["amount"] for payment in staff.get("payments", **query).json["items"]]


def test_row_has_the_amount_time_and_reference_of_the_payers_receipt(
    accountant, customer, pharmacy
):
    receipt = customer.pay(pharmacy, 186_000).json

    [row] = accountant.get("payments", segment="walletOrCard").json["items"]

    fields = ("id", "amount", "createdAt", "reference", "status")
    assert [row[field] for field in fields] == [receipt[field] for field in fields]


def test_payer_is_masked(owner, customer, pharmacy):
    customer.pay(pharmacy, 186_000)

    [row] = owner.get("payments").json["items"]

    assert row["payerName"] == "NG*** HƯỜNG"
    assert row["payerDetail"] == f"•••• {customer.user.wallet_account_no[-4:]}"


def test_segments_separate_bank_cards_from_wallets(owner, customer, pharmacy):
    customer.pay(pharmacy, 10_000)
    start_payment(customer, pharmacy, 20_000).complete_checkout()

    assert list_amounts(owner, segment="walletOrCard") == [10_000]
    assert list_amounts(owner, segment="bankCard") == [20_000]
    assert owner.get("payments/totals", segment="bankCard").json == {"amount": 20_000, "count": 1}
    assert owner.get("summary").json["today"] == {"amount": 30_000, "count": 2}


def test_unfinished_bank_card_payment_is_not_listed(owner, customer, pharmacy):
    start_payment(customer, pharmacy, 20_000)

    assert list_amounts(owner) == []


def test_date_filter_ends_at_midnight_in_vietnam(owner, customer, pharmacy, set_time):
    first_day = set_time(1, "23:59:59")
    customer.pay(pharmacy, 10_000)
    second_day = set_time(2, "00:00:00")
    customer.pay(pharmacy, 20_000)

    assert list_amounts(owner, startDate=first_day, endDate=first_day) == [10_000]
    assert list_amounts(owner, startDate=second_day, endDate=second_day) == [20_000]


def test_payment_made_between_two_pages_shifts_no_row(owner, customer, pharmacy):
    for amount in (1_000, 2_000, 3_000):
        customer.pay(pharmacy, amount)
    first_page = owner.get("payments", limit=2).json
    customer.pay(pharmacy, 4_000)

    assert list_amounts(owner, limit=2, cursor=first_page["nextCursor"]) == [1_000]


def test_reversed_payment_stays_listed_and_leaves_the_totals(server, owner, customer, pharmacy):
    reverse_payment(server, customer.pay(pharmacy, 10_000))

    assert [row["status"] for row in owner.get("payments").json["items"]] == ["reversed"]
    assert owner.get("payments/totals").json == {"amount": 0, "count": 0}


def test_summary_announces_only_payments_that_just_arrived(
    server, owner, customer, pharmacy, clock
):
    customer.pay(pharmacy, 10_000)
    clock.shift(timedelta(minutes=2))
    customer.pay(pharmacy, 20_000)
    reverse_payment(server, customer.pay(pharmacy, 30_000))

    recent_payments = owner.get("summary").json["recentPayments"]

    assert [payment["amount"] for payment in recent_payments] == [20_000]
