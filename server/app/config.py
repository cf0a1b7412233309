from pydantic import field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


class Settings(BaseSettings):
    # The URL may contain a password.
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def normalize_database_url(cls, value: str) -> str:
        """Select psycopg, also for the postgres:// scheme that hosting providers hand out."""
        try:
            url = make_url(value)
        except ArgumentError as error:
            raise ValueError("DATABASE_URL is not a URL") from error
        if url.get_backend_name() not in {"postgres", "postgresql"}:
            raise ValueError("DATABASE_URL must start with postgresql://")
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)
