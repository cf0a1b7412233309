"""Creates, migrates and seeds the development database as needed, then prints its URL."""

import sys
from contextlib import suppress

from sqlalchemy.exc import DBAPIError

from app.catalog.errors import CatalogAlreadySeededError
from app.config import ConfigurationError
from dev.databases import (
    create_database_if_missing,
    get_development_database_url,
    migrate_database,
    seed_from_snapshot,
)


def prepare_database() -> str:
    database_url = get_development_database_url()
    create_database_if_missing(database_url)
    migrate_database(database_url)
    with suppress(CatalogAlreadySeededError):
        seed_from_snapshot(database_url)
    return database_url


if __name__ == "__main__":
    try:
        print(prepare_database())
    except ConfigurationError as error:
        sys.exit(str(error))
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(
            "Start PostgreSQL, or set DATABASE_URL to postgresql://USER:PASSWORD@HOST/kumiki_dev "
            f"for a role that may create databases ({cause})."
        )
