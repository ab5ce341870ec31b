"""Puts an id from another workspace in each path, query and body field that takes an id."""

import re
from uuid import uuid4

import pytest
from sqlalchemy import select, union_all

from larkline.models.base import WorkspaceRecord
from tests.api_contract.examples import is_accepted
from tests.api_contract.operations import list_operations, parametrize_operations
from tests.api_contract.record_ids import MODELS, RecordId
from tests.api_contract.request_values import list_request_fields
from tests.api_contract.workspace_rows import build_checksum_query

pytestmark = pytest.mark.xdist_group("api_contract")

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
AUTHENTICATED_OPERATIONS = list_operations("team", "owner", "user", "portal")
ID_FIELDS = [
    pytest.param(operation, field, id=f"{operation.id}-{field.name}")
    for operation in AUTHENTICATED_OPERATIONS
    for field in list_request_fields(operation)
    if isinstance(field.value, RecordId)
]


@pytest.fixture(scope="module")
def list_changed_tables(api):
    """Return a function that names the tables in which the other workspace's rows changed."""
    query = build_checksum_query(api.other_workspace.id)
    initial_rows = set(api.connection.execute(query))
    return lambda: [name for name, _ in set(api.connection.execute(query)) - initial_rows]


def mask_ids(response):
    return response.status_code, UUID_PATTERN.sub("<id>", response.text)


@pytest.mark.parametrize(("operation", "field"), ID_FIELDS)
def test_another_workspaces_id_is_treated_as_unknown(api, list_changed_tables, operation, field):
    control = api.fetch_example_response(operation, field.example)
    assert is_accepted(operation, control), (
        f"{control.text}\nAdd values that are valid with {field.name} to examples.py"
    )
    foreign_id = api.load_id(field.value, api.other_workspace)

    with api.roll_back_changes():
        response = api.send_request(operation, field.build_request(foreign_id))
        assert list_changed_tables() == []

    if response.status_code not in (403, 404):
        unknown_response = api.call_operation(operation, field.build_request(str(uuid4())))
        assert mask_ids(response) == mask_ids(unknown_response)


@parametrize_operations([item for item in AUTHENTICATED_OPERATIONS if item.method != "GET"])
def test_write_leaves_another_workspace_unchanged(api, list_changed_tables, operation):
    with api.roll_back_changes():
        api.send_request(operation)

        assert list_changed_tables() == []


@pytest.fixture(scope="module")
def foreign_ids(api):
    models = [model for model in MODELS.values() if issubclass(model, WorkspaceRecord)]
    queries = [select(model.id).filter_by(workspace_id=api.other_workspace.id) for model in models]
    return {str(api.other_workspace.id), *map(str, api.connection.scalars(union_all(*queries)))}


@parametrize_operations(
    [item for item in AUTHENTICATED_OPERATIONS if item.method == "GET" or item.is_list]
)
def test_read_returns_no_id_of_another_workspace(api, foreign_ids, operation):
    response = api.fetch_example_response(operation)

    assert foreign_ids.intersection(UUID_PATTERN.findall(response.text)) == set()
