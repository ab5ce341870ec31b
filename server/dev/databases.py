"""Creates the databases of development, tests and benchmarks."""

from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def add_database_suffix(database_url: str, suffix: str) -> str:
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{suffix}").render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with _connect_to_maintenance_database(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(name)))


def drop_database(database_url: str) -> None:
    name = Identifier(get_database_name(database_url))
    with _connect_to_maintenance_database(database_url) as connection:
        connection.execute(SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(
        Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), revision
    )


def recreate_database(database_url: str) -> None:
    drop_database(database_url)
    create_database_if_missing(database_url)
    migrate_database(database_url)


def _connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )
