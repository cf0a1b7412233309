"""Reads and writes snapshots: files in the shape of the API's full response."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from pydantic import AwareDatetime, ValidationError

from app.catalog.errors import CatalogError
from app.catalog.fields import ApiModel, PartId, Version
from app.catalog.files.json_file import read_json
from app.catalog.files.part_file import validate_parts
from app.catalog.files.text import replace_file
from app.catalog.schemas import CatalogResponse, Part


@dataclass
class Snapshot:
    version: int
    removed_ids: list[str]
    parts: list[Part]


class SnapshotDocument(ApiModel):
    version: Version
    removed_ids: list[PartId]
    parts: list[Any]


class PartStamp(ApiModel):
    updated_at: AwareDatetime


class SnapshotStamps(ApiModel):
    """What dates a snapshot, including one whose parts follow a later schema."""

    version: int
    revision: str | None = None
    parts: list[PartStamp]


def read_snapshot_file(path: Path) -> Snapshot:
    try:
        document = SnapshotDocument.model_validate(read_json(path), strict=True)
    except ValidationError as error:
        raise CatalogError(
            f"{path} must hold an object with version, removedIds and parts:",
            (
                f"{'.'.join(map(str, detail['loc'])) or 'file'}: {detail['msg']}"
                for detail in error.errors()
            ),
        ) from error
    parts = validate_parts(document.parts, path, document.removed_ids)
    return Snapshot(document.version, document.removed_ids, parts)


def read_snapshot_stamps(path: Path) -> SnapshotStamps | None:
    """Return None unless `path` is a snapshot."""
    try:
        return SnapshotStamps.model_validate(read_json(path)) if path.is_file() else None
    except (CatalogError, ValidationError):
        return None


def write_snapshot_file(catalog: CatalogResponse, path: Path) -> None:
    """Write one part a line."""
    field_lines = "".join(
        f'"{name}": {json.dumps(value)},\n'
        for name, value in catalog.model_dump(exclude={"parts"}).items()
    )
    part_lines = ",\n".join(part.model_dump_json() for part in catalog.parts)
    replace_file(path, f'{{\n{field_lines}"parts": [\n{part_lines}\n]\n}}\n')
