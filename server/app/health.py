from typing import Literal

from fastapi import APIRouter, Response

from app.catalog.fields import ApiModel
from app.catalog.response_cache import CurrentCatalog

router = APIRouter()


class HealthResponse(ApiModel):
    status: Literal["ok"]
    catalog_version: int


@router.get("/health", operation_id="checkHealth")
def check_health(catalog: CurrentCatalog, response: Response) -> HealthResponse:
    """Succeed when the database answers and holds a readable catalog."""
    response.headers["Cache-Control"] = "no-store"
    return HealthResponse(status="ok", catalog_version=catalog.version)
