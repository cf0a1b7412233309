from contextlib import contextmanager

import pytest
from sqlalchemy import make_url

from dev.databases import connect_to_maintenance_database


@contextmanager
def refuse_connections(database_url):
    database_name = make_url(database_url).database
    with connect_to_maintenance_database(database_url) as connection:
        connection.exec_driver_sql(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS false")
        connection.exec_driver_sql(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = %s AND usename = current_user",
            (database_name,),
        )
        try:
            yield
        finally:
            connection.exec_driver_sql(f"ALTER DATABASE {database_name} ALLOW_CONNECTIONS true")


def test_health_reports_the_catalog_version(client, engine):
    assert client.get("/health").json() == {"status": "ok", "catalogVersion": 1}


@pytest.mark.parametrize("path", ["/catalog/parts", "/health"])
def test_answers_503_before_the_database_is_seeded(client, path):
    assert client.get(path).status_code == 503


@pytest.mark.parametrize("path", ["/catalog/parts", "/health"])
def test_answers_an_uncacheable_503_while_the_database_is_down(client, engine, database_url, path):
    client.get(path)

    with refuse_connections(database_url):
        response = client.get(path)

    assert (response.status_code, response.headers["Cache-Control"]) == (503, "no-store")


@pytest.mark.parametrize("request_count_during_outage", [0, 1])
def test_recovers_on_the_first_request_after_an_outage(
    client, engine, database_url, request_count_during_outage
):
    client.get("/catalog/parts")
    with refuse_connections(database_url):
        for _ in range(request_count_during_outage):
            client.get("/catalog/parts")

    assert client.get("/catalog/parts").status_code == 200
