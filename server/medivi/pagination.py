"""Keyset pagination on an identity column, newest first."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from pydantic import StringConstraints
from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute, Session

from medivi.schemas import DEFAULT_PAGE_SIZE, ApiModel, PageSize

Item = TypeVar("Item")


class PageQuery(ApiModel):
    cursor: Annotated[str, StringConstraints(pattern=r"^[0-9]{1,18}$")] | None = None
    limit: PageSize = DEFAULT_PAGE_SIZE


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: Sequence[Item]
    next_cursor: str | None


def build_page(items: Sequence[Item], limit: int, get_cursor: Callable[[Item], str]) -> Page[Item]:
    """Build a page from a query that fetched up to `limit + 1` items."""
    next_cursor = get_cursor(items[limit - 1]) if len(items) > limit else None
    return Page(items[:limit], next_cursor)


def fetch_page(
    session: Session,
    statement: Select[Item],
    identity_column: InstrumentedAttribute[int],
    query: PageQuery,
) -> Page[Item]:
    if query.cursor is not None:
        statement = statement.where(identity_column < int(query.cursor))
    items = session.scalars(statement.order_by(identity_column.desc()).limit(query.limit + 1)).all()
    return build_page(items, query.limit, lambda item: str(getattr(item, identity_column.key)))
