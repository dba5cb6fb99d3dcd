from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, tuple_

from medivi.clock import get_now
from medivi.content.models import NewsItem
from medivi.content.schemas import NewsItemResponse, NewsPage, NewsQuery
from medivi.context import Context
from medivi.localization import Language
from medivi.pagination import build_page

_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
_MICROSECOND = timedelta(microseconds=1)


def _format_cursor(item: NewsItem) -> str:
    return f"{(item.published_at - _EPOCH) // _MICROSECOND}-{item.id.hex}"


def _parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    microseconds, item_id = cursor.split("-")
    return _EPOCH + int(microseconds) * _MICROSECOND, UUID(item_id)


def _build_response(item: NewsItem, language: Language) -> NewsItemResponse:
    title, body = item.get_title_and_body(language)
    return NewsItemResponse(id=item.id, title=title, body=body, published_at=item.published_at)


def list_news(context: Context, query: NewsQuery, language: Language) -> NewsPage:
    statement = (
        select(NewsItem)
        .where(NewsItem.published_at <= get_now())
        .order_by(NewsItem.published_at.desc(), NewsItem.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor is not None:
        sort_key = tuple_(NewsItem.published_at, NewsItem.id)
        statement = statement.where(sort_key < _parse_cursor(query.cursor))
    page = build_page(context.session.scalars(statement).all(), query.limit, _format_cursor)
    return NewsPage(
        items=[_build_response(item, language) for item in page.items],
        next_cursor=page.next_cursor,
    )
