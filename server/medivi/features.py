"""Every feature of the server."""

from medivi.api import health
from medivi.auth import feature as auth
from medivi.bank_cards import feature as bank_cards
from medivi.bank_payouts import feature as bank_payouts
from medivi.banks import feature as banks
from medivi.complaints import feature as complaints
from medivi.content import feature as content
from medivi.health_cards import feature as health_cards
from medivi.ledger import feature as ledger
from medivi.mail import feature as mail
from medivi.national_ids import feature as national_ids
from medivi.nearby import feature as nearby
from medivi.notifications import feature as notifications
from medivi.operator.runner import create_command_job
from medivi.payments import feature as payments
from medivi.pharmacies import feature as pharmacies
from medivi.pharmacy_payments import feature as pharmacy_payments
from medivi.pharmacy_payouts import feature as pharmacy_payouts
from medivi.qr import feature as qr
from medivi.rate_limits import feature as rate_limits
from medivi.token_devices import feature as token_devices
from medivi.transfers import feature as transfers
from medivi.uploads import feature as uploads
from medivi.wallets import feature as wallets

FEATURES = [
    health.FEATURE,
    auth.FEATURE,
    bank_cards.FEATURE,
    bank_payouts.FEATURE,
    banks.FEATURE,
    complaints.FEATURE,
    content.FEATURE,
    health_cards.FEATURE,
    ledger.FEATURE,
    mail.FEATURE,
    national_ids.FEATURE,
    nearby.FEATURE,
    notifications.FEATURE,
    payments.FEATURE,
    pharmacies.FEATURE,
    pharmacy_payments.FEATURE,
    pharmacy_payouts.FEATURE,
    qr.FEATURE,
    rate_limits.FEATURE,
    token_devices.FEATURE,
    transfers.FEATURE,
    uploads.FEATURE,
    wallets.FEATURE,
]

OPERATOR_COMMANDS = {
    name: handler for feature in FEATURES for name, handler in feature.operator_commands.items()
}

JOBS = [
    create_command_job(OPERATOR_COMMANDS),
    *(job for feature in FEATURES for job in feature.jobs),
]
