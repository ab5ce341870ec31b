from collections import Counter

import pytest
from sqlalchemy import Text, delete

from larkline.models.base import Base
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
# The items of these lists are not the rows of a table.
COMPUTED_LISTS = {
    *("list_public_slots", "list_reschedule_slots", "preview_slots"),
    *("list_calling_numbers", "list_sending_numbers", "list_contact_sources", "list_templates"),
}
ROW_LIST_OPERATIONS = [item for item in LIST_OPERATIONS if item.id not in COMPUTED_LISTS]


def fetch_items_and_queries(api, operation):
    request = api.resolve_ids(build_valid_request(operation))
    # The owner's membership is the first, so it is not deleted from a list of memberships.
    caller = "owner" if operation.access == "team" else None
    with api.record_queries() as queries:
        return api.call_operation(operation, request, caller=caller).json()["items"], queries


def delete_rows(connection, items):
    ids = [str(item["id"]) for item in items]
    for table in Base.metadata.sorted_tables:
        if "id" in table.c:
            connection.execute(delete(table).where(table.c.id.cast(Text).in_(ids)))


@parametrize_operations(LIST_OPERATIONS)
def test_list_repeats_no_query(api, operation):
    items, queries = fetch_items_and_queries(api, operation)

    assert len(items) > 1, (
        f"{operation.id} needs two rows. Add them to dev/demo or to example_records.py"
    )
    assert [query for query, count in Counter(queries).items() if count > 1] == []


@parametrize_operations(ROW_LIST_OPERATIONS)
def test_list_of_one_row_runs_as_many_queries_as_the_whole_list(api, operation):
    items, expected_queries = fetch_items_and_queries(api, operation)

    with api.roll_back_changes():
        while len(items) > 1:
            delete_rows(api.connection, items[1:])
            previous_items, (items, queries) = items, fetch_items_and_queries(api, operation)
            assert items != previous_items, f"Add {operation.id} to COMPUTED_LISTS"

    assert len(queries) == len(expected_queries)
