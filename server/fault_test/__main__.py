"""`npm run test:faults`: mixed money operations while processes and connections are killed."""

import time
from concurrent.futures import ThreadPoolExecutor
from random import Random
from threading import Event

import click

from fault_test.checks import find_violations
from fault_test.environment import Environment, create_environment
from fault_test.faults import FaultInjector
from fault_test.workload import Outcome, Phone, plan_operations
from medivi_dev.money_operations import CardHolder
from medivi_dev.production_processes import run_gunicorn

PHONE_THREAD_COUNT = 12
SETTLEMENT_TIMEOUT_SECONDS = 180


def _run_workload(environment: Environment, operation_count: int, seed: int) -> list[Outcome]:
    operations = plan_operations(environment, operation_count, Random(seed))

    def run_phone(holder: CardHolder) -> list[Outcome]:
        phone = Phone(environment, holder, Random(f"{seed}:{holder.customer.user.phone}"))
        return [phone.run_operation(item) for item in operations if item.payer is holder]

    with ThreadPoolExecutor(PHONE_THREAD_COUNT) as executor:
        return [item for items in executor.map(run_phone, environment.holders) for item in items]


def _wait_for_settlement(environment: Environment, outcomes: list[Outcome]) -> list[str]:
    deadline = time.monotonic() + SETTLEMENT_TIMEOUT_SECONDS
    while (violations := find_violations(environment, outcomes)) and time.monotonic() < deadline:
        time.sleep(2)
    return violations


@click.command()
@click.option("--operations", "operation_count", default=3_600, type=click.IntRange(100, 50_000))
@click.option("--seed", default=1, help="Selects the operations and the order of the faults.")
def run_fault_test(operation_count: int, seed: int) -> None:
    environment = create_environment()
    stop_event = Event()
    with (
        run_gunicorn(environment.port, environment.setting_values) as gunicorn,
        ThreadPoolExecutor(1) as executor,
    ):
        injector = FaultInjector(environment, gunicorn, Random(seed))
        injection = executor.submit(injector.inject_until, stop_event)
        try:
            outcomes = _run_workload(environment, operation_count, seed)
            stop_event.set()
            injection.result()
            violations = _wait_for_settlement(environment, outcomes)
        finally:
            stop_event.set()
            executor.shutdown()
            injector.stop_job_workers()
    acknowledged_count = sum(outcome.transaction_id is not None for outcome in outcomes)
    retried_count = sum(outcome.was_retried for outcome in outcomes)
    click.echo(
        f"{len(outcomes)} operations: {acknowledged_count} acknowledged, {retried_count} retried"
    )
    click.echo(f"Faults: {dict(injector.fault_counts)}")
    if violations:
        raise click.ClickException("\n".join(violations))
    click.echo("The ledger reconciles, no operation is lost or doubled, and nothing is pending.")


if __name__ == "__main__":
    run_fault_test()
