import dataclasses
import gc

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings

from dev.application import create_dev_app
from dev.databases import (
    add_database_suffix,
    create_database_if_missing,
    drop_database,
    get_database_name,
    recreate_database,
)
from dev.outbox import DevOutbox
from dev.providers import create_fake_providers
from dev.settings import DevSettings
from dev.store import DevStore
from larkline.models.base import Base
from larkline.models.row_counts import RowCountDelta
from larkline.runtime.context import create_runtime
from tests.clock import FixedClock
from tests.factories.workspaces import build_auth_headers, create_workspace, get_owner

# A deletion from another table appends to row_count_deltas, so that table is emptied again last.
DELETION_ORDER = [*reversed(Base.metadata.sorted_tables), RowCountDelta.__table__]
DELETE_ALL_ROWS = ";".join(f"DELETE FROM {table.name}" for table in DELETION_ORDER)

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, max_examples=60, database=None
)
hypothesis_settings.load_profile("seeded")


def pytest_collection_finish():
    # Otherwise each full garbage collection traverses every imported module and collected test.
    gc.freeze()
    gc.set_threshold(50_000)


@pytest.fixture(scope="session")
def settings(worker_id, tmp_path_factory):
    database_url = add_database_suffix(DevSettings().database_url, f"test_{worker_id}")
    return DevSettings(
        database_url=database_url,
        redis_key_prefix=get_database_name(database_url),
        public_url="http://testserver",
        media_directory=tmp_path_factory.mktemp("media"),
    )


@pytest.fixture(scope="session")
def dev_store(settings):
    return DevStore(settings)


@pytest.fixture(scope="session")
def shared_runtime(settings, dev_store):
    recreate_database(settings.database_url)
    dev_store.delete_all_keys()
    runtime = create_runtime(settings, create_fake_providers(dev_store))
    yield runtime
    runtime.engine.dispose()
    drop_database(settings.database_url)


@pytest.fixture(scope="session")
def app(shared_runtime):
    return create_dev_app(shared_runtime)


@pytest.fixture
def empty_database_url(settings):
    database_url = add_database_suffix(settings.database_url, "empty")
    drop_database(database_url)
    create_database_if_missing(database_url)
    yield database_url
    drop_database(database_url)


@pytest.fixture
def clock():
    return FixedClock()


@pytest.fixture
def runtime(shared_runtime, app, clock, dev_store):
    """The runtime of one test. Transactions really commit, and every row is deleted afterwards."""
    providers = dataclasses.replace(shared_runtime.providers, clock=clock)
    app.state.runtime = dataclasses.replace(shared_runtime, providers=providers)
    yield app.state.runtime
    dev_store.delete_all_keys()
    with shared_runtime.engine.begin() as connection:
        connection.exec_driver_sql(DELETE_ALL_ROWS)


@pytest.fixture
def replace_providers(runtime, app):
    """Return a function that swaps providers in the app and returns the changed runtime."""

    def apply_replacements(**replacements):
        providers = dataclasses.replace(runtime.providers, **replacements)
        app.state.runtime = dataclasses.replace(runtime, providers=providers)
        return app.state.runtime

    return apply_replacements


@pytest.fixture
def session(runtime):
    with runtime.session_factory() as session:
        yield session


@pytest.fixture
def outbox(runtime, dev_store):
    return DevOutbox(dev_store)


@pytest.fixture
def workspace(session):
    return create_workspace(session)


@pytest.fixture
def anonymous_client(app, runtime):
    return TestClient(app)


@pytest.fixture
def client(app, session, workspace):
    """A client signed in as the owner of `workspace`."""
    return TestClient(
        app, headers=build_auth_headers(session, get_owner(session, workspace), workspace)
    )
