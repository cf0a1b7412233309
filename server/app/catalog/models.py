from datetime import date, datetime
from typing import Any

from sqlalchemy import BigInteger, CheckConstraint, Identity, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.catalog.schemas import Part, part_adapter
from app.database import Base

CATALOG_STATE_ID = 1


def get_column_values(part: Part, updated_at: datetime) -> dict[str, Any]:
    json_values = part.model_dump(mode="json", by_alias=False)
    return json_values | {"price_date": part.price_date, "updated_at": updated_at}


class CatalogState(Base):
    """The single row that holds the version, and that every writer locks."""

    __tablename__ = "catalog_state"
    __table_args__ = (CheckConstraint(f"id = {CATALOG_STATE_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    version: Mapped[int]
    changed_at: Mapped[datetime]
    # Unlike the version, it cannot name another state after a restore from backup.
    revision_id: Mapped[str]


class RevisionRecord(Base):
    """A state that this database had. Every later change is stamped after `changed_at`."""

    __tablename__ = "revisions"

    id: Mapped[str] = mapped_column(primary_key=True)
    changed_at: Mapped[datetime]


class PartRecord(Base):
    __tablename__ = "parts"

    id: Mapped[str] = mapped_column(primary_key=True)
    # Insertion order, which keeps the diff of an exported snapshot to the changed lines.
    position: Mapped[int] = mapped_column(BigInteger, Identity())
    category: Mapped[str]
    name: Mapped[str]
    maker: Mapped[str]
    model: Mapped[str | None]
    color: Mapped[str | None]
    price_jpy: Mapped[int | None]
    price_date: Mapped[date | None]
    # When the part left the priced catalog, whose clients see that as a removal.
    price_removed_at: Mapped[datetime | None]
    perf_score: Mapped[int | None]
    amazon_url: Mapped[str | None]
    rakuten_url: Mapped[str | None]
    specs: Mapped[dict[str, Any]] = mapped_column(JSONB)
    is_cross_checked: Mapped[bool] = mapped_column(server_default=false())
    updated_at: Mapped[datetime] = mapped_column(index=True)

    def to_part(self) -> Part:
        return part_adapter.validate_python(
            self, from_attributes=True, by_alias=False, by_name=True
        )

    def copy_from_part(self, part: Part, updated_at: datetime) -> None:
        if part.price_jpy is not None:
            self.price_removed_at = None
        elif self.price_jpy is not None:
            self.price_removed_at = updated_at
        for column_name, value in get_column_values(part, updated_at).items():
            setattr(self, column_name, value)


class Tombstone(Base):
    """The id of a removed part, kept so that apps which still hold the part learn of it."""

    __tablename__ = "tombstones"

    part_id: Mapped[str] = mapped_column(primary_key=True)
    removed_at: Mapped[datetime] = mapped_column(index=True)
