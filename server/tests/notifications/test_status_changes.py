"""Every status change notifies each person involved exactly once, in their language."""

import pytest
from sqlalchemy import delete

from medivi.localization import Language
from medivi.notifications.models import Notification, NotificationCategory
from medivi_dev.fake_bank import Scenario
from tests.bank_cards.card_payment import start_payment, start_top_up
from tests.notifications import scenarios
from tests.support.clock import move_to_tomorrow
from tests.transfers.factories import NATIONAL_ID

VIETNAMESE_PHRASES = {
    "Payment received": "Đã nhận thanh toán",
    "Money received": "Đã nhận tiền",
    "Card charge moved to your wallet": "Tiền trừ từ thẻ đã vào ví",
    "Payment": "Thanh toán",
    "Transfer": "Chuyển tiền",
    "Top-up": "Nạp tiền",
    "Card load": "Nạp tiền vào thẻ",
    "Card withdrawal": "Rút tiền từ thẻ",
    "Move to wallet": "Chuyển về ví",
    "Payout": "Quyết toán",
    "pending": "đang xử lý",
    "successful": "thành công",
    "failed": "không thành công",
    "reversed": "đã được hoàn lại",
}
REFERENCE_LABELS = {Language.ENGLISH: "Reference: ", Language.VIETNAMESE: "Mã giao dịch: "}

STAFF = ("owner", "accountant")
STAFF_PAID = {role: ["Payment received"] for role in STAFF}
RECIPIENT_PAID = {"recipient": ["Money received"]}

# The scenario, the name of its transaction type, and the titles that each role receives.
REVERSIBLE_CASES = [
    (scenarios.top_up_by_bank_transfer, "Top-up", {"payer": ["Top-up successful"]}),
    (scenarios.top_up_by_bank_card, "Top-up", {"payer": ["Top-up pending", "Top-up successful"]}),
    (scenarios.pay_by_wallet, "Payment", {"payer": ["Payment successful"], **STAFF_PAID}),
    (scenarios.pay_by_health_card, "Payment", {"payer": ["Payment successful"], **STAFF_PAID}),
    (
        scenarios.pay_by_bank_card,
        "Payment",
        {"payer": ["Payment pending", "Payment successful"], **STAFF_PAID},
    ),
    (scenarios.pay_own_pharmacy, "Payment", {**STAFF_PAID, "owner": ["Payment successful"]}),
    (
        scenarios.transfer_to_wallet,
        "Transfer",
        {"payer": ["Transfer successful"], **RECIPIENT_PAID},
    ),
    (
        scenarios.transfer_to_health_card,
        "Transfer",
        {"payer": ["Transfer successful"], **RECIPIENT_PAID},
    ),
    (
        scenarios.transfer_to_verified_id,
        "Transfer",
        {"payer": ["Transfer successful"], **RECIPIENT_PAID},
    ),
    (
        scenarios.transfer_to_id_verified_later,
        "Transfer",
        {"payer": ["Transfer pending", "Transfer successful"], **RECIPIENT_PAID},
    ),
    (scenarios.load_own_card, "Card load", {"payer": ["Card load successful"]}),
    (
        scenarios.load_recipient_card,
        "Card load",
        {role: ["Card load successful"] for role in ("payer", "recipient")},
    ),
    (scenarios.move_card_to_wallet, "Move to wallet", {"payer": ["Move to wallet successful"]}),
]
REVERSIBLE_CASE_IDS = [run.__name__ for run, _, _ in REVERSIBLE_CASES]


@pytest.fixture(params=list(Language))
def parties(request, server, clock):
    # At noon, no scenario crosses midnight and starts a payout by accident.
    move_to_tomorrow(clock, "12:00")
    parties = scenarios.Parties(server, clock, request.param)
    delete_notifications(server)
    return parties


def delete_notifications(server):
    with server.open_context() as context:
        context.session.execute(delete(Notification))


def translate_title(title, language):
    if language is Language.VIETNAMESE:
        for english, vietnamese in VIETNAMESE_PHRASES.items():
            title = title.replace(english, vietnamese)
    return title


def list_money_notifications(parties, role):
    notifications = parties.server.list_rows(
        Notification,
        Notification.user_id == parties.customers[role].user.id,
        Notification.category != NotificationCategory.SYSTEM,
    )
    return sorted(notifications, key=lambda notification: notification.sequence_number)


def assert_notified(parties, titles_by_role):
    """Check every role, after a further run of the jobs that must add nothing."""
    parties.run_jobs_after(minutes=20)
    for role, language in parties.languages.items():
        notifications = list_money_notifications(parties, role)
        expected = [translate_title(title, language) for title in titles_by_role.get(role, [])]
        assert [notification.title for notification in notifications] == expected, role
        for notification in notifications:
            assert notification.transaction_id is not None
            assert REFERENCE_LABELS[language] in notification.body


@pytest.mark.parametrize(("run", "_type", "titles"), REVERSIBLE_CASES, ids=REVERSIBLE_CASE_IDS)
def test_success_notifies_each_party(parties, run, _type, titles):
    run(parties)

    assert_notified(parties, titles)


@pytest.mark.parametrize(("run", "type_name", "titles"), REVERSIBLE_CASES, ids=REVERSIBLE_CASE_IDS)
def test_reversal_notifies_each_party_once(server, parties, run, type_name, titles):
    reference = run(parties)
    delete_notifications(server)

    for _ in range(2):
        server.run_operator_command(f"reverse_transaction('{reference}')")

    assert_notified(parties, {role: [f"{type_name} reversed"] for role in titles})


@pytest.mark.parametrize(
    ("bank_scenario", "outcome"),
    [
        (Scenario.SUCCESS, "successful"),
        (Scenario.REFUSAL, "failed"),
        (Scenario.LOST_RESPONSE, "successful"),
        (Scenario.LOST_REQUEST, "failed"),
    ],
)
@pytest.mark.parametrize(
    ("run", "type_name", "roles"),
    [
        (scenarios.transfer_to_bank_account, "Transfer", ["payer"]),
        (scenarios.transfer_to_bank_card, "Transfer", ["payer"]),
        (scenarios.withdraw_from_card, "Card withdrawal", ["payer"]),
        (scenarios.pay_out_pharmacy, "Payout", STAFF),
    ],
)
def test_bank_outcome_is_notified_after_the_pending_status(
    server, parties, run, type_name, roles, bank_scenario, outcome
):
    scenarios.pay_by_wallet(parties)
    delete_notifications(server)

    run(parties, bank_scenario)
    parties.run_jobs_after(minutes=10)

    titles = [f"{type_name} pending", f"{type_name} {outcome}"]
    assert_notified(parties, dict.fromkeys(roles, titles))


def test_refund_of_an_unclaimed_transfer_notifies_the_sender(parties):
    parties.send_transfer(NATIONAL_ID)

    parties.run_jobs_after(days=7)

    assert_notified(parties, {"payer": ["Transfer pending", "Transfer failed"]})


def test_abandoned_bank_card_payment_does_not_involve_the_staff(parties):
    start_payment(parties.payer, parties.pharmacy)

    parties.run_jobs_after(minutes=15)

    assert_notified(parties, {"payer": ["Payment pending", "Payment failed"]})


def test_cancelled_bank_card_top_up_is_notified_as_failed(parties):
    start_top_up(parties.payer).request_cancellation()

    assert_notified(parties, {"payer": ["Top-up pending", "Top-up failed"]})


def test_bank_card_charge_after_the_failure_notifies_only_the_payer(parties):
    payment = start_payment(parties.payer, parties.pharmacy)
    payment.open_page()
    payment.request_cancellation()

    payment.complete_checkout()

    titles = ["Payment pending", "Payment failed", "Card charge moved to your wallet"]
    assert_notified(parties, {"payer": titles})


@pytest.mark.parametrize(
    ("run", "category"),
    [
        (scenarios.pay_by_wallet, NotificationCategory.WALLET),
        (scenarios.pay_by_health_card, NotificationCategory.CARD),
        (scenarios.pay_by_bank_card, NotificationCategory.BANK_CARD),
        (scenarios.load_own_card, NotificationCategory.CARD),
    ],
)
def test_category_follows_the_means_of_payment(parties, run, category):
    run(parties)

    assert {item.category for item in list_money_notifications(parties, "payer")} == {category}


def test_only_staff_notifications_name_the_pharmacy(parties):
    scenarios.pay_by_bank_card(parties)
    scenarios.pay_out_pharmacy(parties, Scenario.SUCCESS)

    pharmacy_ids = {
        role: {item.pharmacy_id for item in list_money_notifications(parties, role)}
        for role in ("payer", "owner")
    }

    assert pharmacy_ids == {"payer": {None}, "owner": {parties.pharmacy.id}}
