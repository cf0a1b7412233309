"""Seeding and removal. The caller commits the session or rolls it back."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.catalog.errors import CatalogAlreadySeededError, CatalogError
from app.catalog.files.snapshot_file import Snapshot
from app.catalog.models import (
    CATALOG_STATE_ID,
    CatalogState,
    PartRecord,
    RevisionRecord,
    Tombstone,
    get_column_values,
)
from app.catalog.part_checks import iterate_value_problems
from app.catalog.revision import PartChange, Revision, compute_revision_id, get_next_change_time


def seed_catalog(session: Session, snapshot: Snapshot) -> None:
    """Load a snapshot into an empty database, keeping its version and timestamps."""
    # The snapshot may come from a machine whose clock is ahead, so no date is in the future.
    if problems := list(iterate_value_problems(snapshot.parts, today=date.max)):
        raise CatalogError("Nothing was seeded. Correct these parts:", problems)

    # A snapshot has no removal times. A time after every part reaches every app that lacks them.
    seed_time = get_next_change_time(session, max(part.updated_at for part in snapshot.parts))
    revision_id = compute_revision_id(snapshot.version, snapshot.removed_ids, snapshot.parts)
    inserted_id = session.scalar(
        insert(CatalogState)
        .values(
            id=CATALOG_STATE_ID,
            version=snapshot.version,
            changed_at=seed_time,
            revision_id=revision_id,
        )
        .on_conflict_do_nothing()
        .returning(CatalogState.id)
    )
    if inserted_id is None:
        raise CatalogAlreadySeededError

    session.add(RevisionRecord(id=revision_id, changed_at=seed_time))
    session.execute(
        # Without render_nulls, each change in the set of null columns starts a new batch.
        insert(PartRecord).execution_options(render_nulls=True),
        [get_column_values(part, part.updated_at) for part in snapshot.parts],
    )
    session.add_all(
        Tombstone(part_id=part_id, removed_at=seed_time) for part_id in snapshot.removed_ids
    )


def remove_parts(session: Session, part_ids: list[str]) -> Revision:
    """Replace parts with tombstones. An id that is already removed changes nothing."""
    revision = Revision(session)
    known_ids = {*revision.records_by_id, *session.scalars(select(Tombstone.part_id))}
    if unknown_ids := [part_id for part_id in part_ids if part_id not in known_ids]:
        raise CatalogError("Nothing was removed. No part has these ids:", unknown_ids)

    for part_id in sorted(revision.records_by_id.keys() & part_ids):
        record = revision.records_by_id[part_id]
        session.delete(record)
        session.add(Tombstone(part_id=part_id, removed_at=revision.change_time))
        revision.changes.append(PartChange("removed", part_id, f"{record.maker} {record.name}"))
    revision.finish()
    return revision
