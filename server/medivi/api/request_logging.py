"""One log line and one request ID per request."""

from time import perf_counter
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request

logger = structlog.get_logger()


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.start_time = perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def _finish_request(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    # The route template stands in for the URL, which can hold a signed link or a location.
    logger.info(
        "request",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        error_code=g.get("error_code"),
        duration_ms=round((perf_counter() - g.start_time) * 1000, 1),
    )
    return response


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_finish_request)
