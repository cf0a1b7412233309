import pytest
from alembic import command
from sqlalchemy import make_url

from dev.databases import create_alembic_config, create_temporary_database, replace_database_name


@pytest.mark.parametrize("value", ["", "kumiki", "mysql://user:secret@localhost/kumiki"])
def test_explains_an_invalid_database_url_without_quoting_it(run_cli, monkeypatch, value):
    monkeypatch.setenv("DATABASE_URL", value)

    message = run_cli("remove-parts", "cpu-a").stderr

    assert message.startswith("Error: Set DATABASE_URL to a PostgreSQL URL")
    assert "secret" not in message


def test_accepts_the_postgres_scheme(run_cli, engine, monkeypatch, database_url):
    url = make_url(database_url).set(drivername="postgres")
    monkeypatch.setenv("DATABASE_URL", url.render_as_string(hide_password=False))

    assert run_cli("remove-parts", "cpu-a").exit_code == 0


def test_reports_a_failed_connection(run_cli, monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", replace_database_name(database_url, "kumiki_missing"))

    assert (
        "The database at DATABASE_URL reported an error" in run_cli("remove-parts", "cpu-a").stderr
    )


def test_asks_for_the_migrations_when_tables_are_missing(run_cli, monkeypatch):
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")
        monkeypatch.setenv("DATABASE_URL", database_url)

        assert "Run `alembic upgrade head` first" in run_cli("remove-parts", "cpu-a").stderr


def test_asks_for_a_seed_when_the_database_is_empty(run_cli):
    assert "Run `python -m app seed` first" in run_cli("remove-parts", "cpu-a").stderr
