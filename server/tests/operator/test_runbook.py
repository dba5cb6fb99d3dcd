"""Runs the SQL of docs/operator-runbook.md as the role medivi_operator."""

import re
from datetime import timedelta
from pathlib import Path

import pytest
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from medivi.clock import get_now
from medivi.complaints.models import Complaint
from medivi.features import OPERATOR_COMMANDS
from medivi.operator.models import OperatorCommand
from medivi.operator.runner import create_command_job
from medivi.pharmacy_payouts.job import pay_out_pharmacies
from medivi_dev.fake_bank import Scenario
from tests.bank_cards.card_payment import start_top_up
from tests.health_cards.factories import create_health_card
from tests.pharmacies.staff_client import StaffClient, get_latest_revision_id, register_pharmacy
from tests.transfers.factories import submit_national_id

RUNBOOK = (Path(__file__).parents[3] / "docs" / "operator-runbook.md").read_text()
STATEMENTS = [
    statement.strip()
    for block in re.findall(r"```sql\n(.*?)```", RUNBOOK, flags=re.DOTALL)
    for statement in block.split(";\n")
    if statement.strip()
]


@pytest.fixture
def example_values(server, pharmacy, fake_bank, clock):
    """Create the work that the runbook handles, and map its example values to the real ones."""
    # Views compare with the database's clock, so overdue work has to be created in the past.
    clock.move_to((get_now() - timedelta(days=4)).timestamp())
    customer = server.create_customer(balance=1_000_000, phone="+84912345678")
    payment = customer.pay(pharmacy, 50_000).json
    card_top_up = start_top_up(customer)
    customer.post("/feedback", {"text": "Ứng dụng dễ dùng"})
    server.add_staff(pharmacy, customer)
    staff = StaffClient(customer, pharmacy)
    staff.post("complaints", {"text": "Khách trả nhầm"})

    clock.shift(timedelta(days=2))
    fake_bank.scenario = Scenario.LOST_RESPONSE
    server.run_job(pay_out_pharmacies)
    fake_bank.scenario = None
    clock.shift(timedelta(days=2))

    applicant = register_pharmacy(server, server.create_customer())
    registration_id = get_latest_revision_id(server)
    staff.rename_pharmacy("Nhà thuốc Mới")
    server.run_operator_command(f"unlock_wallet('{customer.user.wallet_account_no}')")
    return {
        "3f2b8c1e-5a47-4d09-9c6e-7b1d2e4f6a80": applicant.pharmacy.licence_image_id,
        "4101": registration_id,
        "4102": get_latest_revision_id(server),
        "5201": server.list_rows(Complaint)[0].sequence_number,
        "6301": submit_national_id(customer, "001084012345"),
        "6302": submit_national_id(applicant.customer, "001084054321"),
        "10000008": pharmacy.code,
        "6820417735": customer.user.wallet_account_no,
        "7K4M-92QD": payment["reference"],
        "C8TR-41HX": staff.get("payouts").json["items"][0]["reference"],
        "5WQ2-8NBE": card_top_up.reference,
        "8401000000000317": create_health_card(server).record.card_no,
    }


def test_every_statement_returns_rows_and_every_command_succeeds(server, example_values):
    example_pattern = re.compile(rf"\b({'|'.join(example_values)})\b")
    command_job = create_command_job(OPERATOR_COMMANDS)
    last_setup_id = max(command.id for command in server.list_rows(OperatorCommand))

    for statement in STATEMENTS:
        sql = example_pattern.sub(lambda match: str(example_values[match[0]]), statement)
        assert server.query_as_operator(sql), f"no rows from {sql}"
        server.run_job(command_job.run)

    commands = server.list_rows(OperatorCommand, OperatorCommand.id > last_setup_id)
    assert [(row.name, row.outcome) for row in commands if row.status != "succeeded"] == []
    assert {command.name for command in commands} == set(OPERATOR_COMMANDS)


def test_runbook_uses_every_view(context):
    views = context.session.scalars(
        text("SELECT viewname FROM pg_views WHERE schemaname = 'operator'")
    )

    used_names = set(re.findall(r"operator\.(\w+)", "\n".join(STATEMENTS)))

    assert set(views) - used_names == set()


def test_operator_can_write_only_news_and_guides(context):
    writable_relations = context.session.scalars(
        text("""
            SELECT oid::regclass::text FROM pg_class
            WHERE relnamespace IN ('public'::regnamespace, 'operator'::regnamespace)
              AND relkind IN ('r', 'v')
              AND has_table_privilege('medivi_operator', oid, 'INSERT, UPDATE, DELETE, TRUNCATE')
        """)
    )

    assert set(writable_relations) == {"operator.guides", "operator.news"}


@pytest.mark.parametrize(
    "sql",
    [
        "UPDATE ledger_accounts SET balance = 1000000",
        "DELETE FROM pharmacy_payouts",
        "UPDATE operator.transactions SET amount = 1000",
        "UPDATE pharmacies SET bank_account_no = '1'",
    ],
)
def test_write_to_a_money_table_is_denied(server, sql):
    with pytest.raises(ProgrammingError) as raised:
        server.query_as_operator(sql)

    assert isinstance(raised.value.orig, InsufficientPrivilege)
