from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta, timezone
from typing import Literal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.catalog.models import PartRecord
from app.catalog.queries import get_catalog_state

JAPAN_TIME_ZONE = timezone(timedelta(hours=9))


@dataclass(frozen=True)
class PartChange:
    action: Literal["added", "updated", "removed"]
    part_id: str
    detail: str


def get_next_change_time(session: Session, previous_change_time: datetime) -> datetime:
    """Return the database's current time, or the first second after `previous_change_time`.

    now() would be the start of the transaction, before the wait for the lock. Whole seconds keep
    a timestamp exact in JavaScript, whose dates have no microseconds.
    """
    current_time: datetime = session.scalars(select(func.clock_timestamp())).one()
    change_time = max(current_time, previous_change_time + timedelta(seconds=1))
    return change_time.astimezone(UTC).replace(microsecond=0)


class Revision:
    """The next version of the catalog. Creating one waits until no other is uncommitted."""

    def __init__(self, session: Session) -> None:
        self._state = get_catalog_state(session, for_update=True)
        self.previous_version = self._state.version
        self.change_time = get_next_change_time(session, self._state.changed_at)
        self.date_in_japan: date = self.change_time.astimezone(JAPAN_TIME_ZONE).date()
        self.records_by_id = {record.id: record for record in session.scalars(select(PartRecord))}
        self.changes: list[PartChange] = []

    @property
    def version(self) -> int:
        return self.previous_version + 1 if self.changes else self.previous_version

    def record_change(self, change: PartChange) -> None:
        self.changes.append(change)
        self._state.version = self.version
        self._state.changed_at = self.change_time
