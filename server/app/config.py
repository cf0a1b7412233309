from pathlib import Path

from pydantic import ValidationError, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
SNAPSHOT_PATH = SERVER_DIRECTORY.parent / "assets" / "catalog.json"


class ConfigurationError(Exception):
    pass


class Settings(BaseSettings):
    database_url: str

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, value: str) -> str:
        """Select psycopg, also for the postgres:// scheme that hosting providers hand out."""
        url = make_url(value)
        if url.get_backend_name() not in {"postgres", "postgresql"}:
            raise ValueError("unsupported scheme")
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)


def load_settings() -> Settings:
    try:
        return Settings()
    except (ArgumentError, ValidationError):
        # The cause is dropped because it quotes the URL, which may contain a password.
        raise ConfigurationError(
            "Set DATABASE_URL to a PostgreSQL URL, such as postgresql://user:password@host/kumiki."
        ) from None
