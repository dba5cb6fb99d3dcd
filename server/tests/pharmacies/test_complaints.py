import pytest

from medivi.complaints.models import Complaint
from medivi.mail.models import OutboxMessage
from tests.uploads.factories import create_upload


@pytest.fixture
def complaint_number(server, accountant):
    accountant.post("complaints", {"text": "Thiếu tiền quyết toán"})
    return server.list_rows(Complaint)[0].sequence_number


def get_latest_complaint(staff):
    return staff.get("complaints").json["items"][0]


def test_text_only_complaint_is_listed_as_open(owner, complaint_number):
    complaint = get_latest_complaint(owner)

    assert (complaint["text"], complaint["status"]) == ("Thiếu tiền quyết toán", "open")


def test_operator_is_mailed_the_text_the_payment_and_the_photo(server, owner, customer, pharmacy):
    payment = customer.pay(pharmacy, 50_000).json
    photo_id = str(create_upload(owner.customer))

    owner.post(
        "complaints", {"text": "Sai\nsố tiền", "transactionId": payment["id"], "photoId": photo_id}
    )

    [mail] = server.list_rows(OutboxMessage)
    assert f"Payment: {payment['reference']}" in mail.body
    assert f"/operator/uploads/{photo_id}?" in mail.body
    assert mail.body.endswith("> Sai\n> số tiền")


def test_another_pharmacys_payment_cannot_be_linked(server, owner, customer):
    payment = customer.pay(server.create_pharmacy(), 50_000).json

    response = owner.post("complaints", {"text": "Sai số tiền", "transactionId": payment["id"]})

    assert (response.status_code, server.count_rows(Complaint)) == (404, 0)


@pytest.mark.parametrize(
    ("text", "expected_code"), [(" \n", "invalid_request"), ("a" * 1001, "text_too_long")]
)
def test_blank_or_overlong_text_is_refused(owner, text, expected_code):
    assert owner.post("complaints", {"text": text}).json["code"] == expected_code


def test_retry_does_not_file_the_complaint_twice(server, accountant, complaint_number):
    accountant.post("complaints", {"text": "Thiếu tiền quyết toán"})

    assert (server.count_rows(Complaint), server.count_rows(OutboxMessage)) == (1, 1)


def test_operator_marks_it_in_progress(server, accountant, complaint_number):
    server.run_operator_command(f"progress_complaint({complaint_number})")

    assert get_latest_complaint(accountant)["status"] == "inProgress"


def test_resolution_shows_the_reply_and_notifies_the_staff(server, accountant, complaint_number):
    server.run_operator_command(f"resolve_complaint({complaint_number}, 'Đã chuyển bù {{5}}%')")

    complaint = get_latest_complaint(accountant)

    assert (complaint["status"], complaint["reply"]) == ("resolved", "Đã chuyển bù {5}%")
    assert accountant.list_notification_titles() == ["Complaint resolved"]


def test_resolved_complaint_cannot_be_reopened(server, complaint_number):
    server.run_operator_command(f"resolve_complaint({complaint_number}, 'Đã xử lý')")

    command = server.run_operator_command(f"progress_complaint({complaint_number})")

    assert command.outcome.endswith("already has status=resolved")
