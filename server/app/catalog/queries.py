from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.catalog.errors import CatalogNotSeededError
from app.catalog.models import CATALOG_STATE_ID, CatalogState, PartRecord, Tombstone
from app.catalog.schemas import CatalogResponse


def get_catalog_state(session: Session, *, for_update: bool = False) -> CatalogState:
    state = session.get(CatalogState, CATALOG_STATE_ID, with_for_update=for_update)
    if state is None:
        raise CatalogNotSeededError
    return state


def iterate_part_records(
    session: Session, updated_after: datetime | None = None
) -> Iterable[PartRecord]:
    query = select(PartRecord).order_by(PartRecord.position)
    if updated_after:
        query = query.where(PartRecord.updated_at > updated_after)
    return session.scalars(query, execution_options={"yield_per": 1_000})


def read_catalog(session: Session) -> CatalogResponse:
    state = get_catalog_state(session)
    return CatalogResponse(
        version=state.version,
        revision=state.revision_id,
        is_full=True,
        removed_ids=sorted(session.scalars(select(Tombstone.part_id))),
        parts=[record.to_part() for record in iterate_part_records(session)],
    )
