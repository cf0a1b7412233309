import logging

from alembic import context

from app.catalog.models import PartRecord
from app.config import load_settings
from app.database import open_engine

# Code that runs migrations passes the URL. The alembic command takes it from the environment.
database_url = context.config.attributes.get("database_url")
if database_url is None:
    database_url = load_settings().database_url
    logging.basicConfig(format="%(message)s")
    logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)

with open_engine(database_url) as engine, engine.connect() as connection:
    context.configure(connection=connection, target_metadata=PartRecord.metadata)
    with context.begin_transaction():
        context.run_migrations()
