from datetime import date
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.catalog.errors import CatalogError
from app.catalog.files.part_file import MAX_PART_COUNT, UNKNOWN_UPDATE_TIME
from app.catalog.models import PartRecord, Tombstone
from app.catalog.part_changes import describe_differences, merge_parts
from app.catalog.part_checks import iterate_spelling_problems, iterate_value_problems
from app.catalog.prices import describe_price
from app.catalog.revision import PartChange, Revision
from app.catalog.schemas import Part


class ImportMode(StrEnum):
    """What an import keeps of the stored catalog."""

    KEEP_NEWER = "newer"
    KEEP_PRICES_AND_REMOVALS = "prices"
    KEEP_NOTHING = "nothing"


def import_parts(
    session: Session, entries: list[Part], mode: ImportMode = ImportMode.KEEP_NEWER
) -> Revision:
    """Add the parts that are new, and update those that differ."""
    revision = Revision(session)
    stored_parts = {part_id: record.to_part() for part_id, record in revision.records_by_id.items()}
    tombstones = {tombstone.part_id: tombstone for tombstone in session.scalars(select(Tombstone))}

    changed_parts = {}
    for entry in entries:
        if stored_part := stored_parts.get(entry.id):
            part = resolve_update(revision, entry, stored_part, mode)
            if differences := describe_differences(stored_part, part):
                changed_parts[entry.id] = part
                revision.changes.append(PartChange("updated", entry.id, differences))
        elif entry.id in tombstones and should_keep_removal(entry, tombstones[entry.id], mode):
            revision.skip_reasons[entry.id] = "it stays removed"
        else:
            changed_parts[entry.id] = entry
            revision.changes.append(PartChange("added", entry.id, f"{entry.maker} {entry.name}"))

    check_changes(stored_parts, changed_parts, revision.date_in_japan)
    for part in changed_parts.values():
        save_part(session, revision, part, tombstones.get(part.id))
    revision.finish()
    return revision


def should_keep_removal(entry: Part, tombstone: Tombstone, mode: ImportMode) -> bool:
    if mode is ImportMode.KEEP_NEWER:
        return entry.updated_at < tombstone.removed_at
    return mode is ImportMode.KEEP_PRICES_AND_REMOVALS


def should_keep_price(entry: Part, stored_part: Part, mode: ImportMode) -> bool:
    if mode is ImportMode.KEEP_NEWER:
        # An edit of the current part may move its price date back, or clear its price.
        is_price_older = (entry.price_date or date.min) < (stored_part.price_date or date.min)
        return is_price_older and entry.updated_at != stored_part.updated_at
    return mode is ImportMode.KEEP_PRICES_AND_REMOVALS and stored_part.price_jpy is not None


def is_outdated(entry: Part, stored_part: Part) -> bool:
    return entry.updated_at != UNKNOWN_UPDATE_TIME and entry.updated_at < stored_part.updated_at


def resolve_update(revision: Revision, entry: Part, stored_part: Part, mode: ImportMode) -> Part:
    """Return the part to store, and record what of `entry` it leaves out."""
    if mode is ImportMode.KEEP_NEWER and is_outdated(entry, stored_part):
        if describe_differences(stored_part, merge_parts(entry, stored_part)):
            revision.skip_reasons[entry.id] = "the stored part is newer than the entry's updatedAt"
        return stored_part

    entry_price, stored_price = describe_price(entry), describe_price(stored_part)
    keep_stored_price = entry_price != stored_price and should_keep_price(entry, stored_part, mode)
    if keep_stored_price:
        revision.skip_reasons[entry.id] = f"it keeps {stored_price}; the file has {entry_price}"
    return merge_parts(entry, stored_part, keep_stored_price=keep_stored_price)


def check_changes(
    stored_parts: dict[str, Part], changed_parts: dict[str, Part], today: date
) -> None:
    if len(stored_parts | changed_parts) > MAX_PART_COUNT:
        raise CatalogError(
            f"Nothing was imported. The catalog's limit is {MAX_PART_COUNT:,} parts."
        )
    if problems := [
        *iterate_value_problems(changed_parts.values(), today),
        *iterate_spelling_problems(stored_parts, changed_parts),
    ]:
        raise CatalogError("Nothing was imported. Correct these parts:", problems)


def save_part(
    session: Session, revision: Revision, part: Part, tombstone: Tombstone | None
) -> None:
    record = revision.records_by_id.get(part.id) or PartRecord()
    if tombstone:
        # If the part returns without a price, clients of the priced catalog still need the removal.
        record.price_removed_at = tombstone.removed_at
        session.delete(tombstone)
    record.copy_from_part(part, revision.change_time)
    session.add(record)
