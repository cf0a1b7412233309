from pathlib import Path

from sqlalchemy.orm import Session

from app.catalog.errors import CatalogError
from app.catalog.files.snapshot_file import read_snapshot_stamps, write_snapshot_file
from app.catalog.models import RevisionRecord
from app.catalog.queries import read_catalog
from app.catalog.schemas import CatalogResponse


def export_snapshot(session: Session, path: Path, *, force: bool = False) -> CatalogResponse:
    catalog = read_catalog(session)
    if not force and (cause := describe_newer_snapshot(session, path, catalog)):
        raise CatalogError(
            f"{path} is newer than the database: {cause}. "
            "Check DATABASE_URL, or overwrite the file with --force."
        )
    write_snapshot_file(catalog, path)
    return catalog


def describe_newer_snapshot(session: Session, path: Path, catalog: CatalogResponse) -> str | None:
    snapshot = read_snapshot_stamps(path)
    if snapshot is None or (snapshot.revision and session.get(RevisionRecord, snapshot.revision)):
        return None
    if snapshot.version > catalog.version:
        return f"it has version {snapshot.version}, and the database has {catalog.version}"

    file_time = max((part.updated_at for part in snapshot.parts), default=None)
    if file_time and all(part.updated_at < file_time for part in catalog.parts):
        return f"it has a change of {file_time.isoformat()}, later than any in the database"
    return None
