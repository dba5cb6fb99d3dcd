from datetime import timedelta

from medivi.feature import Feature, Job
from medivi.health_cards import commands
from medivi.health_cards.personalisation import export_cards_command
from medivi.health_cards.routes import router
from medivi.health_cards.taps import delete_expired_taps

FEATURE = Feature(
    routers=[router],
    jobs=[Job(delete_expired_taps, timedelta(minutes=10))],
    operator_commands={
        "issue_health_card": commands.issue_health_card,
        "lock_health_card": commands.lock_health_card,
        "unlock_health_card": commands.unlock_health_card,
        "reset_health_card_password": commands.reset_health_card_password,
        "replace_health_card": commands.replace_health_card,
    },
    cli_commands=[export_cards_command],
)
