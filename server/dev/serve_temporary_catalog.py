"""Serves the snapshot from a temporary database until SIGINT, for the browser tests."""

import os
import socket

import typer
import uvicorn

from dev.databases import create_temporary_database, seed_from_snapshot
from dev.uvicorn_process import LOOPBACK_HOST


def serve_temporary_catalog(port: int) -> None:
    # The printed line signals readiness, so the socket listens first.
    with (
        socket.create_server((LOOPBACK_HOST, port)) as listener,
        create_temporary_database() as database_url,
    ):
        seed_from_snapshot(database_url)
        os.environ["DATABASE_URL"] = database_url
        print(f"DATABASE_URL={database_url}", flush=True)
        uvicorn.Server(uvicorn.Config("app.main:app", log_level="warning")).run([listener])


if __name__ == "__main__":
    typer.run(serve_temporary_catalog)
