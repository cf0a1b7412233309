import re
from collections import defaultdict
from pathlib import Path

from app.catalog.errors import CatalogError
from app.catalog.files.price_cells import parse_part_id
from app.catalog.files.price_file import RowProblem
from app.catalog.files.table import ColumnPatterns, iterate_table_rows
from app.catalog.files.text import read_text

COLUMN_PATTERNS: ColumnPatterns = {"id": ["id"], "jan": ["jan|jancode|janコード"]}
JAN_LENGTH = 13


def read_jan_table(path: Path) -> dict[str, list[str]]:
    """Return each part's JAN codes by its id."""
    text = read_text(path, "utf-8", decoding_advice='Save it as "CSV UTF-8".')
    part_ids_by_jan: dict[str, str] = {}
    problems = []
    for row in iterate_table_rows(text, COLUMN_PATTERNS):
        try:
            row.check_cell_count()
            part_id = parse_part_id(row.get_cell("id"))
            jan_code = parse_jan_code(row.get_cell("jan"))
            if part_ids_by_jan.setdefault(jan_code, part_id) != part_id:
                raise ValueError(f"JAN {jan_code} already belongs to {part_ids_by_jan[jan_code]}")
        except ValueError as error:
            problems.append(RowProblem(row.row_number, str(error)))
    if problems:
        raise CatalogError(f"{path} was rejected:", map(str, problems))

    jan_codes_by_id = defaultdict(list)
    for jan_code, part_id in part_ids_by_jan.items():
        jan_codes_by_id[part_id].append(jan_code)
    return dict(jan_codes_by_id)


def pad_jan_code(text: str) -> str:
    """Restore the leading zeros that a UPC lacks and that a spreadsheet drops."""
    return text.zfill(JAN_LENGTH)


def parse_jan_code(text: str) -> str:
    if not re.fullmatch(r"[0-9]{10,13}", text):
        raise ValueError(f"JAN {text!r:.40} is not 13 digits; format the column as text")
    jan_code = pad_jan_code(text)
    if (sum(map(int, jan_code[::2])) + 3 * sum(map(int, jan_code[1::2]))) % 10:
        raise ValueError(f"JAN {text} has a wrong check digit")
    return jan_code
