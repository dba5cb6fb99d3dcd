"""Ports and settings for development, tests and benchmarks. Every secret here is public."""

import os
from dataclasses import dataclass
from enum import IntEnum
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from medivi.settings import Settings
from medivi_dev import fake_bank, fake_sms
from medivi_dev.fake_gateway import gateway

DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/medivi"
DATA_DIRECTORY = Path(__file__).parents[1] / "data"
LOOPBACK_ADDRESS = "127.0.0.1"


class Service(IntEnum):
    """The value is the default port. `MEDIVI_PORT_OFFSET` shifts them all."""

    API = 8000
    LIVE = 8001
    SMS = 8002
    BANK = 8003
    CARD_GATEWAY = 8004
    SMTP = 8005

    def get_port(self) -> int:
        return self.value + int(os.environ.get("MEDIVI_PORT_OFFSET", "0"))


@dataclass(frozen=True)
class Addresses:
    """The phone reaches the API, the WebSocket server and the gateway's card form on `host`."""

    host: str = LOOPBACK_ADDRESS

    def get_host(self, service: Service) -> str:
        is_public = service in (Service.API, Service.LIVE, Service.CARD_GATEWAY)
        return self.host if is_public else LOOPBACK_ADDRESS

    def get_url(self, service: Service) -> str:
        scheme = "ws" if service is Service.LIVE else "http"
        return f"{scheme}://{self.get_host(service)}:{service.get_port()}"


def get_database_url(name_suffix: str = "") -> str:
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{name_suffix}").render_as_string(hide_password=False)


def build_setting_values(database_url: str, addresses: Addresses) -> dict[str, Any]:
    return {
        "database_url": database_url,
        "secret_key": "development-secret-key-that-protects-nothing",
        "card_master_key": "000102030405060708090a0b0c0d0e0f",
        "public_url": addresses.get_url(Service.API),
        "live_url": addresses.get_url(Service.LIVE),
        "live_host": addresses.get_host(Service.LIVE),
        "live_port": Service.LIVE.get_port(),
        "upload_directory": DATA_DIRECTORY / str(make_url(database_url).database) / "uploads",
        "proxy_count": 0,
        "sms_url": addresses.get_url(Service.SMS),
        "sms_username": fake_sms.USERNAME,
        "sms_password": fake_sms.PASSWORD,
        "smtp_host": LOOPBACK_ADDRESS,
        "smtp_port": Service.SMTP.get_port(),
        "smtp_use_starttls": False,
        "mail_sender_address": "server@medivi.example",
        "operator_address": "operator@medivi.example",
        "bank_url": addresses.get_url(Service.BANK),
        "bank_api_key": fake_bank.API_KEY,
        "card_gateway_url": addresses.get_url(Service.CARD_GATEWAY),
        "card_gateway_merchant_id": gateway.MERCHANT_ID,
        "card_gateway_client_id": gateway.CLIENT_ID,
        "card_gateway_client_secret": gateway.CLIENT_SECRET,
        "card_gateway_username": gateway.USERNAME,
        "card_gateway_password": gateway.PASSWORD,
        "collection_bank_bin": "970436",
        "collection_account_no": "0000012345678",
        "collection_holder_name": "CONG TY MEDIVI",
    }


def create_settings(database_url: str, addresses: Addresses, **overrides: Any) -> Settings:
    return Settings(**(build_setting_values(database_url, addresses) | overrides))
