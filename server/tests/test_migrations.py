from pathlib import Path

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient
from sqlalchemy import inspect

from app.database import Base, open_engine
from app.main import app
from dev.databases import create_alembic_config, create_temporary_database


def test_migrations_match_the_models(empty_engine):
    with empty_engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_drops_every_table():
    with create_temporary_database() as database_url, open_engine(database_url) as engine:
        command.downgrade(create_alembic_config(database_url), "base")

        assert inspect(engine).get_table_names() == ["alembic_version"]


@pytest.fixture(scope="module")
def migrated_client():
    with create_temporary_database() as database_url, pytest.MonkeyPatch.context() as monkeypatch:
        config = create_alembic_config(database_url)
        command.downgrade(config, "0001")
        with open_engine(database_url) as engine, engine.begin() as connection:
            connection.exec_driver_sql(Path(__file__).with_name("version_1_rows.sql").read_text())
        command.upgrade(config, "head")
        monkeypatch.setenv("DATABASE_URL", database_url)
        with TestClient(app) as client:
            monkeypatch.undo()
            yield client


def test_serves_every_row_of_version_1(migrated_client):
    body = migrated_client.get("/catalog/parts").json()

    assert (body["version"], len(body["parts"]), body["removedIds"]) == (4, 8, ["cpu-old"])


def test_a_row_of_version_1_has_unknown_new_fields(migrated_client):
    cpu = migrated_client.get("/catalog/parts").json()["parts"][0]

    assert (cpu["specs"]["multiCoreScore"], cpu["isCrossChecked"]) == (None, False)


def test_knows_the_revision_of_a_migrated_database(migrated_client):
    revision = migrated_client.get("/catalog/parts").json()["revision"]

    assert (
        migrated_client.get("/catalog/parts", params={"revision": revision}).json()["parts"] == []
    )
