"""Creates, migrates and updates the development database as needed, then prints its URL."""

import sys

from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from app.catalog.errors import CatalogError
from app.config import SNAPSHOT_PATH, ConfigurationError
from app.database import open_engine
from dev.databases import (
    create_database_if_missing,
    get_development_database_url,
    migrate_database,
)
from dev.snapshot_update import load_snapshot


def prepare_database() -> str:
    database_url = get_development_database_url()
    create_database_if_missing(database_url)
    migrate_database(database_url)
    with open_engine(database_url) as engine, Session(engine) as session, session.begin():
        load_snapshot(session, SNAPSHOT_PATH)
    return database_url


if __name__ == "__main__":
    try:
        print(prepare_database())
    except (CatalogError, ConfigurationError) as error:
        sys.exit(" ".join(str(error).split()))
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            "Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST/kumiki_dev "
            f"for a role that may create databases ({cause})."
        )
