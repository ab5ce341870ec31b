import pytest

from tests.api_contract.examples import is_accepted
from tests.api_contract.operations import (
    OPERATIONS,
    UNLISTED_OPERATIONS,
    list_operations,
    parametrize_operations,
)

pytestmark = pytest.mark.xdist_group("api_contract")

WORKSPACE_OPERATIONS = list_operations("team", "owner")
# These answer a valid request with an error status: a notice, or a feature that is not configured.
ERROR_PAGE_CODES = {
    "get_apple_association": 404,
    "list_android_asset_links": 404,
    "show_access_ended_page": 403,
    "submit_member_code": 422,
}


def get_error(response):
    assert response.is_error, response.text
    return response.status_code, response.json()["code"]


@parametrize_operations(OPERATIONS)
def test_example_from_a_permitted_caller_is_accepted(api, operation):
    """The control for every other test, which changes one input of this request."""
    response = api.fetch_example_response(operation)

    assert is_accepted(operation, response), (
        f"{response.text}\nFor a 403, update the access policy in operations.py. "
        f"Otherwise add valid values for {operation.id} to examples.py."
    )


@parametrize_operations(UNLISTED_OPERATIONS)
def test_example_of_an_unlisted_operation_is_accepted(api, operation):
    response = api.fetch_example_response(operation)

    assert not response.is_error or response.status_code == ERROR_PAGE_CODES.get(operation.id), (
        f"{response.text}\nAdd valid values for {operation.id} to unlisted_examples.py."
    )


@parametrize_operations(list_operations("team", "owner", "user", "portal"))
def test_missing_token_is_refused(api, operation):
    assert get_error(api.call_operation(operation, caller="public")) == (401, "session_expired")


@parametrize_operations(list_operations("team", "owner", "user"))
def test_portal_members_token_is_refused(api, operation):
    assert get_error(api.call_operation(operation, caller="portal")) == (401, "session_expired")


@parametrize_operations(list_operations("portal"))
def test_users_token_is_refused_by_the_portal(api, operation):
    assert get_error(api.call_operation(operation, caller="owner")) == (401, "session_expired")


@parametrize_operations(WORKSPACE_OPERATIONS)
def test_removed_users_token_is_refused(api, operation):
    assert get_error(api.call_operation(operation, caller="removed")) == (403, "not_a_member")


@parametrize_operations(list_operations("owner"))
def test_team_member_is_refused_by_an_owner_only_route(api, operation):
    assert get_error(api.call_operation(operation, caller="team")) == (403, "owner_only")
