"""Routes that exist only in the development entry."""

import time
from dataclasses import asdict
from typing import Any

from flask import Blueprint, render_template_string, request
from flask.typing import ResponseReturnValue
from sqlalchemy import func, select
from sqlalchemy.exc import DBAPIError

from medivi.api.request_language import get_request_language
from medivi.auth.service import start_user_session
from medivi.context import Runtime
from medivi.operator.models import CommandStatus, OperatorCommand
from medivi.phones import require_phone
from medivi_dev.customers import PIN
from medivi_dev.fake_sms import SmsInbox
from medivi_dev.mail_inbox import MailInbox
from medivi_dev.open_payment_requests import list_open_request_samples
from medivi_dev.operator_console import run_operator_sql
from medivi_dev.seed.logins import LOGINS
from medivi_dev.seed.qr_samples import QR_SAMPLES

_COMMAND_TIMEOUT_SECONDS = 20

_INBOX_PAGE = """<!doctype html>
<title>Operator inbox</title>
<body style="font-family: sans-serif; max-width: 48rem; margin: 2rem auto">
<h1>Operator inbox</h1>
{% for mail in messages %}
<h3>{{ mail.subject }}</h3><pre style="white-space: pre-wrap">{{ mail.body }}</pre><hr>
{% else %}<p>No mail yet.</p>{% endfor %}
"""


def _wait_for_command(runtime: Runtime, command_id: int) -> OperatorCommand:
    deadline = time.monotonic() + _COMMAND_TIMEOUT_SECONDS
    while True:
        with runtime.open_context() as context:
            command = context.session.get_one(OperatorCommand, command_id)
        if command.status is not CommandStatus.PENDING or time.monotonic() > deadline:
            return command
        time.sleep(0.05)


def _list_command_ids(runtime: Runtime, rows: list[dict[str, Any]]) -> list[int]:
    """An operator function returns its command's ID in a column that has the command's name."""
    with runtime.open_context() as context:
        names = set(context.session.scalars(select(func.distinct(OperatorCommand.name))))
    return [value for row in rows for name, value in row.items() if name in names]


def create_dev_blueprint(runtime: Runtime, sms_inbox: SmsInbox, mail_inbox: MailInbox) -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")

    @blueprint.get("/sms")
    def list_sms() -> ResponseReturnValue:
        # An unescaped "+" arrives as a space.
        phone = require_phone(request.args["phone"]) if "phone" in request.args else None
        return {"items": [asdict(sms) for sms in sms_inbox.list_messages(phone)[:50]]}

    @blueprint.get("/mail")
    def show_mail() -> ResponseReturnValue:
        return render_template_string(_INBOX_PAGE, messages=mail_inbox.messages[::-1])

    @blueprint.get("/logins")
    def list_logins() -> ResponseReturnValue:
        return {"items": [asdict(login) | {"pin": PIN} for login in LOGINS]}

    @blueprint.get("/qr-samples")
    def list_qr_samples() -> ResponseReturnValue:
        with runtime.open_context() as context:
            samples = [*list_open_request_samples(context), *QR_SAMPLES.items()]
        return {"items": [{"label": label, "payload": payload} for label, payload in samples]}

    @blueprint.post("/sessions")
    def create_session() -> ResponseReturnValue:
        phone = require_phone(request.get_json()["phone"])
        with runtime.open_context() as context:
            session = start_user_session(context, phone, get_request_language())
        return session.model_dump(mode="json")

    @blueprint.post("/operator")
    def run_sql() -> ResponseReturnValue:
        try:
            rows = run_operator_sql(runtime.engine, request.get_json()["sql"])
        except DBAPIError as error:
            return {"message": str(error.orig)}, 422
        for command_id in _list_command_ids(runtime, rows):
            command = _wait_for_command(runtime, command_id)
            if command.status is not CommandStatus.SUCCEEDED:
                return {"message": f"{command.status}: {command.outcome}"}, 422
        return {"rows": rows}

    return blueprint
