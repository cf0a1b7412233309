"""Brings a development database up to the snapshot, keeping the developer's own changes."""

import hashlib
from pathlib import Path

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from app.catalog.files.part_file import UNKNOWN_UPDATE_TIME
from app.catalog.files.snapshot_file import Snapshot, read_snapshot_file
from app.catalog.models import CatalogState, PartRecord
from app.catalog.part_import import import_parts
from app.catalog.service import remove_parts, seed_catalog


def load_snapshot(session: Session, path: Path) -> None:
    """Seed or import the snapshot, unless it is the one that was loaded last."""
    digest = hashlib.sha256(path.read_bytes()).hexdigest()
    # A schema of its own hides the table from Alembic's comparison with the models.
    session.execute(text("CREATE SCHEMA IF NOT EXISTS dev"))
    session.execute(text("CREATE TABLE IF NOT EXISTS dev.loaded_snapshot (digest text)"))
    if session.scalar(select(CatalogState.id)) is None:
        seed_catalog(session, read_snapshot_file(path))
    elif session.scalar(text("SELECT digest FROM dev.loaded_snapshot")) != digest:
        import_snapshot(session, read_snapshot_file(path))
    session.execute(text("DELETE FROM dev.loaded_snapshot"))
    session.execute(text("INSERT INTO dev.loaded_snapshot VALUES (:digest)"), {"digest": digest})


def import_snapshot(session: Session, snapshot: Snapshot) -> None:
    # Another database stamped the snapshot, so its times say nothing about this one's changes.
    unstamped = {"updated_at": UNKNOWN_UPDATE_TIME}
    import_parts(session, [part.model_copy(update=unstamped) for part in snapshot.parts])
    stored_ids = select(PartRecord.id).where(PartRecord.id.in_(snapshot.removed_ids))
    remove_parts(session, list(session.scalars(stored_ids)))
