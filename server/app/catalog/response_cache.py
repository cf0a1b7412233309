import gzip
import hashlib
from dataclasses import dataclass
from datetime import datetime
from threading import Lock
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy.orm import Session

from app.catalog.queries import find_last_change_time, get_catalog_state, read_catalog
from app.catalog.schemas import CatalogResponse

MAX_CACHED_RESPONSE_COUNT = 64


@dataclass(frozen=True)
class EncodedResponse:
    gzip_body: bytes
    etag: str


def encode_response(catalog: CatalogResponse) -> EncodedResponse:
    body = catalog.model_dump_json().encode()
    # The ETag is weak because the gzip and identity encodings share it.
    return EncodedResponse(
        gzip_body=gzip.compress(body, compresslevel=6, mtime=0),
        etag=f'W/"{hashlib.sha256(body).hexdigest()[:32]}"',
    )


class ResponseCache:
    """One worker's encoded responses. Every lookup checks the database, so none is stale."""

    def __init__(self, max_response_count: int = MAX_CACHED_RESPONSE_COUNT) -> None:
        self._responses: LRUCache[tuple[UUID, datetime | None], EncodedResponse] = LRUCache(
            max_response_count
        )
        self._lock = Lock()

    def get_response(self, session: Session, updated_after: datetime | None) -> EncodedResponse:
        # All values between two changes select the same rows, so they share one entry.
        cursor = updated_after and find_last_change_time(session, updated_after)
        key = (get_catalog_state(session).revision_id, cursor)
        # Encoding under the lock keeps at most one decoded catalog in memory.
        with self._lock:
            if key not in self._responses:
                self._responses[key] = encode_response(read_catalog(session, cursor))
            return self._responses[key]
