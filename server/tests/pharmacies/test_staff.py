from datetime import timedelta

import pytest

from medivi.clock import get_now
from medivi.pharmacies.models import PharmacyStaff, StaffRole
from medivi.pharmacies.settings import PharmacySettings
from medivi.token_devices.confirmation import update_token
from tests.pharmacies.staff_client import StaffClient
from tests.support.concurrency import run_concurrently


def test_number_added_as_typed_sees_the_pharmacy_at_first_sign_in(server, owner, pharmacy):
    owner.post_confirmed("staff", phone="0988.777.666", role="accountant")

    newcomer = server.create_customer(phone="+84988777666")

    assert [row["code"] for row in newcomer.get("/me/pharmacies").json["items"]] == [pharmacy.code]


def test_all_staff_hear_of_a_new_member(owner, accountant):
    owner.post_confirmed("staff", phone="0988777666", role="owner")

    assert accountant.list_notification_titles() == ["Staff added"]


def test_existing_member_cannot_be_added_again(owner, accountant):
    response = owner.post_confirmed("staff", phone=accountant.customer.user.phone, role="owner")

    assert (response.json["code"], response.json["field"]) == ("staff_exists", "phone")


def test_staff_list_has_a_limit(server, owner):
    server.override_settings(pharmacies=PharmacySettings(max_staff_count=1))

    response = owner.post_confirmed("staff", phone="0988777666", role="accountant")

    assert response.json["code"] == "staff_limit_reached"


def test_accountant_cannot_change_the_staff(owner, accountant):
    responses = [
        accountant.post_confirmed("staff", phone="0988777666", role="owner"),
        accountant.remove_member(owner),
    ]

    assert [response.json["code"] for response in responses] == ["owner_required"] * 2


def test_owner_cannot_remove_themself(owner):
    assert owner.remove_member(owner).json["code"] == "staff_self_removal"


def test_owner_cannot_remove_another_pharmacys_member(server, owner, customer):
    other_pharmacy = server.create_pharmacy(owner=customer)
    [member] = server.list_rows(PharmacyStaff, PharmacyStaff.pharmacy_id == other_pharmacy.id)

    assert owner.post_confirmed(f"staff/{member.id}/remove").status_code == 404


def test_two_owners_removing_each_other_leave_one(server, owner, customer, pharmacy):
    server.add_staff(pharmacy, customer, StaffRole.OWNER)
    staff_ids = {member.phone: member.id for member in server.list_rows(PharmacyStaff)}
    second_owner = StaffClient(customer, pharmacy)

    run_concurrently(
        [
            lambda: owner.post_confirmed(f"staff/{staff_ids[customer.user.phone]}/remove"),
            lambda: second_owner.post_confirmed(
                f"staff/{staff_ids[owner.customer.user.phone]}/remove"
            ),
        ]
    )

    assert server.count_rows(PharmacyStaff) == 1


@pytest.mark.parametrize(
    "send_change",
    [
        lambda owner: owner.change_account(),
        lambda owner: owner.post_confirmed("staff", phone="0988777666", role="owner"),
    ],
    ids=["account", "staff"],
)
def test_owner_who_just_reset_the_pin_is_refused(context, owner, send_change):
    now = get_now()
    restriction = {"restricted_since": now, "restricted_until": now + timedelta(days=1)}
    update_token(context, owner.customer.user.id, **restriction)
    context.commit()

    assert send_change(owner).json["code"] == "token_restricted"
