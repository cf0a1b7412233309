from pathlib import Path

from pydantic import Field, HttpUrl, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
SNAPSHOT_PATH = SERVER_DIRECTORY.parent / "assets" / "catalog.json"
JAN_TABLE_PATH = SERVER_DIRECTORY / "jan_codes.csv"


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


class YahooSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="YAHOO_", env_ignore_empty=True, str_strip_whitespace=True
    )

    client_id: SecretStr = Field(min_length=1)
    api_url: HttpUrl = HttpUrl("https://shopping.yahooapis.jp/ShoppingWebService/V3/itemSearch")


def load_yahoo_settings() -> YahooSettings:
    try:
        return YahooSettings()
    except ValidationError as error:
        # The cause is dropped because it may quote the client id.
        if error.errors()[0]["loc"] == ("api_url",):
            raise ConfigurationError("YAHOO_API_URL must be an HTTP or HTTPS URL.") from None
        raise ConfigurationError(
            "Set YAHOO_CLIENT_ID to the client id of a Yahoo! JAPAN developer application."
        ) from None
