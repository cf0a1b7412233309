from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from sqlalchemy import DateTime, Dialect, Engine, Text, TypeDecorator, create_engine
from sqlalchemy.orm import DeclarativeBase, Session, registry, sessionmaker

# Short enough to answer 503 before the app's 10 s request timeout.
CONNECTION_TIMEOUT_SECONDS = 3


class UtcDateTime(TypeDecorator[datetime]):
    """A timestamptz that is read as UTC, whatever the database's time zone."""

    impl = DateTime(timezone=True)
    cache_ok = True

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC)


class Base(DeclarativeBase):
    registry = registry(type_annotation_map={str: Text, datetime: UtcDateTime})


@contextmanager
def open_engine(database_url: str) -> Iterator[Engine]:
    engine = create_engine(
        database_url,
        # A writer that waited for the catalog lock must see what the previous writer committed.
        isolation_level="READ COMMITTED",
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=0,
        pool_timeout=2 * CONNECTION_TIMEOUT_SECONDS,
        connect_args={
            "connect_timeout": CONNECTION_TIMEOUT_SECONDS,
            "tcp_user_timeout": CONNECTION_TIMEOUT_SECONDS * 1000,
        },
    )
    try:
        yield engine
    finally:
        engine.dispose()


def create_snapshot_sessionmaker(engine: Engine) -> sessionmaker[Session]:
    """Return a factory of read-only sessions in which all queries see the same committed state."""
    return sessionmaker(
        engine.execution_options(isolation_level="REPEATABLE READ", postgresql_readonly=True)
    )
