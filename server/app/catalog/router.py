import gzip
from collections.abc import Iterator
from datetime import datetime
from io import BytesIO
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response, status
from fastapi.responses import StreamingResponse
from pydantic import AwareDatetime, BeforeValidator

from app.catalog.response_cache import EncodedResponse, ResponseCache
from app.catalog.schemas import CatalogResponse
from app.database import SnapshotSession

# A CDN may reuse a response for a minute. A device always revalidates, so that a manual update
# is never answered from its own HTTP cache.
CACHE_CONTROL = "public, max-age=0, s-maxage=60"
CHUNK_SIZE_BYTES = 256 * 1024

# Pydantic alone would read a number, such as 20270110, as a Unix timestamp.
IsoDatetime = Annotated[AwareDatetime, BeforeValidator(datetime.fromisoformat)]

router = APIRouter(prefix="/catalog")


@router.get(
    "/parts",
    operation_id="listParts",
    response_model=CatalogResponse,
    responses={status.HTTP_304_NOT_MODIFIED: {"description": "If-None-Match holds the ETag."}},
)
def list_parts(
    request: Request,
    session: SnapshotSession,
    updated_after: Annotated[
        IsoDatetime | None,
        Query(alias="updatedAfter", description="The newest updatedAt that the client holds."),
    ] = None,
) -> Response:
    """Return the parts changed and removed after `updatedAfter`, or all of them without it."""
    response_cache: ResponseCache = request.state.response_cache
    return create_http_response(request, response_cache.get_response(session, updated_after))


def create_http_response(request: Request, encoded: EncodedResponse) -> Response:
    headers = {"ETag": encoded.etag, "Cache-Control": CACHE_CONTROL, "Vary": "Accept-Encoding"}
    if encoded.etag.removeprefix("W/") in request.headers.get("If-None-Match", ""):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)

    headers["Content-Type"] = "application/json"
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        return Response(encoded.gzip_body, headers=headers | {"Content-Encoding": "gzip"})
    return StreamingResponse(decompress_in_chunks(encoded.gzip_body), headers=headers)


def decompress_in_chunks(gzip_body: bytes) -> Iterator[bytes]:
    with gzip.open(BytesIO(gzip_body)) as stream:
        while chunk := stream.read(CHUNK_SIZE_BYTES):
            yield chunk
