"""What a service receives: settings, adapters and one database session."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Engine, text
from sqlalchemy.orm import Session

from medivi.adapters.registry import Adapters
from medivi.database import create_database_engine
from medivi.settings import Settings

_NOTIFY = text("SELECT pg_notify(:channel, :payload)")


class Context:
    def __init__(
        self, settings: Settings, adapters: Adapters, session: Session, event_engine: Engine
    ) -> None:
        self.settings = settings
        self.adapters = adapters
        self.session = session
        self._event_engine = event_engine
        self._pending_events: set[tuple[str, str]] = set()

    def publish_after_commit(self, channel: str, payload: str) -> None:
        """Queue a PostgreSQL NOTIFY. Inside the transaction it would serialise all commits."""
        self._pending_events.add((channel, payload))

    def commit(self) -> None:
        self.session.commit()
        while self._pending_events:
            channel, payload = self._pending_events.pop()
            with self._event_engine.connect() as connection:
                connection.execute(_NOTIFY, {"channel": channel, "payload": payload})

    def rollback(self) -> None:
        self._pending_events.clear()
        self.session.rollback()


class Runtime:
    """The resources that one process shares between its requests or jobs."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.engine: Engine = create_database_engine(
            settings.database_url.get_secret_value(), settings.database_pool_size
        )
        # Shares the pool. Without BEGIN and COMMIT, an event takes one round trip, not three.
        self._event_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    @contextmanager
    def open_context(self) -> Iterator[Context]:
        """Yield a context that commits on exit, or rolls back on an exception."""
        with Session(self.engine, expire_on_commit=False) as session:
            context = Context(self.settings, self.adapters, session, self._event_engine)
            yield context
            context.commit()
