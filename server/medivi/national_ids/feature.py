from datetime import timedelta

from medivi.feature import Feature, Job
from medivi.national_ids.commands import reject_national_id, revoke_national_id, verify_national_id
from medivi.national_ids.holds import refund_unclaimed_transfers, release_held_transfers
from medivi.national_ids.routes import router

FEATURE = Feature(
    routers=[router],
    jobs=[
        Job(release_held_transfers, timedelta(seconds=2)),
        Job(refund_unclaimed_transfers, timedelta(minutes=1)),
    ],
    operator_commands={
        "verify_national_id": verify_national_id,
        "reject_national_id": reject_national_id,
        "revoke_national_id": revoke_national_id,
    },
)
