import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from medivi.pharmacies.models import PharmacyRevision
from tests.pharmacies.staff_client import (
    NEW_ACCOUNT,
    approve_latest_revision,
    build_documents,
    get_latest_revision_id,
    reject_latest_revision,
    suspend_pharmacy,
)
from tests.uploads.factories import create_upload


def test_pharmacy_stays_payable_under_its_approved_name_while_an_edit_is_pending(
    owner, customer, pharmacy
):
    profile = owner.rename_pharmacy("Nhà thuốc Mới").json

    payment = customer.pay(pharmacy, 50_000).json

    assert (profile["review"]["status"], profile["review"]["pendingSections"]) == (
        "pending",
        ["details"],
    )
    assert (payment["status"], payment["counterpartyName"]) == ("success", pharmacy.name)


def test_approval_applies_the_edit(server, owner, customer, pharmacy):
    owner.rename_pharmacy("Nhà thuốc Mới")

    approve_latest_revision(server)

    assert owner.get("profile").json["review"] is None
    assert customer.pay(pharmacy, 50_000).json["counterpartyName"] == "Nhà thuốc Mới"


def test_rejected_edit_leaves_the_approved_profile(server, owner, pharmacy):
    owner.rename_pharmacy("Nhà thuốc Mới")

    reject_latest_revision(server, "The name differs from the licence")

    profile = owner.get("profile").json
    assert (profile["status"], profile["details"]["name"]) == ("approved", pharmacy.name)
    assert profile["review"]["rejectionReason"] == "The name differs from the licence"


def test_approval_of_a_superseded_revision_is_refused(server, owner, pharmacy):
    owner.rename_pharmacy("Nhà thuốc Mới")
    reviewed_id = get_latest_revision_id(server)
    owner.change_account()

    command = server.run_operator_command(f"approve_pharmacy({reviewed_id})")

    assert (command.status, "superseded" in command.outcome) == ("failed", True)
    assert owner.get("profile").json["approvedName"] == pharmacy.name


def test_edit_keeps_a_colleagues_pending_edit(owner, accountant):
    owner.change_account()

    profile = accountant.rename_pharmacy("Nhà thuốc Mới").json

    assert profile["review"]["pendingSections"] == ["details", "receivingAccount"]


def test_rejected_account_is_not_carried_into_the_next_edit(server, owner, accountant):
    owner.change_account()
    reject_latest_revision(server, "The holder is not the pharmacy")

    profile = accountant.rename_pharmacy("Nhà thuốc Mới").json

    assert profile["review"]["pendingSections"] == ["details"]


def test_accountant_cannot_change_the_account(server, accountant):
    response = accountant.change_account()

    assert (response.status_code, response.json["code"]) == (403, "owner_required")
    assert server.count_rows(PharmacyRevision) == 0


def test_account_change_needs_a_confirmation(owner):
    response = owner.post("revisions", {"receivingAccount": NEW_ACCOUNT})

    assert response.json["field"] == "confirmation"


def test_account_change_with_a_wrong_pin_is_refused(server, owner):
    confirmation = owner.customer.build_confirmation(pin="909091")

    response = owner.post(
        "revisions", {"receivingAccount": NEW_ACCOUNT, "confirmation": confirmation}
    )

    assert response.json["code"] == "invalid_pin"
    assert server.count_rows(PharmacyRevision) == 0


def test_all_staff_hear_of_an_account_change(owner, accountant):
    owner.change_account()

    assert accountant.list_notification_titles() == ["Receiving account change requested"]


def test_repeated_edit_creates_one_revision(server, owner):
    statuses = [owner.rename_pharmacy("Nhà thuốc Mới").status_code for _ in range(2)]

    assert (statuses, server.count_rows(PharmacyRevision)) == ([200, 200], 1)


def test_edit_that_changes_nothing_is_refused(owner, pharmacy):
    assert owner.rename_pharmacy(pharmacy.name).json["code"] == "profile_unchanged"


def test_one_document_can_be_replaced_while_a_colleagues_other_is_kept(owner, accountant):
    documents = build_documents(owner.customer)
    owner.post("revisions", {"documents": documents})
    documents["licenceImageId"] = str(create_upload(accountant.customer))

    profile = accountant.post("revisions", {"documents": documents}).json

    assert profile["documents"] == documents


def test_suspended_pharmacy_refuses_payments_and_keeps_its_history(
    server, owner, customer, pharmacy
):
    customer.pay(pharmacy, 50_000)

    suspend_pharmacy(server, pharmacy)

    assert customer.pay(pharmacy, 50_000).json["code"] == "pharmacy_suspended"
    assert len(owner.get("payments").json["items"]) == 1
    assert owner.get("profile").json["suspensionReason"] == "Licence expired"


def test_approved_edit_does_not_lift_a_suspension(server, owner, pharmacy):
    suspend_pharmacy(server, pharmacy)
    owner.rename_pharmacy("Nhà thuốc Mới")

    approve_latest_revision(server)

    assert owner.get("profile").json["status"] == "suspended"


def test_reinstating_a_pharmacy_that_was_never_approved_is_refused(server):
    pharmacy = server.create_pharmacy(status="pending")

    command = server.run_operator_command(f"reinstate_pharmacy('{pharmacy.code}')")

    assert command.outcome.endswith("has status=pending, expected suspended")


def test_mobile_contact_phone_is_stored_in_one_form(owner, pharmacy):
    details = {"name": pharmacy.name, "contactPhone": "0912.345.678"}

    profile = owner.post("revisions", {"details": details}).json

    assert profile["details"]["contactPhone"] == "+84912345678"


def test_submitted_revision_cannot_be_edited(server, owner):
    owner.rename_pharmacy("Nhà thuốc Mới")
    statement = update(PharmacyRevision).values(bank_account_no="1")

    with pytest.raises(IntegrityError):
        server.run_job(lambda context: context.session.execute(statement))
