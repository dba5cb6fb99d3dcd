from sqlalchemy import select

from medivi.content.models import Guide
from medivi.content.schemas import GuideList, GuideResponse
from medivi.context import Context
from medivi.errors import NotFoundError
from medivi.localization import Language


def _build_response(guide: Guide, language: Language) -> GuideResponse:
    title, body = guide.get_title_and_body(language)
    return GuideResponse(
        id=guide.id, slug=guide.slug, audience=guide.audience, title=title, body=body
    )


def list_guides(context: Context, language: Language) -> GuideList:
    guides = context.session.scalars(select(Guide).order_by(Guide.position, Guide.slug))
    return GuideList(items=[_build_response(guide, language) for guide in guides])


def get_guide(context: Context, slug: str, language: Language) -> GuideResponse:
    guide = context.session.scalar(select(Guide).where(Guide.slug == slug))
    if guide is None:
        raise NotFoundError
    return _build_response(guide, language)
