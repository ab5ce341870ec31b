from collections import Counter

import pytest

from tests.api_contract.examples import SECRET_ERROR_CODES
from tests.api_contract.operations import OPERATIONS, parametrize_operations
from tests.api_contract.request_values import build_valid_request

pytestmark = pytest.mark.xdist_group("api_contract")

# These have one item per member of an enum, however many rows exist.
FIXED_LENGTH_LISTS = {"list_booking_messages", "list_channels"}
LIST_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.is_list and operation.id not in {*FIXED_LENGTH_LISTS, *SECRET_ERROR_CODES}
]


@parametrize_operations(LIST_OPERATIONS)
def test_list_runs_no_query_per_row(api, operation):
    request = api.resolve_ids(build_valid_request(operation))

    with api.record_queries() as queries:
        items = api.call_operation(operation, request).json()["items"]

    assert len(items) > 1, (
        f"{operation.id} needs two rows. Add them to dev/demo or to example_records.py"
    )
    assert [query for query, count in Counter(queries).items() if count > 1] == []
