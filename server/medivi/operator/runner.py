"""Runs the operator's commands, in order, through the services that the API uses."""

from collections.abc import Mapping
from datetime import timedelta

import structlog
from pydantic import ConfigDict, validate_call
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from medivi.clock import get_now
from medivi.context import Context
from medivi.errors import ApiError
from medivi.feature import Job, OperatorCommandHandler
from medivi.localization import Language
from medivi.operator.errors import CommandRefusedError
from medivi.operator.models import CommandStatus, OperatorCommand

logger = structlog.get_logger()

Handlers = Mapping[str, OperatorCommandHandler]


def _claim_next_command(context: Context) -> OperatorCommand | None:
    """Wait for the oldest command rather than skip it, so that workers keep the order."""
    return context.session.scalar(
        select(OperatorCommand)
        .where(OperatorCommand.status == CommandStatus.PENDING)
        .order_by(OperatorCommand.id)
        .limit(1)
        .with_for_update()
    )


def _execute_command(
    context: Context, handlers: Handlers, command: OperatorCommand
) -> tuple[CommandStatus, str]:
    try:
        with context.session.begin_nested():
            outcome = handlers[command.name](context, **command.arguments)
    except CommandRefusedError as error:
        return CommandStatus.FAILED, str(error)
    except ApiError as error:
        return CommandStatus.FAILED, f"{error.code}: {error.render_message(Language.ENGLISH)}"
    except OperationalError:
        # A lost connection or a deadlock: the command stays pending for the next run.
        raise
    except Exception as error:
        logger.exception("operator_command_failed", command_id=command.id)
        return CommandStatus.FAILED, f"unexpected {type(error).__name__}; see the worker's log"
    return CommandStatus.SUCCEEDED, outcome


def create_command_job(handlers: Handlers) -> Job:
    # Converts the JSON arguments to each handler's annotated types, such as UUID.
    add_validation = validate_call(config=ConfigDict(arbitrary_types_allowed=True))
    validating_handlers = {name: add_validation(handler) for name, handler in handlers.items()}

    def run_operator_commands(context: Context) -> None:
        while command := _claim_next_command(context):
            command.status, command.outcome = _execute_command(
                context, validating_handlers, command
            )
            command.finished_at = get_now()
            context.commit()

    return Job(run_operator_commands, timedelta(seconds=0.5))
