"""Changes to the set of parts. The caller commits the session or rolls it back."""

import json
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.catalog.errors import CatalogAlreadySeededError, CatalogError
from app.catalog.models import CATALOG_STATE_ID, CatalogState, PartRecord, Tombstone
from app.catalog.revision import PartChange, Revision, get_next_change_time
from app.catalog.schemas import CatalogResponse, Part


def seed_catalog(session: Session, catalog: CatalogResponse) -> None:
    """Load a snapshot into an empty database, keeping its version and timestamps."""
    # A snapshot has no removal times. A time after every part reaches every app that lacks them.
    seed_time = get_next_change_time(session, max(part.updated_at for part in catalog.parts))
    inserted_id = session.scalar(
        insert(CatalogState)
        .values(id=CATALOG_STATE_ID, version=catalog.version, changed_at=seed_time)
        .on_conflict_do_nothing()
        .returning(CatalogState.id)
    )
    if inserted_id is None:
        raise CatalogAlreadySeededError

    session.add_all(PartRecord.from_part(part, part.updated_at) for part in catalog.parts)
    session.add_all(
        Tombstone(part_id=part_id, removed_at=seed_time) for part_id in catalog.removed_ids
    )


def import_parts(session: Session, parts: list[Part]) -> Revision:
    """Add the parts that are new or were removed, and update those that differ."""
    revision = Revision(session)
    if future_ids := [part.id for part in parts if part.price_date > revision.date_in_japan]:
        raise CatalogError("Nothing was imported. These parts have a future priceDate:", future_ids)

    tombstones = {tombstone.part_id: tombstone for tombstone in session.scalars(select(Tombstone))}
    for part in parts:
        record = revision.records_by_id.get(part.id)
        if record is None:
            if part.id in tombstones:
                session.delete(tombstones[part.id])
            session.add(PartRecord.from_part(part, revision.change_time))
            revision.record_change(PartChange("added", part.id, f"{part.maker} {part.name}"))
        elif differences := describe_differences(record.to_part(), part):
            record.copy_from_part(part, revision.change_time)
            revision.record_change(PartChange("updated", part.id, differences))
    return revision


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
        revision.record_change(PartChange("removed", part_id, f"{record.maker} {record.name}"))
    return revision


def describe_differences(old_part: Part, new_part: Part) -> str:
    """List the fields that differ, other than updatedAt; an empty string if there are none."""
    old_fields = flatten_part(old_part)
    return ", ".join(
        f"{name} {format_value(old_fields[name])} -> {format_value(value)}"
        for name, value in flatten_part(new_part).items()
        if value != old_fields[name]
    )


def flatten_part(part: Part) -> dict[str, Any]:
    fields = part.model_dump(mode="json", exclude={"updated_at"})
    specs = fields.pop("specs")
    return fields | {f"specs.{name}": value for name, value in specs.items()}


def format_value(value: object) -> str:
    return json.dumps(value, ensure_ascii=False)
