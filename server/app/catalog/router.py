import gzip
from collections.abc import Iterator
from datetime import datetime
from io import BytesIO
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response, status
from fastapi.responses import StreamingResponse
from pydantic import AwareDatetime, BeforeValidator

from app.catalog.encoded_catalog import EncodedResponse
from app.catalog.response_cache import get_current_catalog
from app.catalog.schemas import CatalogResponse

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
    updated_after: Annotated[
        IsoDatetime | None,
        Query(alias="updatedAfter", description="The newest updatedAt that the client holds."),
    ] = None,
    revision: Annotated[
        str | None,
        Query(description="The revision that the client holds. It overrides updatedAfter."),
    ] = None,
    include_unpriced: Annotated[
        bool, Query(alias="includeUnpriced", description="Whether to list parts without a price.")
    ] = False,
) -> Response:
    """Return the changes since `revision` or `updatedAfter`.

    Without either, or with a revision that this server never had, return the whole catalog.
    """
    catalog = get_current_catalog(request)
    cursor = updated_after if revision is None else catalog.change_times_by_revision.get(revision)
    return create_http_response(request, catalog.get_response(cursor, include_unpriced))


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
