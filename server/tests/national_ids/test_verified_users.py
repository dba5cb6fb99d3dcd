"""The name of a verified user, and the revocation of a verification."""

import pytest

from medivi.notifications.models import Notification
from tests.transfers.factories import (
    NATIONAL_ID,
    send_transfer,
    submit_national_id,
    verify_national_id,
)

VERIFIED_NAME = "Nguyễn Văn Bình"


@pytest.fixture
def holder(server):
    verified_customer = server.create_customer()
    verify_national_id(verified_customer)
    return verified_customer


def revoke_verification(server):
    [row] = server.query_as_operator("SELECT * FROM operator.verified_national_ids")
    return server.run_operator_command(f"revoke_national_id({row['submission_id']}, 'Forged')")


def test_verification_restores_the_reviewed_name(server, customer):
    submission_id = submit_national_id(customer)
    customer.patch("/me", {"fullName": "Trần Minh Quân"})

    server.run_operator_command(f"verify_national_id({submission_id})")

    assert customer.get("/me").json["fullName"] == VERIFIED_NAME


def test_verified_name_cannot_be_changed(holder):
    error = holder.patch("/me", {"fullName": "Trần Minh Quân"}).json

    assert (error["code"], error["field"]) == ("name_verified", "fullName")


def test_verified_user_can_resend_the_name_and_change_the_language(holder):
    response = holder.patch("/me", {"fullName": VERIFIED_NAME, "language": "vi"})

    assert response.json["language"] == "vi"


def test_transfer_to_a_revoked_id_is_held(server, customer, holder):
    revoke_verification(server)

    transaction = send_transfer(customer, NATIONAL_ID).json
    server.run_all_jobs()

    assert (transaction["status"], holder.get_balance()) == ("pending", 0)


def test_revocation_reason_reaches_the_profile_and_a_notification(server, holder):
    revoke_verification(server)

    verification = holder.get("/national-id").json
    assert (verification["status"], verification["rejectionReason"]) == ("rejected", "Forged")
    assert server.count_rows(Notification, Notification.body.contains("Forged")) == 1


def test_revoked_number_can_be_verified_for_another_user(server, customer, holder):
    revoke_verification(server)

    assert verify_national_id(customer).status == "succeeded"


def test_pending_submission_cannot_be_revoked(server, customer):
    submission_id = submit_national_id(customer)

    command = server.run_operator_command(f"revoke_national_id({submission_id}, 'Forged')")

    assert "status=pending, expected verified" in command.outcome
