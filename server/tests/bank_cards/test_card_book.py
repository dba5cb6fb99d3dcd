from datetime import timedelta

from sqlalchemy import text

from medivi.bank_cards.card_book import delete_gateway_tokens
from medivi.bank_cards.models import SavedBankCard
from medivi_dev.fake_gateway.cards import REFUSED_CARD, SECOND_SUCCESS_CARD, SUCCESS_CARD
from medivi_dev.fake_gateway.gateway import sign_result
from tests.bank_cards.card_payment import list_saved_cards, post_payment, start_payment


def save_card(customer, pharmacy):
    """Return the saved card's ID and its gateway token."""
    payment = start_payment(customer, pharmacy).complete_checkout()
    return list_saved_cards(customer)[0]["id"], payment.gateway_order.issued_token


def dump_database(context):
    return context.session.scalar(text("SELECT schema_to_xml('public', true, false, '')::text"))


def test_first_success_saves_the_masked_card(customer, payment):
    payment.complete_checkout()

    [card] = list_saved_cards(customer)

    assert (card["maskedPan"], card["bankName"]) == ("9704 •••• •••• 0018", "Vietcombank")
    assert "gatewayTokenRef" not in card


def test_failed_payment_saves_no_card(customer, payment):
    payment.complete_checkout(REFUSED_CARD)

    assert list_saved_cards(customer) == []


def test_same_card_typed_again_adds_no_second_entry(customer, pharmacy):
    card_id, _token = save_card(customer, pharmacy)

    start_payment(customer, pharmacy).complete_checkout()

    assert [card["id"] for card in list_saved_cards(customer)] == [card_id]


def test_same_card_typed_again_replaces_its_token(server, customer, pharmacy, fake_gateway):
    _card_id, old_token = save_card(customer, pharmacy)
    _card_id, new_token = save_card(customer, pharmacy)

    server.run_job(delete_gateway_tokens)

    assert fake_gateway.deleted_tokens == {old_token}
    assert [card.gateway_token_ref for card in server.list_rows(SavedBankCard)] == [new_token]


def test_saved_card_pays_without_a_card_form_or_a_second_entry(customer, pharmacy):
    card_id, _token = save_card(customer, pharmacy)

    payment = start_payment(customer, pharmacy, savedCardId=card_id).complete_checkout()

    assert payment.gateway_order.is_card_saved
    assert payment.get_json()["sourceRef"] == "9704 •••• •••• 0018"
    assert len(list_saved_cards(customer)) == 1


def test_newest_card_is_listed_first(customer, pharmacy):
    for card in (SUCCESS_CARD, SECOND_SUCCESS_CARD):
        start_payment(customer, pharmacy).complete_checkout(card)

    assert [card["bankName"] for card in list_saved_cards(customer)] == [
        "Techcombank",
        "Vietcombank",
    ]


def test_another_user_cannot_list_use_or_delete_the_card(server, customer, pharmacy):
    card_id, _token = save_card(customer, pharmacy)
    stranger = server.create_customer()

    assert list_saved_cards(stranger) == []
    assert (
        post_payment(stranger, pharmacy, savedCardId=card_id).json["code"] == "saved_card_not_found"
    )
    assert stranger.delete(f"/saved-cards/{card_id}").status_code == 404


def test_deleting_a_card_removes_its_gateway_token(server, customer, pharmacy, fake_gateway):
    card_id, token = save_card(customer, pharmacy)

    customer.delete(f"/saved-cards/{card_id}")
    server.run_job(delete_gateway_tokens)

    assert list_saved_cards(customer) == []
    assert fake_gateway.deleted_tokens == {token}


def test_token_deletion_is_retried_after_an_outage(clock, server, customer, pharmacy, fake_gateway):
    card_id, token = save_card(customer, pharmacy)
    fake_gateway.is_available = False
    customer.delete(f"/saved-cards/{card_id}")
    server.run_job(delete_gateway_tokens)

    fake_gateway.is_available = True
    clock.shift(timedelta(minutes=5))
    server.run_job(delete_gateway_tokens)

    assert fake_gateway.deleted_tokens == {token}


def test_token_that_is_saved_again_is_not_deleted(server, customer, pharmacy, fake_gateway):
    card_id, token = save_card(customer, pharmacy)
    customer.delete(f"/saved-cards/{card_id}")
    payment = start_payment(customer, pharmacy)
    payment.charge_card()
    payment.gateway_order.issued_token = token
    payment.send_notification()

    server.run_job(delete_gateway_tokens)

    assert fake_gateway.deleted_tokens == set()


def test_repeated_message_does_not_restore_a_deleted_card(customer, payment):
    payment.complete_checkout()
    customer.delete(f"/saved-cards/{list_saved_cards(customer)[0]['id']}")

    payment.send_notification()

    assert list_saved_cards(customer) == []


def test_card_deleted_before_checkout_falls_back_to_the_card_form(customer, pharmacy):
    card_id, _token = save_card(customer, pharmacy)
    payment = start_payment(customer, pharmacy, savedCardId=card_id)
    customer.delete(f"/saved-cards/{card_id}")

    assert "PURCHASE_WITH_RETURNED_TOKEN" in payment.open_page().text


def test_full_number_is_neither_stored_nor_logged_even_if_the_gateway_sends_it(
    capsys, caplog, context, payment
):
    payment.charge_card()
    result = payment.gateway_order.build_result()
    result["tokenResult"]["card"]["number"] = SUCCESS_CARD.number

    page = payment.return_from_gateway(sign_result(result))

    database_dump, log_output = dump_database(context), "".join([*capsys.readouterr(), caplog.text])
    assert "9704 •••• •••• 0018" in database_dump
    assert "/checkout/" in log_output
    assert SUCCESS_CARD.number not in database_dump + log_output + page.text
