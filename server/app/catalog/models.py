from datetime import date, datetime
from typing import Any, Self
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from app.catalog.schemas import Part, part_adapter
from app.database import Base

CATALOG_STATE_ID = 1


class CatalogState(Base):
    """The single row that holds the version, and that every writer locks."""

    __tablename__ = "catalog_state"
    __table_args__ = (CheckConstraint(f"id = {CATALOG_STATE_ID}", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    version: Mapped[int]
    changed_at: Mapped[datetime]
    # Keys the workers' caches. Unlike the version, it cannot repeat after a restore from backup.
    revision_id: Mapped[UUID] = mapped_column(default=uuid4, onupdate=uuid4)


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
    price_jpy: Mapped[int]
    price_date: Mapped[date]
    perf_score: Mapped[int | None]
    amazon_url: Mapped[str | None]
    rakuten_url: Mapped[str | None]
    specs: Mapped[dict[str, Any]] = mapped_column(JSONB)
    updated_at: Mapped[datetime] = mapped_column(index=True)

    @classmethod
    def from_part(cls, part: Part, updated_at: datetime) -> Self:
        record = cls()
        record.copy_from_part(part, updated_at)
        return record

    def to_part(self) -> Part:
        return part_adapter.validate_python(self, from_attributes=True)

    def copy_from_part(self, part: Part, updated_at: datetime) -> None:
        column_values = part.model_dump(mode="json", by_alias=False)
        column_values.update(price_date=part.price_date, updated_at=updated_at)
        for column_name, value in column_values.items():
            setattr(self, column_name, value)


class Tombstone(Base):
    """The id of a removed part, kept so that apps which still hold the part learn of it."""

    __tablename__ = "tombstones"

    part_id: Mapped[str] = mapped_column(primary_key=True)
    removed_at: Mapped[datetime] = mapped_column(index=True)
