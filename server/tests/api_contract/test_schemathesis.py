"""Run with SCHEMATHESIS_EXAMPLE_COUNT=100 for a deeper search than CI has time for."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api_contract.operations import DOCUMENT, OPERATIONS, parametrize_operations
from tests.api_contract.request_values import build_valid_request, list_request_fields

pytestmark = pytest.mark.xdist_group("api_contract")

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLE_COUNT", "3"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def takes_generated_input(operation):
    """Return whether operation takes text, a number or a date outside its path."""
    return any(
        field.location[0] != "path"
        and field.name != "query.cursor"
        and field.schema.get("type") != "boolean"
        and field.schema.get("format") != "uuid"
        and "enum" not in field.schema
        for field in list_request_fields(operation)
    )


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(DOCUMENT)


@parametrize_operations(OPERATIONS)
def test_response_to_the_example_matches_the_schema(api, schema, operation):
    request = api.resolve_ids(build_valid_request(operation))
    case = schema[operation.path][operation.method].Case(path_parameters=request["path"])

    case.validate_response(api.fetch_example_response(operation), checks=CHECKS)


@parametrize_operations(list(filter(takes_generated_input, OPERATIONS)))
def test_response_to_a_generated_request_matches_the_schema(api, schema, operation):
    # A generated path would name no record, and the request would stop at a 404.
    path_values = api.resolve_ids(build_valid_request(operation)["path"])

    @seed(operation.id)
    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(schema[operation.path][operation.method].as_strategy(path_parameters=path_values))
    def check_case(case):
        request = {"path": path_values, "query": case.query}
        if operation.body_content:
            request["body"] = case.body
        case.validate_response(api.call_operation(operation, request), checks=CHECKS)

    check_case()
