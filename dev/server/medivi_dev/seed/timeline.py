"""What a seed module receives and returns."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, time, timedelta

from medivi.clock import VIETNAM_TIME_ZONE, get_now, get_today
from medivi.context import Context
from medivi.pharmacies.models import Pharmacy
from medivi_dev.customers import Customer
from medivi_dev.fake_services import FakeServices
from medivi_dev.seed.logins import Login


@dataclass(frozen=True)
class SeedData:
    context: Context
    fakes: FakeServices
    customers: dict[Login, Customer]
    pharmacies_by_code: dict[str, Pharmacy]


@dataclass(frozen=True)
class SeedEvent:
    """`run` is called with the clock at `instant`, in order with every other module's events."""

    instant: datetime
    run: Callable[[], object]


def schedule_event(days_ago: int, vietnam_time: str, run: Callable[[], object]) -> SeedEvent:
    """A `vietnam_time` that is still to come today is moved to the present."""
    day = get_today() - timedelta(days=days_ago)
    instant = datetime.combine(day, time.fromisoformat(vietnam_time), VIETNAM_TIME_ZONE)
    return SeedEvent(min(instant, get_now()), run)
