"""A minimal HTTP client for load: it shares the server's cores, so it must cost little."""

import json
from http.client import HTTPConnection, HTTPException
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from medivi_dev.environment import LOOPBACK_ADDRESS

# The app's timeout.
_TIMEOUT_SECONDS = 15


class Reply(NamedTuple):
    status: int
    content: bytes

    def parse_json(self) -> Any:
        return json.loads(self.content) if self.content else None


class EncodedBody(NamedTuple):
    """A request body that is sent as it is, not as JSON."""

    content_type: str
    content: bytes


class ApiClient:
    """One keep-alive connection; not shared between threads."""

    def __init__(self, port: int) -> None:
        self._connection = HTTPConnection(LOOPBACK_ADDRESS, port, timeout=_TIMEOUT_SECONDS)

    def close(self) -> None:
        self._connection.close()

    def send_request(
        self, method: str, path: str, token: str = "", body: Any = None, key: UUID | None = None
    ) -> Reply:
        """Raise `OSError` if no complete response arrives."""
        headers = {"Authorization": f"Bearer {token}", "Idempotency-Key": str(key or uuid4())}
        if isinstance(body, EncodedBody):
            headers["Content-Type"], content = body
        else:
            content = b"" if body is None else json.dumps(body).encode()
        try:
            self._connection.request(method, path, content, headers)
            response = self._connection.getresponse()
            return Reply(response.status, response.read())
        except (OSError, HTTPException) as error:
            self.close()
            raise ConnectionError(f"{method} {path} got no response") from error

    def call(self, method: str, path: str, token: str = "", body: Any = None) -> Reply:
        """Raise `OSError` unless the request succeeds."""
        reply = self.send_request(method, path, token, body)
        if reply.status >= 300:
            raise OSError(f"{method} {path} returned {reply.status}: {reply.content!r}")
        return reply
