from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from app.catalog.errors import CatalogNotSeededError
from app.catalog.models import CATALOG_STATE_ID, CatalogState, PartRecord, Tombstone
from app.catalog.schemas import CatalogResponse


def get_catalog_state(session: Session, *, for_update: bool = False) -> CatalogState:
    state = session.get(CatalogState, CATALOG_STATE_ID, with_for_update=for_update)
    if state is None:
        raise CatalogNotSeededError
    return state


def find_last_change_time(session: Session, not_after: datetime) -> datetime | None:
    """Return the newest timestamp of a part or tombstone that is at most `not_after`."""
    last_update = select(func.max(PartRecord.updated_at)).where(PartRecord.updated_at <= not_after)
    last_removal = select(func.max(Tombstone.removed_at)).where(Tombstone.removed_at <= not_after)
    change_time: datetime | None = session.scalar(
        select(func.greatest(last_update.scalar_subquery(), last_removal.scalar_subquery()))
    )
    return change_time


def read_catalog(session: Session, updated_after: datetime | None = None) -> CatalogResponse:
    """Return the changes later than `updated_after`, or the whole catalog when it is None."""
    part_query = select(PartRecord).order_by(PartRecord.position)
    removed_id_query = select(Tombstone.part_id)
    if updated_after is not None:
        part_query = part_query.where(PartRecord.updated_at > updated_after)
        removed_id_query = removed_id_query.where(Tombstone.removed_at > updated_after)

    records = session.scalars(part_query, execution_options={"yield_per": 1_000})
    return CatalogResponse(
        parts=[record.to_part() for record in records],
        removed_ids=sorted(session.scalars(removed_id_query)),
        version=get_catalog_state(session).version,
    )
