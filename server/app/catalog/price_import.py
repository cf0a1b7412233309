from sqlalchemy.orm import Session

from app.catalog.errors import CatalogError
from app.catalog.files.price_file import PriceFile, PriceRow, RowProblem
from app.catalog.prices import (
    describe_date_problem,
    describe_price,
    describe_price_problem,
    replace_price,
)
from app.catalog.revision import PartChange, Revision


def import_prices(
    session: Session, price_file: PriceFile, *, allow_jumps: bool = False
) -> Revision:
    """Apply every row, or raise a CatalogError that lists every bad row."""
    revision = Revision(session)
    if problems := price_file.problems + find_row_problems(price_file.rows, revision, allow_jumps):
        raise CatalogError(
            "No price was imported. Correct these rows:",
            map(str, sorted(problems)),
            max_problem_count=len(problems),
        )

    for row in price_file.rows:
        record = revision.records_by_id[row.part_id]
        old_part = record.to_part()
        new_part = replace_price(old_part, row.price_jpy, row.price_date)
        if new_part != old_part:
            record.copy_from_part(new_part, revision.change_time)
            detail = f"{describe_price(old_part)} -> {describe_price(new_part)}"
            revision.changes.append(PartChange("updated", row.part_id, detail))
    revision.finish()
    return revision


def find_row_problems(
    rows: list[PriceRow], revision: Revision, allow_jumps: bool
) -> list[RowProblem]:
    problems = []
    first_rows_by_id: dict[str, PriceRow] = {}
    for row in rows:
        first_row = first_rows_by_id.setdefault(row.part_id, row)
        if cause := describe_row_problem(row, first_row, revision, allow_jumps):
            problems.append(RowProblem(row.row_number, cause))
    return problems


def describe_row_problem(
    row: PriceRow, first_row: PriceRow, revision: Revision, allow_jumps: bool
) -> str | None:
    """Check `row` against the catalog and against `first_row`, the file's first for that part."""
    record = revision.records_by_id.get(row.part_id)
    if record is None:
        return f"no part in the catalog has the id {row.part_id!r:.120}"
    if (row.price_jpy, row.price_date) != (first_row.price_jpy, first_row.price_date):
        return f"row {first_row.row_number} gives {row.part_id} another price or date"
    cause = describe_date_problem(row.price_date, revision.date_in_japan) or describe_price_problem(
        record.to_part(), row.price_jpy, row.price_date, allow_jumps=allow_jumps
    )
    return cause and f"{row.part_id}: {cause}"
