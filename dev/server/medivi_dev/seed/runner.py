"""Posts the sample history through the real services, with the clock set back."""

from datetime import timedelta

import time_machine
from flask import Flask
from sqlalchemy import select

from medivi.api.runtime import get_runtime
from medivi.auth.models import User
from medivi.clock import get_now
from medivi.context import Context
from medivi.localization import Language
from medivi_dev.customers import create_customer
from medivi_dev.fake_services import FakeServices
from medivi_dev.seed import (
    bank_cards,
    content,
    health_cards,
    nearby,
    notifications,
    payments,
    pharmacies,
    transfers,
)
from medivi_dev.seed.logins import LOGINS
from medivi_dev.seed.pharmacy_records import create_pharmacies
from medivi_dev.seed.timeline import SeedData

_HISTORY_LENGTH = timedelta(days=60)
_MODULES = (
    payments,
    transfers,
    health_cards,
    pharmacies,
    bank_cards,
    content,
    nearby,
    notifications,
)


def _create_seed_data(context: Context, fakes: FakeServices) -> SeedData:
    with time_machine.travel(get_now() - _HISTORY_LENGTH):
        customers = {
            login: create_customer(context, login.phone, login.name, Language.VIETNAMESE)
            for login in LOGINS
        }
        return SeedData(context, fakes, customers, create_pharmacies(context))


def seed_empty_database(app: Flask, fakes: FakeServices) -> None:
    with app.app_context(), get_runtime(app).open_context() as context:
        if context.session.scalar(select(User.id).limit(1)):
            return
        data = _create_seed_data(context, fakes)
        events = [event for module in _MODULES for event in module.list_events(data)]
        for event in sorted(events, key=lambda event: event.instant):
            with time_machine.travel(event.instant.timestamp()):
                event.run()
                context.commit()
    fakes.sms.messages.clear()
