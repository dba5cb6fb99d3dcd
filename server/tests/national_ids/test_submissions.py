import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from medivi.mail.models import OutboxMessage
from medivi.national_ids.models import NationalIdSubmission
from medivi.notifications.models import Notification
from medivi.transfers.settings import TransferSettings
from tests.transfers.factories import (
    ID_NUMBER,
    build_submission,
    submit_national_id,
    verify_national_id,
)

SUBMISSIONS_PATH = "/national-id/submissions"


def get_status(customer):
    return customer.get("/national-id").json["status"]


def list_queue(server):
    return server.query_as_operator("SELECT * FROM operator.pending_national_ids")


def test_status_follows_the_submission_and_its_verification(server, customer):
    statuses = [get_status(customer)]
    submission_id = submit_national_id(customer)
    statuses.append(get_status(customer))
    server.run_operator_command(f"verify_national_id({submission_id})")

    assert [*statuses, get_status(customer)] == ["none", "pending", "verified"]


def test_pasted_number_reaches_the_operator_clean(server, customer):
    submit_national_id(customer, " 001.190.012-345 ")

    assert [row["national_id"] for row in list_queue(server)] == [ID_NUMBER]


def test_submitted_name_becomes_the_users_name(customer):
    submit_national_id(customer)

    assert customer.get("/me").json["fullName"] == "Nguyễn Văn Bình"


def test_operator_is_mailed_a_photo_link_but_not_the_number(server, customer):
    body = build_submission(customer)

    customer.post(SUBMISSIONS_PATH, body)

    [message] = server.list_rows(OutboxMessage)
    assert "Photo: http" in message.body
    assert ID_NUMBER not in message.subject + message.body


def test_nine_digit_number_has_its_own_message(customer):
    error = customer.post(SUBMISSIONS_PATH, build_submission(customer, "123456789")).json

    assert (error["code"], error["field"]) == ("obsolete_national_id", "nationalId")


def test_another_users_photo_is_refused(server, customer):
    body = build_submission(server.create_customer())

    assert customer.post(SUBMISSIONS_PATH, body).json["code"] == "upload_not_found"


def test_retry_after_a_lost_response_adds_no_submission(server, customer):
    body = build_submission(customer)

    statuses = [customer.post(SUBMISSIONS_PATH, body).json["status"] for _ in range(2)]

    assert (statuses, server.count_rows(NationalIdSubmission)) == (["pending"] * 2, 1)


def test_submissions_are_rate_limited(server, customer):
    server.override_settings(transfers=TransferSettings(daily_id_submission_quota=1))
    submit_national_id(customer)

    assert customer.post(SUBMISSIONS_PATH, build_submission(customer)).status_code == 429


def test_superseded_submission_cannot_be_verified(server, customer):
    first_id = submit_national_id(customer)
    second_id = submit_national_id(customer, "079200054321")

    command = server.run_operator_command(f"verify_national_id({first_id})")

    assert "status=superseded" in command.outcome
    assert [row["submission_id"] for row in list_queue(server)] == [second_id]


def test_unknown_submission_is_refused(server):
    assert "no submission" in server.run_operator_command("verify_national_id(0)").outcome


def test_number_can_be_verified_for_only_one_user(server, customer):
    verify_national_id(customer)

    command = verify_national_id(server.create_customer())

    assert "already verified" in command.outcome
    assert list_queue(server)[0]["already_verified_for"] == customer.user.phone


def test_verified_user_cannot_submit_another_number(customer):
    verify_national_id(customer)

    response = customer.post(SUBMISSIONS_PATH, build_submission(customer, "079200054321"))

    assert response.json["code"] == "national_id_already_verified"


def test_rejection_reason_reaches_the_profile_and_a_notification(server, customer):
    submission_id = submit_national_id(customer)

    server.run_operator_command(f"reject_national_id({submission_id}, 'Photo is {{blurred}}')")

    assert customer.get("/national-id").json["rejectionReason"] == "Photo is {blurred}"
    assert server.count_rows(Notification, Notification.body.contains("Photo is {blurred}")) == 1


def test_rejected_user_can_submit_again(server, customer):
    server.run_operator_command(f"reject_national_id({submit_national_id(customer)}, 'Blurred')")

    verify_national_id(customer)

    assert get_status(customer) == "verified"


def test_submitted_data_cannot_be_edited(server, customer):
    submit_national_id(customer)
    statement = update(NationalIdSubmission).values(national_id="079200054321")

    with pytest.raises(IntegrityError):
        server.run_job(lambda context: context.session.execute(statement))
