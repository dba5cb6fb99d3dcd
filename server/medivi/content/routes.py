from medivi.api.request_language import get_request_language
from medivi.api.router import Router
from medivi.auth.current_user import CurrentUser
from medivi.content import feedback, guides, news
from medivi.content.schemas import FeedbackRequest, GuideList, GuideResponse, NewsPage, NewsQuery
from medivi.context import Context

router = Router("content")


@router.get("/guides")
def list_guides(context: Context) -> GuideList:
    """List every guide with its body, so that one request makes them all readable offline."""
    return guides.list_guides(context, get_request_language())


@router.get("/guides/{slug}")
def get_guide(context: Context, slug: str) -> GuideResponse:
    return guides.get_guide(context, slug, get_request_language())


@router.get("/news")
def list_news(context: Context, query: NewsQuery) -> NewsPage:
    """List the published news, newest first."""
    return news.list_news(context, query, get_request_language())


@router.post("/feedback")
def submit_feedback(context: Context, user: CurrentUser, body: FeedbackRequest) -> None:
    """Store the feedback and mail it to the operator."""
    feedback.submit_feedback(context, user, body)
