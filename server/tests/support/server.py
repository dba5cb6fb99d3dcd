"""The server under test, with its fakes and factories."""

import itertools
from dataclasses import replace

from sqlalchemy import func, select, text

from medivi.adapters.registry import create_adapters
from medivi.api.runtime import get_runtime
from medivi.app import create_app
from medivi.auth.sessions import start_session
from medivi.features import JOBS, OPERATOR_COMMANDS
from medivi.ledger.accounts import get_account
from medivi.localization import Language
from medivi.operator.models import OperatorCommand
from medivi.operator.runner import create_command_job
from medivi.pharmacies.models import PharmacyStaff, PharmacyStatus, StaffRole
from medivi.pharmacies.records import insert_pharmacy
from medivi_dev.customers import create_customer, top_up_wallet
from medivi_dev.environment import Addresses, create_settings
from medivi_dev.fake_bank import FakeBank, create_fake_bank_app
from medivi_dev.fake_gateway import create_fake_gateway_app
from medivi_dev.fake_gateway.gateway import FakeGateway
from medivi_dev.fake_services import FakeServices
from medivi_dev.fake_sms import SmsInbox
from medivi_dev.http_servers import get_server_url, start_http_server
from medivi_dev.mail_inbox import MailInbox
from medivi_dev.operator_console import run_operator_sql
from tests.support.clients import ApiClient, CustomerClient

# Migrations fill these tables.
PRESERVED_TABLES = ["alembic_version", "guides"]

PHARMACY_DEFAULTS = {
    "status": PharmacyStatus.APPROVED,
    "name": "Nhà thuốc Hồng Phúc",
    "address": "42 Hàng Bông, Hà Nội",
    "lat": 21.03,
    "lng": 105.85,
    "province_code": "01",
    "bank_bin": "970436",
    "bank_account_holder": "NHA THUOC HONG PHUC",
}


class Server:
    def __init__(self, database_url, upload_directory):
        self.database_url = database_url
        self.fakes = FakeServices(SmsInbox(), MailInbox(), FakeBank(), FakeGateway())
        gateway_app = create_fake_gateway_app(self.fakes.gateway)
        self.default_settings = create_settings(
            database_url,
            Addresses(),
            database_pool_size=10,
            upload_directory=upload_directory,
            bank_url=get_server_url(start_http_server(create_fake_bank_app(self.fakes.bank))),
            card_gateway_url=get_server_url(start_http_server(gateway_app)),
            pin_hash_memory_kib=8,
            pin_hash_iterations=1,
        )
        self.app = create_app(self.default_settings, self._create_adapters(self.default_settings))
        self.runtime = get_runtime(self.app)
        self.open_context = self.runtime.open_context
        self.anonymous = ApiClient(self.app)
        self._command_job = create_command_job(OPERATOR_COMMANDS)
        self._numbers = itertools.count(1)

    def _create_adapters(self, settings):
        return replace(create_adapters(settings), sms=self.fakes.sms, mail=self.fakes.mail)

    def override_settings(self, **values):
        self.runtime.settings = self.default_settings.model_copy(update=values)
        self.runtime.adapters = self._create_adapters(self.runtime.settings)

    def reset(self):
        self.override_settings()
        for fake in vars(self.fakes).values():
            fake.__init__()
        with self.runtime.engine.begin() as connection:
            tables = connection.scalars(
                text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
            )
            deletes = [f"DELETE FROM {name}" for name in tables if name not in PRESERVED_TABLES]
            # The replica role skips the foreign keys and the append-only triggers.
            connection.exec_driver_sql(
                ";".join(["SET LOCAL session_replication_role = replica", *deletes])
            )

    def create_customer(
        self, balance=0, full_name="Nguyễn Thị Hường", phone=None, language=Language.ENGLISH
    ):
        phone = phone or f"+8491{next(self._numbers):07d}"
        with self.app.app_context(), self.open_context() as context:
            customer = create_customer(context, phone, full_name, language)
            if balance:
                top_up_wallet(context, customer.user, balance)
            return CustomerClient(self, customer, start_session(context, customer.user.id))

    def create_pharmacy(self, owner=None, **column_values):
        values = {"bank_account_no": f"00110{next(self._numbers):06d}88", **column_values}
        with self.open_context() as context:
            pharmacy = insert_pharmacy(context, **(PHARMACY_DEFAULTS | values))
        if owner:
            self.add_staff(pharmacy, owner, StaffRole.OWNER)
        return pharmacy

    def add_staff(self, pharmacy, customer, role=StaffRole.ACCOUNTANT):
        with self.open_context() as context:
            context.session.add(
                PharmacyStaff(pharmacy_id=pharmacy.id, phone=customer.user.phone, role=role)
            )

    def get_balance(self, account_id):
        with self.open_context() as context:
            return get_account(context, account_id).balance

    def list_rows(self, model, *conditions):
        with self.open_context() as context:
            return context.session.scalars(select(model).where(*conditions)).all()

    def count_rows(self, model, *conditions):
        with self.open_context() as context:
            return context.session.scalar(
                select(func.count()).select_from(model).where(*conditions)
            )

    def run_job(self, run):
        """Run a job function once, as the worker does."""
        with self.open_context() as context:
            return run(context)

    def run_all_jobs(self):
        for job in JOBS:
            self.run_job(job.run)

    def query_as_operator(self, sql):
        return run_operator_sql(self.runtime.engine, sql)

    def run_operator_command(self, call):
        """Run `SELECT operator.<call>` as the operator, then the worker; return the command."""
        command_id = self.query_as_operator(f"SELECT operator.{call} AS id")[0]["id"]
        self.run_job(self._command_job.run)
        return self.list_rows(OperatorCommand, OperatorCommand.id == command_id)[0]
