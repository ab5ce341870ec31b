"""Creates, migrates and seeds the database that DATABASE_URL names."""

import argparse
import sys

import psycopg
from redis import RedisError
from sqlalchemy import make_url

from dev.databases import create_database_if_missing, drop_database, migrate_database
from dev.demo.seed import seed_demo_workspace
from dev.providers import create_dev_runtime
from dev.settings import DevSettings
from dev.store import DevStore


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    settings = DevSettings()
    store = DevStore(settings)
    try:
        store.redis.ping()
        if arguments.reset:
            store.delete_all_keys()
            drop_database(settings.database_url)
        create_database_if_missing(settings.database_url)
    except RedisError:
        sys.exit(
            f"Cannot reach Redis at {make_url(settings.redis_url)}. Start it, or set REDIS_URL."
        )
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot reach PostgreSQL at {make_url(settings.database_url)} ({cause}). "
            "Start it, or set DATABASE_URL."
        )
    migrate_database(settings.database_url)
    seed_demo_workspace(create_dev_runtime(settings))


if __name__ == "__main__":
    main()
