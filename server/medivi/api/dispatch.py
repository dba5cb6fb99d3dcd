"""Turns a `Route` into a Flask view: authentication, validation, commit and serialisation."""

from collections.abc import Callable
from typing import Any

from flask import Response, request
from pydantic import BaseModel, TypeAdapter, ValidationError

from medivi.api.router import Route
from medivi.auth.sessions import authenticate_token
from medivi.context import Runtime
from medivi.errors import ApiError, InvalidRequestError, NotFoundError, TextTooLongError

ArgumentReader = Callable[[], Any]


def _convert_validation_error(error: ValidationError, source_name: str) -> ApiError:
    first_error = error.errors(include_input=False, include_url=False)[0]
    field = ".".join(str(part) for part in first_error["loc"]) or source_name
    if first_error["type"] == "string_too_long":
        return TextTooLongError(field=field, limit=first_error["ctx"]["max_length"])
    return InvalidRequestError(field=field)


def _read_file() -> Any:
    if "file" not in request.files:
        raise InvalidRequestError(field="file")
    return request.files["file"]


def _create_path_reader(name: str, adapter: TypeAdapter[Any]) -> ArgumentReader:
    def read_path_parameter() -> Any:
        text = (request.view_args or {})[name]
        if not text.isprintable():
            raise NotFoundError
        try:
            return adapter.validate_python(text)
        except ValidationError as error:
            raise NotFoundError from error

    return read_path_parameter


def _create_reader(name: str, annotation: Any) -> ArgumentReader:
    if name == "file":
        return _read_file
    adapter: TypeAdapter[Any] = TypeAdapter(annotation)
    readers: dict[str, ArgumentReader] = {
        "body": lambda: adapter.validate_json(request.get_data()),
        "query": lambda: adapter.validate_python(request.args.to_dict()),
        "form": lambda: adapter.validate_python(request.form.to_dict()),
        "idempotency_key": lambda: adapter.validate_python(request.headers.get("Idempotency-Key")),
    }
    return readers.get(name) or _create_path_reader(name, adapter)


def _read_argument(name: str, reader: ArgumentReader) -> Any:
    try:
        return reader()
    except ValidationError as error:
        raise _convert_validation_error(error, name) from error


def _get_bearer_token() -> str:
    authorization = request.authorization
    return (authorization.token or "") if authorization and authorization.type == "bearer" else ""


def _serialize_result(result: BaseModel | Response | None) -> Response:
    if result is None:
        return Response(status=204)
    if isinstance(result, Response):
        return result
    return Response(result.model_dump_json(), mimetype="application/json")


def create_view(runtime: Runtime, route: Route) -> Callable[..., Response]:
    annotations = route.get_annotations()
    readers = {
        name: _create_reader(name, annotation)
        for name, annotation in annotations.items()
        if name not in ("context", "user", "return")
    }

    def handle_request(**_path_parameters: str) -> Response:
        request.max_content_length = route.max_body_bytes
        with runtime.open_context() as context:
            user = None if route.is_public else authenticate_token(context, _get_bearer_token())
            provided = {"context": context, "user": user}
            arguments = {name: value for name, value in provided.items() if name in annotations}
            arguments |= {name: _read_argument(name, reader) for name, reader in readers.items()}
            return _serialize_result(route.handler(**arguments))

    return handle_request
