"""Appends markup, template syntax and a line break to every name, and reads every output."""

import html
import re

import pytest
from sqlalchemy import select, update

from dev.outbox import DevOutbox
from larkline.models.availability import BookingType
from larkline.models.base import Base
from larkline.models.messaging import Message
from tests.api_contract.operations import OPERATIONS, Operation

pytestmark = pytest.mark.xdist_group("api_contract")

MARKUP = "<x-injected>"
TEMPLATE_SYNTAX, TEMPLATE_RESULT = "{{ 271828 * 3 }}px", "815484px"
LINE_BREAK = "\r\nX-INJECTED:1"
USER_TEXT_COLUMN_NAMES = {
    *("name", "first_name", "last_name", "display_name", "inviter_name"),
    *("title", "description", "location", "postal_address", "footer_text"),
}
URL_PATTERN = re.compile(
    r'(?:"http://testserver|href=")(/(?!fonts|static|media|private-media)[^"#\\]*)'
)
ID_PATTERN = re.compile(r"[\w-]{30,}|\?.*")


@pytest.fixture(scope="module")
def injected_api(api):
    with api.roll_back_changes():
        # The location of a video call is a URL and not free text.
        api.connection.execute(update(BookingType).values(location_type="address"))
        for table in Base.metadata.sorted_tables:
            values = {
                column: column + MARKUP + TEMPLATE_SYNTAX + LINE_BREAK
                for column in table.c
                if column.name in USER_TEXT_COLUMN_NAMES
            }
            if values:
                api.connection.execute(update(table).values(values))
        api.send_request(Operation("PUT", "/appointment-feed"))
        yield api


@pytest.fixture(scope="module")
def linked_responses(injected_api):
    """One response for each kind of URL that an API response or a public page links to."""
    texts = [injected_api.call_operation(item).text for item in OPERATIONS if item.method == "GET"]
    responses = {}
    while texts:
        for path in URL_PATTERN.findall(texts.pop()):
            if (path_pattern := ID_PATTERN.sub("<id>", path)) not in responses:
                responses[path_pattern] = injected_api.http_client.get(path)
                texts.append(responses[path_pattern].text)
    return list(responses.values())


def filter_responses(responses, content_type):
    return [item for item in responses if item.headers["Content-Type"].startswith(content_type)]


@pytest.fixture(scope="module")
def pages(linked_responses):
    return {page.url.path: page.text for page in filter_responses(linked_responses, "text/html")}


@pytest.fixture(scope="module")
def emails(injected_api, dev_store):
    """The HTML that each POST operation sends or queues."""
    bodies = {}
    for operation in (item for item in OPERATIONS if item.method == "POST"):
        with injected_api.roll_back_changes():
            injected_api.send_request(operation)
            queued = injected_api.connection.scalars(
                select(Message.html_body).filter_by(status="queued")
            )
            sent = (item.html_body for item in DevOutbox(dev_store).list_items())
            bodies[operation.id] = "".join(filter(None, [*queued, *sent]))
    return bodies


@pytest.fixture(params=["pages", "emails"])
def documents(request):
    documents = request.getfixturevalue(request.param)
    assert any(html.escape(MARKUP) in text for text in documents.values())
    return documents


def test_markup_is_escaped(documents):
    assert [name for name, text in documents.items() if MARKUP in text] == []


def test_template_syntax_is_not_evaluated(documents):
    assert [name for name, text in documents.items() if TEMPLATE_RESULT in text] == []


def test_line_break_adds_no_calendar_property(linked_responses):
    files = filter_responses(linked_responses, "text/calendar")

    assert files
    assert [file.url.path for file in files if "\nX-INJECTED" in file.text] == []
