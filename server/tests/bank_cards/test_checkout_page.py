from datetime import timedelta

import pytest

from medivi.localization import Language
from medivi_dev.fake_gateway.cards import REFUSED_CARD, SLOW_CARD, SUCCESS_CARD
from tests.bank_cards.card_payment import list_saved_cards, start_payment, start_top_up
from tests.support.concurrency import run_concurrently


def test_page_embeds_the_gateway_widget_and_has_no_field_of_its_own(payment):
    page = payment.open_page().text

    assert "napas.paymentpage.min.js" in page
    assert 'orderAmount="186000"' in page
    assert "<input" not in page


def test_pharmacy_name_and_note_stay_text(server, customer):
    pharmacy = server.create_pharmacy(name='<script>alert("name")</script>')

    page = start_payment(customer, pharmacy, note='"><img src=x> {{ 7 * 7 }}').open_page().text

    assert "&lt;script&gt;alert(&#34;name&#34;)&lt;/script&gt;" in page
    assert "&#34;&gt;&lt;img src=x&gt; {{ 7 * 7 }}" in page


def test_page_uses_the_payers_language(server):
    customer = server.create_customer(language=Language.VIETNAMESE)

    page = start_top_up(customer).open_page().text

    assert "Nạp tiền vào ví Medivi" in page
    assert "186.000\N{NO-BREAK SPACE}₫" in page


def test_page_cannot_be_framed_or_cached(payment):
    headers = payment.open_page().headers

    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("signature", ["0" * 64, "đ", "%00"])
def test_link_with_a_wrong_signature_discloses_nothing(server, pharmacy, payment, signature):
    response = server.anonymous.get(f"/checkout/{payment.id}/{signature}")

    assert response.status_code == 404
    assert "This link is not valid" in response.text
    assert pharmacy.name not in response.text


def test_concurrent_page_loads_show_one_gateway_session(payment):
    pages = run_concurrently([payment.open_page] * 4)

    assert len({page.text for page in pages}) == 1


def test_page_can_be_reloaded_after_a_gateway_outage(payment, fake_gateway):
    fake_gateway.is_available = False
    during_outage = payment.open_page()

    fake_gateway.is_available = True

    assert "The card gateway is not responding" in during_outage.text
    assert "napas-widget-script" in payment.open_page().text


def test_order_that_the_gateway_refuses_fails(customer, pharmacy, payment, fake_gateway):
    fake_gateway.deleted_tokens.add(payment.complete_checkout().gateway_order.issued_token)
    refused = start_payment(customer, pharmacy, savedCardId=list_saved_cards(customer)[0]["id"])

    assert "Payment failed" in refused.open_page().text
    assert refused.get_outcome() == ("failed", "declined")


def test_expired_order_no_longer_shows_the_card_form(clock, payment):
    payment.open_page()

    clock.shift(timedelta(minutes=15))

    assert "napas-widget-script" not in payment.open_page().text


def test_paid_order_no_longer_shows_the_card_form(payment):
    assert "napas-widget-script" not in payment.complete_checkout().open_page().text


@pytest.mark.parametrize(
    ("card", "expected_title"),
    [
        (SUCCESS_CARD, "Payment successful"),
        (REFUSED_CARD, "Payment failed"),
        (SLOW_CARD, "Waiting for your bank"),
    ],
)
def test_return_page_names_the_outcome_and_links_to_the_app(payment, card, expected_title):
    payment.charge_card(card)

    page = payment.return_from_gateway().text

    assert expected_title in page
    assert f"medivi://bank-card/return?transactionId={payment.id}" in page


def test_cancelling_at_the_gateway_is_a_failure_reason(payment):
    payment.open_page()

    page = payment.return_from_gateway(payment.build_message("CANCELLED")).text

    assert "Payment cancelled" in page
    assert payment.get_outcome() == ("failed", "cancelled")
