"""What a feature package contributes to the API, the worker and the command line."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta

import click
from flask import Blueprint

from medivi.api.router import Router
from medivi.context import Context


@dataclass(frozen=True)
class Job:
    """Runs in every worker, so `run` must claim its rows with `FOR UPDATE SKIP LOCKED`."""

    run: Callable[[Context], object]
    interval: timedelta


# Takes the context and the SQL function's arguments as keywords, and returns the text for
# `operator.command_log`. It must not commit: the effect and the outcome share one transaction.
OperatorCommandHandler = Callable[..., str]


@dataclass(frozen=True)
class Feature:
    routers: Sequence[Router] = ()
    # Pages and callbacks for browsers and gateways: no session, and not in OpenAPI.
    blueprints: Sequence[Blueprint] = ()
    jobs: Sequence[Job] = ()
    operator_commands: Mapping[str, OperatorCommandHandler] = field(default_factory=dict)
    cli_commands: Sequence[click.Command] = ()
