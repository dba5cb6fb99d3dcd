"""The database, fakes and customers of a fault test run."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import make_url

from medivi.adapters.registry import create_adapters
from medivi.api.runtime import get_runtime
from medivi.app import create_app
from medivi.auth.sessions import start_session
from medivi.context import Context, Runtime
from medivi.ledger.accounts import Limits, set_account_limits
from medivi.localization import Language
from medivi.settings import Settings
from medivi_dev.customers import create_customer, top_up_wallet
from medivi_dev.databases import prepare_database
from medivi_dev.environment import (
    LOOPBACK_ADDRESS,
    Addresses,
    build_setting_values,
    get_database_url,
)
from medivi_dev.fake_bank import FakeBank, create_fake_bank_app
from medivi_dev.fake_gateway import create_fake_gateway_app
from medivi_dev.fake_gateway.gateway import FakeGateway
from medivi_dev.http_servers import get_server_url, start_http_server
from medivi_dev.mail_inbox import MailInbox, start_smtp_server
from medivi_dev.money_operations import CardHolder, issue_linked_card
from medivi_dev.production_processes import find_free_port
from medivi_dev.seed.pharmacy_records import HONG_PHUC, TAM_DUC, create_sample_pharmacy

# Marks the server's connections, so that only they are terminated.
SERVER_APPLICATION_NAME = "medivi_fault_test"
STALL_SECONDS = 1.5
CUSTOMER_COUNT = 24

# Minutes and days become seconds, so that every pending transaction resolves within the run.
_SETTING_OVERRIDES = {
    "pin_hash_memory_kib": 8,
    "pin_hash_iterations": 1,
    "bank_timeout_seconds": 1,
    "card_gateway_timeout_seconds": 1,
    "bank_payouts__order_lifetime": "PT5S",
    "bank_payouts__expiry_margin": "PT5S",
    "bank_payouts__min_query_interval": "PT1S",
    "bank_payouts__max_query_interval": "PT3S",
    "bank_cards__order_lifetime": "PT10S",
    "bank_cards__query_interval": "PT2S",
    "bank_cards__final_query_delay": "PT10S",
    "transfers__national_id_hold_duration": "PT10S",
    "transfers__lookup_quota": 10**6,
    "health_cards__hourly_tap_quota_per_user": 10**6,
}


@dataclass(frozen=True)
class Environment:
    port: int
    setting_values: dict[str, Any]
    runtime: Runtime
    bank: FakeBank
    gateway: FakeGateway
    holders: list[CardHolder]
    pharmacy_codes: list[str]


def _create_holder(context: Context, index: int) -> CardHolder:
    customer = create_customer(context, f"+8490{index:07d}", "Nguyễn Văn An", Language.VIETNAMESE)
    top_up_wallet(context, customer.user, 5_000_000)
    set_account_limits(context, customer.user.wallet_account_id, Limits(10**9, 10**9, 10**9))
    return issue_linked_card(context, customer, start_session(context, customer.user.id))


def create_environment() -> Environment:
    database_url = get_database_url("_faults")
    prepare_database(database_url, reset=True)
    port = find_free_port()
    api_url = f"http://{LOOPBACK_ADDRESS}:{port}"
    bank = FakeBank(stall_seconds=STALL_SECONDS)
    gateway = FakeGateway(f"{api_url}/card-gateway/notifications", slow_bank_seconds=3)
    values = build_setting_values(database_url, Addresses())
    settings = Settings(**values, pin_hash_memory_kib=8, pin_hash_iterations=1)
    app = create_app(settings, create_adapters(settings))
    with app.app_context(), get_runtime(app).open_context() as context:
        holders = [_create_holder(context, index) for index in range(CUSTOMER_COUNT)]
        codes = [create_sample_pharmacy(context, sample).code for sample in (HONG_PHUC, TAM_DUC)]
    server_url = make_url(database_url).update_query_dict(
        {"application_name": SERVER_APPLICATION_NAME}
    )
    values |= _SETTING_OVERRIDES | {
        "database_url": server_url.render_as_string(hide_password=False),
        "public_url": api_url,
        "bank_url": get_server_url(start_http_server(create_fake_bank_app(bank))),
        "card_gateway_url": get_server_url(start_http_server(create_fake_gateway_app(gateway))),
        "smtp_port": start_smtp_server(MailInbox(), LOOPBACK_ADDRESS, 0).server_address[1],
    }
    return Environment(port, values, get_runtime(app), bank, gateway, holders, codes)
