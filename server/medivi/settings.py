"""Settings, read from `DATABASE_URL` and `MEDIVI_*` environment variables.

A feature's thresholds form a group, such as `MEDIVI_TRANSFERS__<NAME>`. No secret has a default.
"""

from datetime import timedelta
from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    Field,
    NonNegativeInt,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    StringConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from medivi.bank_cards.settings import BankCardSettings
from medivi.bank_payouts.settings import BankPayoutSettings
from medivi.health_cards.settings import HealthCardSettings
from medivi.pharmacies.settings import PharmacySettings
from medivi.transfers.settings import TransferSettings
from medivi.uploads.settings import UploadSettings

_ENV_PREFIX = "MEDIVI_"

BaseUrl = Annotated[
    str,
    StringConstraints(pattern=r"^(http|ws)s?://\S+$"),
    AfterValidator(lambda url: url.rstrip("/")),
]


def _check_aes_key(key: SecretStr) -> SecretStr:
    if len(bytes.fromhex(key.get_secret_value())) != 16:
        raise ValueError("expected 32 hexadecimal digits")
    return key


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix=_ENV_PREFIX,
        env_nested_delimiter="__",
        env_ignore_empty=True,
        validate_by_name=True,
        frozen=True,
    )

    database_url: SecretStr = Field(validation_alias="DATABASE_URL")
    database_pool_size: PositiveInt = 5
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    card_master_key: Annotated[SecretStr, AfterValidator(_check_aes_key)]
    public_url: BaseUrl
    live_url: BaseUrl
    live_host: str = "127.0.0.1"
    live_port: PositiveInt = 8001
    upload_directory: Path
    # No default: too low a value merges all clients into one IP quota, too high lets them forge it.
    proxy_count: NonNegativeInt
    log_level: Literal["debug", "info", "warning", "error"] = "info"

    sms_url: BaseUrl
    sms_username: str
    sms_password: SecretStr
    sms_sender_name: str = "Medivi"

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_use_starttls: bool = True
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_sender_address: str
    operator_address: str

    bank_url: BaseUrl
    bank_api_key: SecretStr
    # A name inquiry and a transfer must both fit in the app's 15-second timeout.
    bank_timeout_seconds: PositiveFloat = 5

    card_gateway_url: BaseUrl
    card_gateway_merchant_id: str
    card_gateway_client_id: str
    card_gateway_client_secret: SecretStr
    card_gateway_username: str
    card_gateway_password: SecretStr
    card_gateway_timeout_seconds: PositiveFloat = 5

    collection_bank_bin: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$")]
    collection_account_no: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9]{1,19}$")]
    collection_holder_name: str

    session_lifetime: timedelta = timedelta(days=30)
    otp_lifetime: timedelta = timedelta(minutes=5)
    otp_resend_interval: timedelta = timedelta(seconds=60)
    otp_max_attempts: PositiveInt = 5
    otp_daily_quota_per_phone: PositiveInt = 10
    # Mobile carriers put many subscribers behind one address.
    otp_hourly_quota_per_ip: PositiveInt = 300

    pin_hash_memory_kib: Annotated[int, Field(ge=8)] = 19 * 1024
    pin_hash_iterations: PositiveInt = 2
    pin_max_attempts: PositiveInt = 5
    token_lock_duration: timedelta = timedelta(minutes=30)
    reset_restriction_duration: timedelta = timedelta(hours=24)
    reset_restriction_amount: NonNegativeInt = 1_000_000

    minimum_amount: PositiveInt = 1_000
    wallet_per_tx_limit: PositiveInt = 10_000_000
    wallet_daily_limit: PositiveInt = 20_000_000
    wallet_monthly_limit: PositiveInt = 100_000_000
    duplicate_warning_window: timedelta = timedelta(minutes=5)

    bank_cards: BankCardSettings = BankCardSettings()
    bank_payouts: BankPayoutSettings = BankPayoutSettings()
    health_cards: HealthCardSettings = HealthCardSettings()
    pharmacies: PharmacySettings = PharmacySettings()
    transfers: TransferSettings = TransferSettings()
    uploads: UploadSettings = UploadSettings()


def load_settings() -> Settings:
    """Read the environment, or exit with each invalid variable's name but not its value."""
    try:
        return Settings()
    except ValidationError as error:
        problems = []
        for problem in error.errors():
            name = "__".join(map(str, problem["loc"])).upper()
            prefix = "" if name == "DATABASE_URL" else _ENV_PREFIX
            problems.append(f"  {prefix}{name}: {problem['msg']}")
        raise SystemExit("\n".join(["Invalid settings:", *problems])) from None
