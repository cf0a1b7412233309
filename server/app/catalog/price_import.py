from sqlalchemy.orm import Session

from app.catalog.errors import CatalogError
from app.catalog.files.price_file import PriceFile, PriceRow, RowProblem
from app.catalog.revision import PartChange, Revision


def import_prices(session: Session, price_file: PriceFile) -> Revision:
    """Apply every row, or raise a CatalogError that lists every bad row."""
    revision = Revision(session)
    if problems := price_file.problems + find_row_problems(price_file.rows, revision):
        raise CatalogError(
            "No price was imported. Correct these rows:",
            (f"row {row_number}: {cause}" for row_number, cause in sorted(problems)),
        )

    for row in price_file.rows:
        record = revision.records_by_id[row.part_id]
        if (record.price_jpy, record.price_date) == (row.price_jpy, row.price_date):
            continue
        detail = (
            f"¥{record.price_jpy:,} ({record.price_date}) -> ¥{row.price_jpy:,} ({row.price_date})"
        )
        record.price_jpy = row.price_jpy
        record.price_date = row.price_date
        record.updated_at = revision.change_time
        revision.record_change(PartChange("updated", row.part_id, detail))
    return revision


def find_row_problems(rows: list[PriceRow], revision: Revision) -> list[RowProblem]:
    problems = []
    first_rows_by_id: dict[str, PriceRow] = {}
    for row in rows:
        first_row = first_rows_by_id.setdefault(row.part_id, row)
        if cause := describe_row_problem(row, first_row, revision):
            problems.append(RowProblem(row.row_number, cause))
    return problems


def describe_row_problem(row: PriceRow, first_row: PriceRow, revision: Revision) -> str | None:
    """Check `row` against the catalog and against `first_row`, the file's first for that part."""
    record = revision.records_by_id.get(row.part_id)
    if record is None:
        return f"no part in the catalog has the id {row.part_id!r}"
    if (row.price_jpy, row.price_date) != (first_row.price_jpy, first_row.price_date):
        return f"row {first_row.row_number} gives {row.part_id} another price or date"
    if row.price_date > revision.date_in_japan:
        return f"date {row.price_date} is in the future"
    if row.price_date < record.price_date:
        return f"date {row.price_date} is older than the catalog's price of {record.price_date}"
    return None
