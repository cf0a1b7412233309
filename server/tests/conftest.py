import json

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from app.catalog.service import seed_catalog
from app.cli import cli
from app.database import open_engine
from app.main import app
from dev.databases import create_temporary_database
from tests.database import commit_change, delete_all_rows
from tests.factories import create_catalog


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as temporary_url, pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("DATABASE_URL", temporary_url)
        # No result may depend on the database's time zone.
        monkeypatch.setenv("PGTZ", "Asia/Tokyo")
        yield temporary_url


@pytest.fixture(scope="session")
def shared_engine(database_url):
    with open_engine(database_url) as engine:
        yield engine


@pytest.fixture
def empty_engine(shared_engine):
    delete_all_rows(shared_engine)
    return shared_engine


@pytest.fixture
def engine(empty_engine):
    """A database at version 1 that holds cpu-a and cpu-b."""
    commit_change(empty_engine, seed_catalog, create_catalog())
    return empty_engine


@pytest.fixture
def client(empty_engine):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def run_cli(empty_engine):
    def run(*arguments):
        return CliRunner().invoke(cli, list(map(str, arguments)), catch_exceptions=False)

    return run


@pytest.fixture
def write_file(tmp_path):
    def write(text, encoding="utf-8"):
        path = tmp_path / "input"
        path.write_bytes(text.encode(encoding))
        return path

    return write


@pytest.fixture
def write_json(write_file):
    return lambda document: write_file(json.dumps(document))
