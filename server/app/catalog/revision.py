import hashlib
import logging
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.catalog.models import CatalogState, RevisionRecord
from app.catalog.prices import get_date_in_japan
from app.catalog.queries import get_catalog_state, iterate_part_records, read_catalog
from app.catalog.schemas import Part, part_adapter

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PartChange:
    action: Literal["added", "updated", "removed"]
    part_id: str
    detail: str


def compute_revision_id(version: int, removed_ids: Iterable[str], parts: Iterable[Part]) -> str:
    """Hash a state, so that a seeded snapshot keeps its revision only if nobody edited it."""
    digest = hashlib.sha256(" ".join([str(version), *sorted(removed_ids)]).encode())
    for part in parts:
        digest.update(part_adapter.dump_json(part))
    return digest.hexdigest()[:32]


def get_next_change_time(session: Session, previous_change_time: datetime) -> datetime:
    """Return the database's current time, or the first second after `previous_change_time`.

    now() would be the start of the transaction, before the wait for the lock. Whole seconds keep
    a timestamp exact in JavaScript, whose dates have no microseconds.
    """
    current_time: datetime = session.scalars(select(func.clock_timestamp())).one()
    change_time = max(current_time, previous_change_time + timedelta(seconds=1))
    return change_time.astimezone(UTC).replace(microsecond=0)


def lock_catalog_state(session: Session) -> CatalogState:
    is_locked = session.scalar(select(CatalogState.id).with_for_update(skip_locked=True)) is None
    if is_locked and session.scalar(select(CatalogState.id)):
        logger.warning("Waiting for another command to finish changing the catalog...")
    return get_catalog_state(session, for_update=True)


class Revision:
    """The next version of the catalog. Creating one waits until no other is uncommitted."""

    def __init__(self, session: Session) -> None:
        self._session = session
        self._state = lock_catalog_state(session)
        self.previous_version = self._state.version
        self.change_time = get_next_change_time(session, self._state.changed_at)
        self.date_in_japan = get_date_in_japan(self.change_time)
        self.records_by_id = {record.id: record for record in iterate_part_records(session)}
        self.changes: list[PartChange] = []
        # Why an input was not applied, by part id.
        self.skip_reasons: dict[str, str] = {}

    @property
    def version(self) -> int:
        return self.previous_version + 1 if self.changes else self.previous_version

    def finish(self) -> None:
        """Make this the current revision, if it has changes."""
        if not self.changes:
            return
        catalog = read_catalog(self._session)
        revision_id = compute_revision_id(self.version, catalog.removed_ids, catalog.parts)
        self._state.version = self.version
        self._state.changed_at = self.change_time
        self._state.revision_id = revision_id
        self._session.add(RevisionRecord(id=revision_id, changed_at=self.change_time))
