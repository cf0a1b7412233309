from collections.abc import Iterable
from itertools import islice

MAX_LISTED_PROBLEM_COUNT = 100


class CatalogError(Exception):
    """A failure whose message tells the operator what to correct."""

    def __init__(self, summary: str, problems: Iterable[str] = ()) -> None:
        lines = list(islice(problems, MAX_LISTED_PROBLEM_COUNT + 1))
        if len(lines) > MAX_LISTED_PROBLEM_COUNT:
            lines[-1] = f"Only the first {MAX_LISTED_PROBLEM_COUNT} problems are listed."
        super().__init__("\n  ".join([summary, *lines]))


class CatalogNotSeededError(CatalogError):
    def __init__(self) -> None:
        super().__init__("The database holds no catalog. Run `python -m app seed` first.")


class CatalogAlreadySeededError(CatalogError):
    def __init__(self) -> None:
        super().__init__("The database already holds a catalog. Change it with `import-parts`.")
