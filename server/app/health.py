from typing import Literal

from fastapi import APIRouter, Request, Response

from app.catalog.fields import ApiModel
from app.catalog.response_cache import get_current_catalog

router = APIRouter()


class HealthResponse(ApiModel):
    status: Literal["ok"]
    catalog_version: int


@router.get("/health", operation_id="checkHealth")
def check_health(request: Request, response: Response) -> HealthResponse:
    """Succeed when the database answers and holds a readable catalog."""
    response.headers["Cache-Control"] = "no-store"
    return HealthResponse(status="ok", catalog_version=get_current_catalog(request).version)
