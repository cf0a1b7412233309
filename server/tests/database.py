from sqlalchemy.orm import Session

from app.catalog.queries import read_catalog
from app.database import Base


def delete_all_rows(engine):
    with engine.begin() as connection:
        for table in Base.metadata.sorted_tables:
            connection.execute(table.delete())


def dump_rows(engine):
    with engine.connect() as connection:
        return {
            table: connection.execute(table.select()).mappings().all()
            for table in Base.metadata.sorted_tables
        }


def restore_rows(engine, rows_by_table):
    delete_all_rows(engine)
    with engine.begin() as connection:
        for table, rows in rows_by_table.items():
            if rows:
                connection.execute(table.insert(), rows)


def commit_change(engine, change, *arguments):
    """Run a service function, such as `import_parts`, in a transaction of its own."""
    with Session(engine) as session, session.begin():
        return change(session, *arguments)


def read_committed_catalog(engine):
    with Session(engine) as session:
        return read_catalog(session)
