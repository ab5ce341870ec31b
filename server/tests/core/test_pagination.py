import pytest
from sqlalchemy import select

from larkline.core.errors import InvalidInputError
from larkline.core.pagination import fetch_page
from larkline.models.contacts import Contact
from tests.factories.contacts import create_contact

SORT_KEYS = [Contact.created_at, Contact.id]


@pytest.mark.parametrize("descending", [False, True])
def test_pages_cover_rows_with_equal_timestamps_once(session, workspace, descending):
    expected_ids = sorted(
        (create_contact(session, workspace).id for _ in range(4)), reverse=descending
    )
    options = {"descending": descending, "page_size": 2}

    first_page, cursor = fetch_page(session, select(Contact), SORT_KEYS, None, **options)
    second_page, _ = fetch_page(session, select(Contact), SORT_KEYS, cursor, **options)

    assert [contact.id for contact in first_page + second_page] == expected_ids


def test_full_last_page_has_no_cursor(session, workspace):
    create_contact(session, workspace)

    assert fetch_page(session, select(Contact), SORT_KEYS, None, page_size=1)[1] is None


@pytest.mark.parametrize("cursor", ["not base64", "MQ==", "WzFd", "é"])
def test_malformed_cursor_is_invalid_input(session, cursor):
    with pytest.raises(InvalidInputError):
        fetch_page(session, select(Contact), SORT_KEYS, cursor)
