"""The development entry: the API, the worker, the WebSocket server and every fake."""

import socket
from threading import Thread

import click
from flask import Flask
from flask_cors import CORS

from medivi.adapters.registry import create_adapters
from medivi.api.runtime import get_runtime
from medivi.app import create_app
from medivi.live.service import run_live_server
from medivi.logs import configure_logging
from medivi.worker import run_worker
from medivi_dev.customers import PIN
from medivi_dev.databases import prepare_database
from medivi_dev.environment import (
    LOOPBACK_ADDRESS,
    Addresses,
    Service,
    create_settings,
    get_database_url,
)
from medivi_dev.fake_services import FakeServices, start_fake_services
from medivi_dev.health_cards import CARD_PASSWORD, create_health_card_blueprint
from medivi_dev.http_servers import start_http_server
from medivi_dev.routes import create_dev_blueprint
from medivi_dev.seed.logins import LOGINS
from medivi_dev.seed.runner import seed_empty_database

_UNLIMITED = 10**9


def _check_ports(addresses: Addresses) -> None:
    for service in Service:
        try:
            socket.create_server((addresses.get_host(service), service.get_port())).close()
        except OSError:
            raise SystemExit(
                f"Port {service.get_port()} is busy: stop its process or set MEDIVI_PORT_OFFSET."
            ) from None


def _create_dev_app(addresses: Addresses, fakes: FakeServices) -> Flask:
    settings = create_settings(
        get_database_url(),
        addresses,
        database_pool_size=20,
        otp_hourly_quota_per_ip=_UNLIMITED,
    )
    app = create_app(settings, create_adapters(settings))
    app.register_blueprint(create_dev_blueprint(get_runtime(app), fakes.sms, fakes.mail))
    app.register_blueprint(create_health_card_blueprint(get_runtime(app)))
    preview_origins = [r"http://(localhost|127\.0\.0\.1):\d+$"]
    CORS(app, origins=preview_origins, expose_headers=["Date"], max_age=3600)
    return app


def _print_summary(addresses: Addresses) -> None:
    api_url = addresses.get_url(Service.API)
    click.echo(f"API             {api_url}")
    click.echo(f"SMS inbox       {api_url}/dev/sms")
    click.echo(f"Operator inbox  {api_url}/dev/mail")
    click.echo(f"Token PIN {PIN}, health card password {CARD_PASSWORD}")
    click.echo("Test logins (any other mobile number creates a new wallet):")
    for login in LOGINS:
        click.echo(f"  0{login.phone[3:]}  {login.name}: {login.description}")


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database first.")
@click.option("--host", default=LOOPBACK_ADDRESS, help="The address that the phone connects to.")
def run_dev_server(reset: bool, host: str) -> None:
    configure_logging("warning")
    addresses = Addresses(host)
    _check_ports(addresses)
    prepare_database(get_database_url(), reset=reset)
    fakes = start_fake_services(addresses)
    app = _create_dev_app(addresses, fakes)
    seed_empty_database(app, fakes)
    Thread(target=run_live_server, args=(app,), daemon=True).start()
    start_http_server(app, host, Service.API.get_port())
    _print_summary(addresses)
    run_worker(get_runtime(app))


if __name__ == "__main__":
    run_dev_server()
