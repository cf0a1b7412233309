from typing import Literal

from fastapi import APIRouter, Response

from app.catalog.fields import ApiModel
from app.catalog.queries import get_catalog_state
from app.database import SnapshotSession

router = APIRouter()


class HealthResponse(ApiModel):
    status: Literal["ok"]
    catalog_version: int


@router.get("/health", operation_id="checkHealth")
def check_health(session: SnapshotSession, response: Response) -> HealthResponse:
    """Succeed when the database answers and holds a catalog."""
    response.headers["Cache-Control"] = "no-store"
    return HealthResponse(status="ok", catalog_version=get_catalog_state(session).version)
