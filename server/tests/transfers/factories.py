"""Builds transfer requests and national ID submissions through the API."""

from medivi.national_ids.models import NationalIdSubmission
from medivi.notifications.models import Notification
from tests.uploads.factories import create_upload

ID_NUMBER = "001190012345"
CARD_NO = "9704360000001234567"

BANK_ACCOUNT = {"type": "bankAccount", "bankBin": "970436", "accountNo": "045100034821"}
BANK_CARD = {"type": "bankCard", "cardNo": CARD_NO}
NATIONAL_ID = {"type": "nationalId", "nationalId": ID_NUMBER}


def build_wallet_destination(recipient):
    return {"type": "wallet", "accountNo": recipient.user.wallet_account_no}


def build_transfer(sender, destination, amount, **fields):
    confirmation = sender.build_confirmation()
    return {"destination": destination, "amount": amount, "confirmation": confirmation, **fields}


def send_transfer(sender, destination, amount=100_000, *, key=None, **fields):
    return sender.post("/transfers", build_transfer(sender, destination, amount, **fields), key=key)


def look_up_recipient(sender, destination):
    return sender.post("/transfers/lookup", {"destination": destination})


def get_transaction(customer, transaction):
    return customer.get(f"/transactions/{transaction['id']}").json


def list_notification_titles(customer, transaction):
    notifications = customer.server.list_rows(
        Notification,
        Notification.user_id == customer.user.id,
        Notification.transaction_id == transaction["id"],
    )
    return sorted(notification.title for notification in notifications)


def build_submission(customer, national_id=ID_NUMBER):
    photo_id = create_upload(customer)
    return {"fullName": "Nguyễn Văn Bình", "nationalId": national_id, "photoId": str(photo_id)}


def submit_national_id(customer, national_id=ID_NUMBER):
    """Return the new submission's ID."""
    response = customer.post("/national-id/submissions", build_submission(customer, national_id))
    assert response.status_code == 200, response.json
    return max(row.id for row in customer.server.list_rows(NationalIdSubmission))


def verify_national_id(customer, national_id=ID_NUMBER):
    submission_id = submit_national_id(customer, national_id)
    return customer.server.run_operator_command(f"verify_national_id({submission_id})")
