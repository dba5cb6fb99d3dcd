"""Drives a transaction of each source and destination through each of its statuses."""

from datetime import timedelta
from uuid import uuid4

from medivi.localization import Language
from medivi.pharmacy_payouts.job import pay_out_pharmacies
from tests.bank_cards.card_payment import start_payment, start_top_up
from tests.health_cards import factories as cards
from tests.transfers import factories as transfers

AMOUNT = 50_000


class Parties:
    """The payer and the accountant use `language`; everyone else uses the other one."""

    def __init__(self, server, clock, language):
        [other_language] = set(Language) - {language}
        self.server = server
        self.clock = clock
        self.languages = {
            "payer": language,
            "accountant": language,
            "recipient": other_language,
            "owner": other_language,
            "competitor": other_language,
        }
        self.customers = {
            role: server.create_customer(balance=1_000_000, language=role_language)
            for role, role_language in self.languages.items()
        }
        self.payer, self.recipient = self.customers["payer"], self.customers["recipient"]
        self.pharmacy = server.create_pharmacy(owner=self.customers["owner"])
        server.add_staff(self.pharmacy, self.customers["accountant"])
        server.create_pharmacy(owner=self.customers["competitor"])
        self.payer_card = cards.create_health_card(server, linked_to=self.payer, balance=500_000)
        self.recipient_card = cards.create_health_card(server, linked_to=self.recipient)

    def tap_card(self, card, operation, **fields):
        response = cards.tap_card(self.payer, card, operation, amount=AMOUNT, **fields)
        return response.json["transaction"]["reference"]

    def send_transfer(self, destination):
        return transfers.send_transfer(self.payer, destination, AMOUNT).json["reference"]

    def run_jobs_after(self, **duration):
        self.clock.shift(timedelta(**duration))
        self.server.run_all_jobs()


# Each of these ends in success with a Medivi account credited, and returns the reference.


def top_up_by_bank_transfer(parties):
    account_no = parties.payer.user.wallet_account_no
    parties.server.run_operator_command(f"credit_topup('{account_no}', {AMOUNT}, '{uuid4()}')")
    return parties.payer.list_transactions()[0]["reference"]


def top_up_by_bank_card(parties):
    payment = start_top_up(parties.payer).complete_checkout()
    payment.send_notification()
    return payment.reference


def pay_by_wallet(parties):
    key, body = uuid4(), parties.payer.build_payment(parties.pharmacy, AMOUNT)
    parties.payer.post("/payments", body, key=key)
    return parties.payer.post("/payments", body, key=key).json["reference"]


def pay_own_pharmacy(parties):
    return parties.customers["owner"].pay(parties.pharmacy, AMOUNT).json["reference"]


def pay_by_health_card(parties):
    return parties.tap_card(parties.payer_card, "pay", pharmacyCode=parties.pharmacy.code)


def pay_by_bank_card(parties):
    payment = start_payment(parties.payer, parties.pharmacy).complete_checkout()
    payment.return_from_gateway()
    return payment.reference


def transfer_to_wallet(parties):
    return parties.send_transfer(transfers.build_wallet_destination(parties.recipient))


def transfer_to_health_card(parties):
    return parties.send_transfer({"type": "card", "cardNo": parties.recipient_card.record.card_no})


def transfer_to_verified_id(parties):
    transfers.verify_national_id(parties.recipient)
    return parties.send_transfer(transfers.NATIONAL_ID)


def transfer_to_id_verified_later(parties):
    reference = parties.send_transfer(transfers.NATIONAL_ID)
    transfers.verify_national_id(parties.recipient)
    parties.run_jobs_after(seconds=2)
    return reference


def load_own_card(parties):
    return parties.tap_card(parties.payer_card, "load")


def load_recipient_card(parties):
    return parties.tap_card(parties.recipient_card, "load")


def move_card_to_wallet(parties):
    return parties.tap_card(parties.payer_card, "toWallet")


# Each of these sends money to a bank, whose answer the test chooses.


def transfer_to_bank_account(parties, bank_scenario):
    parties.server.fakes.bank.scenario = bank_scenario
    parties.send_transfer(transfers.BANK_ACCOUNT)


def transfer_to_bank_card(parties, bank_scenario):
    parties.server.fakes.bank.scenario = bank_scenario
    parties.send_transfer(transfers.BANK_CARD)


def withdraw_from_card(parties, bank_scenario):
    parties.server.fakes.bank.scenario = bank_scenario
    parties.tap_card(parties.payer_card, "withdraw", **cards.BANK_ACCOUNT)


def pay_out_pharmacy(parties, bank_scenario):
    """Pay out the day of an earlier payment."""
    parties.server.fakes.bank.scenario = bank_scenario
    parties.clock.shift(timedelta(days=2))
    parties.server.run_job(pay_out_pharmacies)
