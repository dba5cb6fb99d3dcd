from typing import Literal

from sqlalchemy import select

from medivi.api.router import Router
from medivi.context import Context
from medivi.feature import Feature
from medivi.schemas import ApiModel

router = Router("health")


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health", is_public=True)
def get_health(context: Context) -> HealthResponse:
    """Answer 200 when the database is reachable."""
    context.session.execute(select(1))
    return HealthResponse()


FEATURE = Feature(routers=[router])
