from datetime import timedelta

from medivi.feature import Feature, Job
from medivi.ledger.commands import reverse_by_reference
from medivi.ledger.reconciliation import reconcile_command, reconcile_ledger
from medivi.ledger.routes import router

FEATURE = Feature(
    routers=[router],
    jobs=[Job(reconcile_ledger, timedelta(hours=1))],
    operator_commands={"reverse_transaction": reverse_by_reference},
    cli_commands=[reconcile_command],
)
