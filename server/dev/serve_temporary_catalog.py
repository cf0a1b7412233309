"""Serves the snapshot from a temporary database until SIGINT, for the browser tests."""

import os

import typer
import uvicorn

from dev.databases import create_temporary_database, seed_from_snapshot


def serve_temporary_catalog(port: int) -> None:
    with create_temporary_database() as database_url:
        seed_from_snapshot(database_url)
        os.environ["DATABASE_URL"] = database_url
        print(f"DATABASE_URL={database_url}", flush=True)
        uvicorn.run("app.main:app", port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(serve_temporary_catalog)
