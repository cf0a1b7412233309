"""Every response of one revision, encoded ahead, so that no cursor costs more than another."""

import zlib
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple, Self

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.catalog.gzip_prefixes import GzipPrefixes
from app.catalog.models import PartRecord, RevisionRecord, Tombstone
from app.catalog.queries import get_catalog_state, iterate_part_records
from app.catalog.schemas import CatalogResponse, part_adapter

PART_STATE_QUERY = select(
    PartRecord.id, PartRecord.updated_at, PartRecord.price_jpy, PartRecord.price_removed_at
).order_by(PartRecord.position)


@dataclass(frozen=True)
class EncodedResponse:
    gzip_body: bytes
    etag: str


class EncodedPart(NamedTuple):
    json: bytes
    updated_at: datetime


def iterate_body_chunks(part_groups: Iterable[list[EncodedPart]]) -> Iterator[bytes]:
    """Yield the start of a response's JSON, and then one chunk for each group."""
    yield b'{"parts":['
    for index, parts in enumerate(part_groups):
        yield (b"," if index else b"") + b",".join(part.json for part in parts)


class CatalogView:
    """The catalog with or without its unpriced parts."""

    def __init__(self, parts: list[EncodedPart], removal_times: dict[str, datetime]) -> None:
        parts_by_time = defaultdict(list)
        for part in parts:
            parts_by_time[part.updated_at].append(part)
        # Newest first, the changes after any cursor are a prefix of the same body.
        self._change_times = sorted(parts_by_time, reverse=True)
        self._changes = GzipPrefixes(
            iterate_body_chunks(parts_by_time[time] for time in self._change_times)
        )
        self._all_parts = GzipPrefixes(iterate_body_chunks([parts]))
        self._removal_times = dict(sorted(removal_times.items()))

    def get_removed_ids(self, cursor: datetime | None) -> list[str]:
        return [
            part_id
            for part_id, removed_at in self._removal_times.items()
            if cursor is None or removed_at > cursor
        ]

    def create_gzip_body(self, cursor: datetime | None, suffix: bytes) -> bytes:
        if cursor is None:
            return self._all_parts.create_gzip(chunk_count=2, suffix=suffix)
        group_count = sum(change_time > cursor for change_time in self._change_times)
        return self._changes.create_gzip(chunk_count=1 + group_count, suffix=suffix)


class EncodedCatalog:
    def __init__(self, session: Session, previous: Self | None) -> None:
        state = get_catalog_state(session)
        self.version = state.version
        self.revision_id = state.revision_id
        self.change_times_by_revision = {
            revision.id: revision.changed_at for revision in session.scalars(select(RevisionRecord))
        }
        self._json_by_id: dict[str, bytes] = self._encode_parts(session, previous)

        removal_times = {
            tombstone.part_id: tombstone.removed_at
            for tombstone in session.scalars(select(Tombstone))
        }
        all_parts, priced_parts, price_removal_times = [], [], {}
        for part_id, updated_at, price_jpy, price_removed_at in session.execute(PART_STATE_QUERY):
            part = EncodedPart(self._json_by_id[part_id], updated_at)
            all_parts.append(part)
            if price_jpy is not None:
                priced_parts.append(part)
            elif price_removed_at is not None:
                price_removal_times[part_id] = price_removed_at
        self._whole_view = CatalogView(all_parts, removal_times)
        self._priced_view = CatalogView(priced_parts, removal_times | price_removal_times)

    def _encode_parts(self, session: Session, previous: Self | None) -> dict[str, bytes]:
        """Reuse the JSON of unchanged parts, if this database had the revision of `previous`."""
        cursor = self.change_times_by_revision.get(previous.revision_id) if previous else None
        reused_json_by_id = previous._json_by_id if previous and cursor else {}
        return reused_json_by_id | {
            record.id: part_adapter.dump_json(record.to_part())
            for record in iterate_part_records(session, updated_after=cursor)
        }

    def get_response(self, cursor: datetime | None, include_unpriced: bool) -> EncodedResponse:
        """Return the changes later than `cursor`, or the whole catalog when it is None."""
        view = self._whole_view if include_unpriced else self._priced_view
        other_fields = CatalogResponse(
            version=self.version,
            revision=self.revision_id,
            is_full=cursor is None,
            removed_ids=view.get_removed_ids(cursor),
            parts=[],
        ).model_dump_json(exclude={"parts"})
        gzip_body = view.create_gzip_body(cursor, f"],{other_fields.removeprefix('{')}".encode())
        # The ETag is weak because the gzip and identity encodings share it.
        return EncodedResponse(gzip_body, f'W/"{self.revision_id}-{zlib.crc32(gzip_body):08x}"')
