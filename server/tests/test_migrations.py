from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from app.database import Base, open_engine
from dev.databases import create_alembic_config, create_temporary_database


def test_migrations_match_the_models(empty_engine):
    with empty_engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_drops_every_table():
    with create_temporary_database() as database_url, open_engine(database_url) as engine:
        command.downgrade(create_alembic_config(database_url), "base")

        assert inspect(engine).get_table_names() == ["alembic_version"]
