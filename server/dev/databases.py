"""Creates databases for development, tests and benchmarks, on the server at DATABASE_URL."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, make_url, text
from sqlalchemy.orm import Session

from app.catalog.files.snapshot_file import read_snapshot_file
from app.catalog.service import seed_catalog
from app.config import SERVER_DIRECTORY, SNAPSHOT_PATH, load_settings
from app.database import open_engine

# The local socket and the current user's role, as in a default PostgreSQL installation.
DEFAULT_DATABASE_URL = "postgresql:///kumiki_dev"


def get_development_database_url() -> str:
    return load_settings().database_url if os.environ.get("DATABASE_URL") else DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    maintenance_url = replace_database_name(database_url, "postgres")
    with open_engine(maintenance_url) as engine, engine.connect() as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


def create_database_if_missing(database_url: str) -> None:
    database_name = make_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        existing_names = connection.scalars(text("SELECT datname FROM pg_database")).all()
        if database_name and database_name not in existing_names:
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def seed_from_snapshot(database_url: str) -> None:
    with open_engine(database_url) as engine, Session(engine) as session, session.begin():
        seed_catalog(session, read_snapshot_file(SNAPSHOT_PATH))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    database_name = f"kumiki_temporary_{secrets.token_hex(6)}"
    database_url = replace_database_name(get_development_database_url(), database_name)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {database_name} WITH (FORCE)")
