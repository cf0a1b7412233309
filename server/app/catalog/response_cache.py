from threading import Lock

from fastapi import Request
from sqlalchemy.orm import Session, sessionmaker

from app.catalog.encoded_catalog import EncodedCatalog
from app.catalog.queries import get_catalog_state


class ResponseCache:
    """One worker's encoded catalog. Every lookup checks the database, so it is never stale."""

    def __init__(self, snapshot_sessionmaker: sessionmaker[Session]) -> None:
        self._sessionmaker = snapshot_sessionmaker
        self._catalog: EncodedCatalog | None = None
        self._encoding_lock = Lock()

    def get_catalog(self) -> EncodedCatalog:
        with self._sessionmaker() as session:
            if catalog := self._find_current_catalog(session):
                return catalog
        # One request encodes a new revision. The others wait without holding a connection.
        with self._encoding_lock, self._sessionmaker() as session:
            if catalog := self._find_current_catalog(session):
                return catalog
            self._catalog = EncodedCatalog(session, previous=self._catalog)
            return self._catalog

    def _find_current_catalog(self, session: Session) -> EncodedCatalog | None:
        revision_id = get_catalog_state(session).revision_id
        catalog = self._catalog
        return catalog if catalog and catalog.revision_id == revision_id else None


def get_current_catalog(request: Request) -> EncodedCatalog:
    response_cache: ResponseCache = request.state.response_cache
    return response_cache.get_catalog()
