from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from psycopg.errors import UndefinedColumn, UndefinedTable
from sqlalchemy import Engine
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from app.catalog import part_import, price_import, service, snapshot_export
from app.catalog.errors import CatalogError
from app.catalog.files.part_file import read_part_file
from app.catalog.files.price_file import read_price_file
from app.catalog.files.snapshot_file import read_snapshot_file
from app.catalog.files.text import MAX_FILE_SIZE_MB
from app.catalog.part_import import ImportMode
from app.catalog.revision import Revision
from app.config import SNAPSHOT_PATH, ConfigurationError, load_settings
from app.database import create_snapshot_sessionmaker, open_engine

InputPath = Annotated[
    Path, typer.Argument(exists=True, dir_okay=False, help=f"At most {MAX_FILE_SIZE_MB} MB.")
]
DryRun = Annotated[bool, typer.Option("--dry-run", help="Print the changes without saving them.")]

cli = typer.Typer(
    help="Maintain the parts catalog in the database at DATABASE_URL.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


@cli.command()
def seed(path: InputPath = SNAPSHOT_PATH, dry_run: DryRun = False) -> None:
    """Load a snapshot into an empty database, keeping its version and timestamps."""
    with open_transaction(dry_run) as session:
        catalog = read_snapshot_file(path)
        service.seed_catalog(session, catalog)
    print_summary(f"{len(catalog.parts)} added; version {catalog.version}.", dry_run)


@cli.command()
def import_parts(
    path: InputPath,
    keep: Annotated[
        ImportMode,
        typer.Option(
            help="What the file cannot overwrite. newer: a part, price or removal that is newer "
            "than the file's. prices: any price or removal, whatever updatedAt says."
        ),
    ] = ImportMode.KEEP_NEWER,
    dry_run: DryRun = False,
) -> None:
    """Add and update parts from a JSON array of parts, or from a snapshot's parts."""
    with open_transaction(dry_run) as session:
        revision = part_import.import_parts(session, read_part_file(path), keep)
    print_revision(revision, dry_run)


@cli.command()
def import_prices(
    path: InputPath,
    encoding: Annotated[str, typer.Option(help="cp932 reads Japanese Excel's CSV.")] = "utf-8",
    allow_jumps: Annotated[
        bool,
        typer.Option("--allow-jumps", help="Accept prices below half or above twice the stored."),
    ] = False,
    dry_run: DryRun = False,
) -> None:
    """Update prices from a CSV file with the columns id, price and date."""
    with open_transaction(dry_run) as session:
        price_file = read_price_file(path, encoding)
        revision = price_import.import_prices(session, price_file, allow_jumps=allow_jumps)
    print_revision(revision, dry_run)


@cli.command()
def remove_parts(part_ids: list[str], dry_run: DryRun = False) -> None:
    """Remove parts. Saved builds keep them, marked as discontinued."""
    with open_transaction(dry_run) as session:
        revision = service.remove_parts(session, part_ids)
    print_revision(revision, dry_run)


@cli.command()
def export_snapshot(
    path: Annotated[Path, typer.Argument(dir_okay=False)] = SNAPSHOT_PATH,
    force: Annotated[bool, typer.Option("--force", help="Overwrite a newer snapshot.")] = False,
) -> None:
    """Write the whole catalog to a file, by default the snapshot that ships in the app."""
    with open_database() as engine, create_snapshot_sessionmaker(engine)() as session:
        catalog = snapshot_export.export_snapshot(session, path, force=force)
    typer.echo(f"Wrote version {catalog.version} ({len(catalog.parts)} parts) to {path}.")


@contextmanager
def open_database() -> Iterator[Engine]:
    """Yield an engine, and turn each failure that the operator can correct into a message."""
    try:
        with open_engine(load_settings().database_url) as engine:
            yield engine
    except (CatalogError, ConfigurationError, OSError) as error:
        exit_with_error(str(error))
    except DBAPIError as error:
        if isinstance(error.orig, UndefinedTable | UndefinedColumn):
            exit_with_error(
                "The database's tables are missing or outdated. Run `alembic upgrade head` first."
            )
        exit_with_error(f"The database at DATABASE_URL reported an error: {error.orig}")


@contextmanager
def open_transaction(dry_run: bool) -> Iterator[Session]:
    with open_database() as engine, Session(engine) as session:
        yield session
        if not dry_run:
            session.commit()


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
