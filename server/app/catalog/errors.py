from collections.abc import Iterable


class CatalogError(Exception):
    """A failure whose message tells the operator what to correct."""

    def __init__(self, summary: str, problems: Iterable[str] = ()) -> None:
        super().__init__("\n  ".join([summary, *problems]))


class CatalogNotSeededError(CatalogError):
    def __init__(self) -> None:
        super().__init__("The database holds no catalog. Run `python -m app seed` first.")


class CatalogAlreadySeededError(CatalogError):
    def __init__(self) -> None:
        super().__init__("The database already holds a catalog. Change it with `import-parts`.")
