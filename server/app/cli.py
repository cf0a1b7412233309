from pathlib import Path
from typing import Annotated

import typer

from app.catalog import part_import, price_import, service, snapshot_export
from app.catalog.files.part_file import read_part_file
from app.catalog.files.price_file import read_price_file
from app.catalog.files.snapshot_file import read_snapshot_file
from app.catalog.files.text import MAX_FILE_SIZE_MB
from app.catalog.part_import import ImportMode
from app.catalog.queries import read_catalog
from app.cli_support import (
    open_read_only_session,
    open_transaction,
    print_fetch_result,
    print_progress,
    print_revision,
    print_summary,
    report_errors,
)
from app.config import JAN_TABLE_PATH, SNAPSHOT_PATH, load_yahoo_settings
from app.price_feed import fetch
from app.price_feed.jan_table import read_jan_table
from app.price_feed.yahoo_client import open_yahoo_client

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
        snapshot = read_snapshot_file(path)
        service.seed_catalog(session, snapshot)
    print_summary(f"{len(snapshot.parts)} added; version {snapshot.version}.", dry_run)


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
    with open_read_only_session() as session:
        catalog = snapshot_export.export_snapshot(session, path, force=force)
    typer.echo(f"Wrote version {catalog.version} ({len(catalog.parts)} parts) to {path}.")


@cli.command()
def fetch_prices(
    path: Annotated[
        Path, typer.Argument(dir_okay=False, help="The price file to write or resume.")
    ],
    part_ids: Annotated[
        list[str] | None, typer.Argument(help="By default, all with a JAN.")
    ] = None,
    jan_table: Annotated[Path, typer.Option(help="A CSV file of id and jan.")] = JAN_TABLE_PATH,
) -> None:
    """Write a price file from Yahoo! Shopping's listings. Needs YAHOO_CLIENT_ID."""
    with open_read_only_session() as session:
        settings = load_yahoo_settings()
        jan_codes_by_id = read_jan_table(jan_table)
        catalog = read_catalog(session)
    known_ids = {*(part.id for part in catalog.parts), *catalog.removed_ids}
    for part_id in sorted(jan_codes_by_id.keys() - known_ids):
        print_progress(f"Skipping {part_id} of the JAN table: it is not in the catalog.")

    with report_errors(), open_yahoo_client(settings) as client:
        feed_parts = fetch.select_feed_parts(catalog.parts, jan_codes_by_id, part_ids or [])
        result = fetch.fetch_prices(client, feed_parts, path, print_progress)
    print_fetch_result(result)
