"""Connects the WebSocket server to the API's sessions and staff lists."""

import asyncio
from functools import partial

from flask import Flask

from medivi.api.runtime import get_runtime
from medivi.auth.sessions import authenticate_token
from medivi.errors import InvalidSessionError, NotFoundError
from medivi.ledger.announcements import PHARMACY_EVENT_CHANNEL
from medivi.live.server import LiveServer, Subscription
from medivi.pharmacies.access import get_membership


def _is_staff_session(app: Flask, subscription: Subscription) -> bool:
    with app.app_context(), get_runtime(app).open_context() as context:
        try:
            user = authenticate_token(context, subscription.session_token)
            get_membership(context, user, subscription.pharmacy_id)
        except (InvalidSessionError, NotFoundError):
            return False
        return True


def create_live_server(app: Flask) -> LiveServer:
    settings = get_runtime(app).settings
    return LiveServer(
        settings.live_host,
        settings.live_port,
        settings.database_url.get_secret_value(),
        PHARMACY_EVENT_CHANNEL,
        partial(_is_staff_session, app),
    )


def run_live_server(app: Flask) -> None:
    asyncio.run(create_live_server(app).serve_forever())
