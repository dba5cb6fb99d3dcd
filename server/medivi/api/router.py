"""Route declarations. A handler's annotations define both its validation and its OpenAPI entry."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, TypedDict, TypeVar, Unpack, get_type_hints

Handler = TypeVar("Handler", bound=Callable[..., Any])

DEFAULT_MAX_BODY_BYTES = 64 * 1024


class RouteOptions(TypedDict, total=False):
    is_public: bool
    media_type: str
    max_body_bytes: int


@dataclass(frozen=True)
class Route:
    """One operation. The handler may declare these parameters, by name:

    - `context`: a `Context`, committed after the handler returns
    - `user`: the `CurrentUser`
    - `body`, `query`, `form`: an `ApiModel` read from JSON, the query string or form fields
    - `file`: the multipart `FileStorage` named "file"
    - `idempotency_key`: the `Idempotency-Key` header, as `UUID` or `UUID | None`
    - each `{name}` in `path`

    It returns an `ApiModel`, None for 204, or a Flask `Response` of `media_type`.
    """

    method: str
    path: str
    handler: Callable[..., Any]
    is_public: bool = False
    media_type: str = "application/json"
    max_body_bytes: int = DEFAULT_MAX_BODY_BYTES

    def get_annotations(self) -> dict[str, Any]:
        return get_type_hints(self.handler, include_extras=True)

    def get_path_parameter_names(self) -> list[str]:
        return re.findall(r"\{(\w+)\}", self.path)


class Router:
    def __init__(self, tag: str) -> None:
        self.tag = tag
        self.routes: list[Route] = []

    def get(self, path: str, **options: Unpack[RouteOptions]) -> Callable[[Handler], Handler]:
        return self._create_decorator("GET", path, options)

    def post(self, path: str, **options: Unpack[RouteOptions]) -> Callable[[Handler], Handler]:
        return self._create_decorator("POST", path, options)

    def put(self, path: str, **options: Unpack[RouteOptions]) -> Callable[[Handler], Handler]:
        return self._create_decorator("PUT", path, options)

    def patch(self, path: str, **options: Unpack[RouteOptions]) -> Callable[[Handler], Handler]:
        return self._create_decorator("PATCH", path, options)

    def delete(self, path: str, **options: Unpack[RouteOptions]) -> Callable[[Handler], Handler]:
        return self._create_decorator("DELETE", path, options)

    def _create_decorator(
        self, method: str, path: str, options: RouteOptions
    ) -> Callable[[Handler], Handler]:
        def add_route(handler: Handler) -> Handler:
            self.routes.append(Route(method, path, handler, **options))
            return handler

        return add_route
