"""Calls the routes of one pharmacy as one user."""

import csv
from io import StringIO

from medivi.pharmacies.models import Pharmacy, PharmacyRevision
from tests.uploads.factories import create_upload

LOCATION = {"address": "42 Hàng Bông", "provinceCode": "01", "lat": 21.03, "lng": 105.85}
NEW_ACCOUNT = {"bankBin": "970418", "accountNo": "2151000778899"}


class StaffClient:
    def __init__(self, customer, pharmacy):
        self.customer = customer
        self.pharmacy = pharmacy

    def get(self, path, **query):
        return self.customer.get(
            f"/pharmacies/{self.pharmacy.id}/{path}", query_string=query, buffered=True
        )

    def post(self, path, body):
        return self.customer.post(f"/pharmacies/{self.pharmacy.id}/{path}", body)

    def post_confirmed(self, path, **body):
        return self.post(path, body | {"confirmation": self.customer.build_confirmation()})

    def rename_pharmacy(self, name):
        return self.post("revisions", {"details": {"name": name}})

    def change_account(self):
        return self.post_confirmed("revisions", receivingAccount=NEW_ACCOUNT)

    def remove_member(self, member):
        phone = member.customer.user.phone
        staff_id = next(
            row["id"] for row in self.get("staff").json["items"] if row["phone"] == phone
        )
        return self.post_confirmed(f"staff/{staff_id}/remove")

    def export_rows(self, **query):
        content = self.get("payments/export", **query).data.decode("utf-8-sig")
        return list(csv.DictReader(StringIO(content)))

    def list_payouts(self):
        payouts = self.get("payouts").json["items"]
        return [(row["businessDate"], row["amount"], row["status"]) for row in payouts]

    def list_notification_titles(self):
        return [row["title"] for row in self.customer.get("/notifications").json["items"]]


def build_documents(customer):
    return {name: str(create_upload(customer)) for name in ("bizRegImageId", "licenceImageId")}


def build_registration(customer, **sections):
    return {
        "details": {"name": "Nhà thuốc Sen Biếc"},
        "location": LOCATION,
        "receivingAccount": {"bankBin": "970436", "accountNo": "0011002345678"},
        "documents": build_documents(customer),
    } | sections


def register_pharmacy(server, customer):
    pharmacy_id = customer.post("/pharmacies", build_registration(customer)).json["id"]
    return StaffClient(customer, server.list_rows(Pharmacy, Pharmacy.id == pharmacy_id)[0])


def get_latest_revision_id(server):
    return max(revision.id for revision in server.list_rows(PharmacyRevision))


def approve_latest_revision(server):
    return server.run_operator_command(f"approve_pharmacy({get_latest_revision_id(server)})")


def reject_latest_revision(server, reason):
    revision_id = get_latest_revision_id(server)
    return server.run_operator_command(f"reject_pharmacy({revision_id}, '{reason}')")


def suspend_pharmacy(server, pharmacy):
    return server.run_operator_command(f"suspend_pharmacy('{pharmacy.code}', 'Licence expired')")


def reverse_payment(server, response):
    return server.run_operator_command(f"reverse_transaction('{response.json['reference']}')")
