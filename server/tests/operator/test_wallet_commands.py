import pytest
from sqlalchemy.exc import DBAPIError

from medivi.features import OPERATOR_COMMANDS
from medivi.notifications.models import Notification
from medivi.operator.runner import create_command_job
from tests.support.concurrency import run_concurrently


def credit_topup(server, customer, amount=50_000, bank_reference="FT001"):
    account_no = customer.user.wallet_account_no
    return server.run_operator_command(
        f"credit_topup('{account_no}', {amount}, '{bank_reference}')"
    )


def reverse(server, reference):
    return server.run_operator_command(f"reverse_transaction('{reference}')")


def test_topup_credits_the_wallet(server, customer):
    credit_topup(server, customer)

    assert customer.get_balance() == 1_050_000


def test_bank_reference_is_credited_once_in_any_spelling(server, customer):
    credit_topup(server, customer)

    command = credit_topup(server, customer, bank_reference=" ft001 ")

    assert "already credited" in command.outcome
    assert customer.get_balance() == 1_050_000


def test_bank_reference_of_a_reversed_topup_can_be_credited_again(server, customer):
    credit_topup(server, customer)
    reverse(server, customer.list_transactions()[0]["reference"])

    assert credit_topup(server, customer).status == "succeeded"


def test_unknown_wallet_is_named_in_the_log(server):
    server.run_operator_command("lock_wallet('6000000000')")

    (row,) = server.query_as_operator("SELECT status, outcome FROM operator.command_log")
    assert row == {"status": "failed", "outcome": "no wallet has account_no=6000000000"}


@pytest.mark.parametrize("arguments", ["'6', -5, 'FT'", "'6', 5000, ' '", "NULL, 5000, 'FT'"])
def test_invalid_argument_is_refused_at_once(server, arguments):
    with pytest.raises(DBAPIError, match="invalid argument"):
        server.query_as_operator(f"SELECT operator.credit_topup({arguments})")


def test_two_workers_run_each_command_once_and_in_order(server, customer):
    for index in range(10):
        server.query_as_operator(
            f"SELECT operator.credit_topup('{customer.user.wallet_account_no}', "
            f"{1_000 + index}, 'FT{index}')"
        )
    job = create_command_job(OPERATOR_COMMANDS)

    run_concurrently([lambda: server.run_job(job.run)] * 2)

    amounts = [item["amount"] for item in customer.list_transactions()]
    assert amounts == [*range(1_009, 999, -1), 1_000_000]


def test_new_limits_apply_to_the_next_payment(server, customer, pharmacy):
    account_no = customer.user.wallet_account_no
    server.run_operator_command(f"set_wallet_limits('{account_no}', 200000, 500000, 900000)")

    assert customer.pay(pharmacy, 300_000).json["code"] == "per_transaction_limit_exceeded"


def test_locked_wallet_refuses_debits(server, customer, pharmacy):
    server.run_operator_command(f"lock_wallet('{customer.user.wallet_account_no}')")

    assert customer.pay(pharmacy, 5_000).json["code"] == "wallet_locked"


def test_locked_wallet_accepts_credits(server, customer):
    server.run_operator_command(f"lock_wallet('{customer.user.wallet_account_no}')")

    assert credit_topup(server, customer).status == "succeeded"


def test_unlocked_wallet_pays_again(server, customer, pharmacy):
    server.run_operator_command(f"lock_wallet('{customer.user.wallet_account_no}')")
    server.run_operator_command(f"unlock_wallet('{customer.user.wallet_account_no}')")

    assert customer.pay(pharmacy, 5_000).json["status"] == "success"


def test_reversal_returns_the_money_and_the_limit(server, customer, pharmacy):
    reference = customer.pay(pharmacy, 5_000).json["reference"]

    reverse(server, reference.lower().replace("-", ""))

    wallet = customer.get("/wallet").json
    assert (wallet["balance"], wallet["usedToday"]) == (1_000_000, 0)


def test_reversal_notifies_the_payer(server, customer, pharmacy):
    reverse(server, customer.pay(pharmacy, 5_000).json["reference"])

    assert server.count_rows(Notification, Notification.title == "Payment reversed") == 1


def test_transaction_is_reversed_once(server, customer, pharmacy):
    reference = customer.pay(pharmacy, 5_000).json["reference"]
    reverse(server, reference)

    assert "status=reversed" in reverse(server, reference).outcome


def test_spent_topup_cannot_be_reversed(server, customer, pharmacy):
    reference = customer.list_transactions()[0]["reference"]
    customer.pay(pharmacy, 5_000)

    assert "balance=995000, less than amount=1000000" in reverse(server, reference).outcome
