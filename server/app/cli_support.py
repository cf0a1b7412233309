"""The database access, error handling and output that the CLI's commands share."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from app.catalog.errors import CatalogError
from app.catalog.revision import Revision
from app.config import ConfigurationError, load_settings
from app.database import create_snapshot_sessionmaker, open_engine
from app.price_feed.fetch import FetchResult


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn each failure that the operator can correct into a message."""
    try:
        yield
    except (CatalogError, ConfigurationError, OSError) as error:
        exit_with_error(str(error))
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable | UndefinedColumn):
            exit_with_error("The tables are missing or outdated. Run `alembic upgrade head` first.")
        exit_with_error(f"The database at DATABASE_URL reported an error: {error.orig}")


@contextmanager
def open_transaction(dry_run: bool) -> Iterator[Session]:
    with (
        report_errors(),
        open_engine(load_settings().database_url) as engine,
        Session(engine) as session,
    ):
        yield session
        if not dry_run:
            session.commit()


@contextmanager
def open_read_only_session() -> Iterator[Session]:
    with (
        report_errors(),
        open_engine(load_settings().database_url) as engine,
        create_snapshot_sessionmaker(engine)() as session,
    ):
        yield session


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(code=1)


def print_revision(revision: Revision, dry_run: bool) -> None:
    for change in revision.changes:
        typer.echo(f"{change.action} {change.part_id}: {change.detail}")
    for part_id, reason in revision.skip_reasons.items():
        typer.echo(f"left alone {part_id}: {reason}")
    if revision.skip_reasons:
        typer.echo(f"{len(revision.skip_reasons)} left alone; `--keep nothing` overwrites them.")
    print_summary(summarize_revision(revision), dry_run)


def summarize_revision(revision: Revision) -> str:
    if not revision.changes:
        return f"No changes; version {revision.version}."
    action_counts = Counter(change.action for change in revision.changes)
    totals = ", ".join(f"{count} {action}" for action, count in sorted(action_counts.items()))
    return f"{totals}; version {revision.previous_version} -> {revision.version}."


def print_summary(summary: str, dry_run: bool) -> None:
    typer.echo(f"Dry run, nothing saved: {summary}" if dry_run else summary)


def print_progress(line: str) -> None:
    typer.echo(line, err=True)


def print_fetch_result(result: FetchResult) -> None:
    found_lookups = [lookup for lookup in result.lookups if lookup.listing]
    refused_lookups = [lookup for lookup in found_lookups if lookup.skip_reason]
    for lookup in refused_lookups:
        typer.echo(f"left out {lookup.part_id}: {lookup.skip_reason}")
    for part_id, cause in result.failures_by_id.items():
        typer.echo(f"failed {part_id}: {cause}")
    typer.echo(
        f"{len(found_lookups) - len(refused_lookups)} priced, {len(refused_lookups)} left out, "
        f"{len(result.lookups) - len(found_lookups)} without a listing, "
        f"{len(result.failures_by_id)} failed, {result.resumed_count} already in the file."
    )
