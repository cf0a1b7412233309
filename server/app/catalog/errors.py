from collections.abc import Iterable
from itertools import islice

MAX_LISTED_PROBLEM_COUNT = 20


class CatalogError(Exception):
    """A failure whose message tells the operator what to correct."""

    def __init__(
        self,
        summary: str,
        problems: Iterable[str] = (),
        max_problem_count: int = MAX_LISTED_PROBLEM_COUNT,
    ) -> None:
        lines = list(islice(problems, max_problem_count + 1))
        if len(lines) > max_problem_count:
            lines[-1] = f"Only the first {max_problem_count} problems are listed."
        super().__init__("\n  ".join([summary, *lines]))


class CatalogNotSeededError(CatalogError):
    def __init__(self) -> None:
        super().__init__("The database holds no catalog. Run `python -m app seed` first.")


class CatalogAlreadySeededError(CatalogError):
    def __init__(self) -> None:
        super().__init__("The database already holds a catalog. Change it with `import-parts`.")
