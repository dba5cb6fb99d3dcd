import unicodedata

import pytest

from medivi.content.feedback import HOURLY_FEEDBACK_LIMIT
from medivi.content.models import Feedback
from medivi.mail.models import OutboxMessage


def test_feedback_reaches_the_operators_view_and_mailbox(server, customer):
    text = "Thẻ của tôi bị khóa'; DROP TABLE feedback; --\nBcc: a@example.com"

    response = customer.post("/feedback", {"text": text})

    [row] = server.query_as_operator("SELECT * FROM operator.feedback")
    [mail] = server.list_rows(OutboxMessage)
    assert response.status_code == 204
    assert (row["phone"], row["text"]) == (customer.user.phone, text)
    assert mail.body.endswith(text)


def test_feedback_names_its_transaction(server, customer, pharmacy):
    payment = customer.pay(pharmacy, 50_000).json

    customer.post("/feedback", {"text": "Paid twice", "transactionId": payment["id"]})

    [mail] = server.list_rows(OutboxMessage)
    assert payment["reference"] in mail.body


def test_another_users_transaction_is_refused(server, customer, pharmacy):
    payment = customer.pay(pharmacy, 50_000).json

    response = server.create_customer().post(
        "/feedback", {"text": "Hi", "transactionId": payment["id"]}
    )

    assert response.status_code == 404
    assert server.count_rows(Feedback) == 0


def test_1000_decomposed_characters_are_accepted(server, customer):
    customer.post("/feedback", {"text": unicodedata.normalize("NFD", "ệ" * 1000)})

    assert [row.text for row in server.list_rows(Feedback)] == ["ệ" * 1000]


@pytest.mark.parametrize(
    ("text", "expected_code"), [(" \n ", "invalid_request"), ("a" * 1001, "text_too_long")]
)
def test_blank_or_long_text_is_refused(customer, text, expected_code):
    assert customer.post("/feedback", {"text": text}).json["code"] == expected_code


def test_feedback_past_the_hourly_limit_is_refused(server, customer):
    responses = [
        customer.post("/feedback", {"text": "Hi"}) for _ in range(HOURLY_FEEDBACK_LIMIT + 1)
    ]

    assert responses[-1].json["code"] == "rate_limited"
    assert server.count_rows(Feedback) == HOURLY_FEEDBACK_LIMIT
