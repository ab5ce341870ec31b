import dataclasses

import pytest
from fastapi.testclient import TestClient

from dev.application import create_dev_app
from dev.databases import add_database_suffix, drop_database, recreate_database
from dev.providers import create_fake_providers
from larkline.runtime.context import create_runtime
from tests.api_contract.contract_client import ContractClient
from tests.api_contract.seeding import seed_workspace
from tests.clock import FixedClock


@pytest.fixture(scope="session")
def api(settings, dev_store):
    """A client for a database of its own, which is seeded once and never changed afterwards."""
    database_url = add_database_suffix(settings.database_url, "contract")
    recreate_database(database_url)
    runtime = create_runtime(
        settings.model_copy(update={"database_url": database_url}),
        dataclasses.replace(create_fake_providers(dev_store), clock=FixedClock()),
    )
    app = create_dev_app(runtime)
    other_workspace = seed_workspace(app)
    workspace = seed_workspace(app)
    # Seeding leaves sent messages and rate limit counters.
    dev_store.delete_all_keys()
    with runtime.engine.connect() as connection, TestClient(app) as client:
        connection.exec_driver_sql("ANALYZE")
        # A request's commit now releases a savepoint, which the client can still roll back.
        runtime.session_factory.configure(bind=connection, join_transaction_mode="create_savepoint")
        yield ContractClient(client, connection, dev_store, workspace, other_workspace)
    runtime.engine.dispose()
    drop_database(database_url)
