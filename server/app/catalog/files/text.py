from pathlib import Path

from app.catalog.errors import CatalogError

MAX_FILE_SIZE_MB = 64
MAX_FILE_SIZE_BYTES = MAX_FILE_SIZE_MB * 1024 * 1024


def read_text(path: Path, encoding: str, decoding_advice: str) -> str:
    """Return the file's text without a byte order mark."""
    with path.open("rb") as file:
        content = file.read(MAX_FILE_SIZE_BYTES + 1)
    if len(content) > MAX_FILE_SIZE_BYTES:
        raise CatalogError(f"{path} is larger than the limit of {MAX_FILE_SIZE_MB} MB.")

    try:
        return content.decode(encoding).removeprefix("\ufeff")
    except LookupError as error:
        raise CatalogError(f"Unknown encoding {encoding!r}.") from error
    except UnicodeError as error:
        raise CatalogError(f"{path} is not valid {encoding} text. {decoding_advice}") from error


def replace_file(path: Path, text: str) -> None:
    """Write `text` as UTF-8. A failed write leaves the existing file intact."""
    # The rename below would replace a device or a symbolic link itself.
    if path.exists() and not path.is_file():
        raise CatalogError(f"{path} is not a regular file.")
    path = path.resolve()

    temporary_path = path.with_name(f"{path.name}.tmp")
    temporary_path.write_text(text, encoding="utf-8", newline="")
    temporary_path.replace(path)
