"""Maps every exception to the `{code, message}` response."""

from datetime import datetime

import structlog
from flask import Flask, Response, g, request
from werkzeug.exceptions import HTTPException, MethodNotAllowed, NotFound, RequestEntityTooLarge

from medivi.api.request_language import get_request_language
from medivi.errors import (
    ApiError,
    InternalError,
    InvalidRequestError,
    NotFoundError,
    RequestTooLargeError,
)
from medivi.schemas import ApiModel

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    code: str
    message: str
    field: str | None = None
    remaining_attempts: int | None = None
    locked_until: datetime | None = None
    retry_after_seconds: int | None = None
    limit: int | None = None
    remaining: int | None = None


def _handle_api_error(error: ApiError) -> Response:
    g.error_code = error.code
    message = error.render_message(get_request_language())
    body = ErrorResponse.model_validate({**error.details, "code": error.code, "message": message})
    response = Response(
        body.model_dump_json(exclude_none=True), error.status, mimetype="application/json"
    )
    if body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.retry_after_seconds)
    return response


def _handle_http_error(error: HTTPException) -> Response:
    if isinstance(error, NotFound | MethodNotAllowed):
        return _handle_api_error(NotFoundError())
    if isinstance(error, RequestEntityTooLarge):
        limit = request.max_content_length or 0
        limit_text = f"{limit // 2**20} MB" if limit >= 2**20 else f"{limit // 2**10} KB"
        return _handle_api_error(RequestTooLargeError(limit=limit, limit_text=limit_text))
    return _handle_api_error(InvalidRequestError(field="request"))


def _handle_unexpected_error(_error: Exception) -> Response:
    logger.exception("request_failed")
    return _handle_api_error(InternalError())


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(Exception, _handle_unexpected_error)
