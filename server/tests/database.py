from sqlalchemy.orm import Session

from app.catalog.queries import read_catalog
from app.database import Base


def delete_all_rows(engine):
    with engine.begin() as connection:
        for table in Base.metadata.sorted_tables:
            connection.execute(table.delete())


def commit_change(engine, change, argument):
    """Run a service function, such as `import_parts`, in a transaction of its own."""
    with Session(engine) as session, session.begin():
        return change(session, argument)


def read_committed_catalog(engine):
    with Session(engine) as session:
        return read_catalog(session)
