"""Reads every page, email, calendar and CSV file after injected_text.py has changed the data."""

import csv
import html
import io
import re
from email import message_from_bytes

import pytest
from sqlalchemy import select

from dev.outbox import DevOutbox
from larkline.campaigns.tasks import advance_started_campaigns
from larkline.checkout.tasks import submit_pending_refunds
from larkline.integrations.mime import serialize_email
from larkline.messaging.tasks import send_due_messages
from larkline.models.messaging import Message
from tests.api_contract.injected_text import FORMULA, MARKUP, TEMPLATE_RESULT, inject_text
from tests.api_contract.operations import OPERATIONS, UNLISTED_OPERATIONS
from tests.api_contract.request_values import build_valid_request, is_free_text, parametrize_fields
from tests.factories.messaging import build_outgoing_email

pytestmark = pytest.mark.xdist_group("api_contract")

URL_PATTERN = re.compile(
    r'(?:"http://testserver|href=")(/(?!fonts|static|media|private-media)[^"#\\]*)'
)
ID_PATTERN = re.compile(r"[\w-]{30,}|\?.*")
# The jobs that write the emails of an operation.
JOB_BY_OPERATION_ID = {
    "create_refund": submit_pending_refunds,
    "send_campaign": advance_started_campaigns,
}


def collect_emails(api, dev_store, operation):
    runtime = api.http_client.app.state.runtime
    if job := JOB_BY_OPERATION_ID.get(operation.id):
        job(runtime)
    if api.connection.scalar(select(Message.id).filter_by(status="queued").limit(1)):
        send_due_messages(runtime)
    return [item for item in DevOutbox(dev_store).list_items() if item.channel == "email"]


def follow_links(api, responses):
    """Return one response for each kind of URL that responses lead to."""
    texts = [response.text for response in responses if response.request.method == "GET"]
    linked_responses = {}
    while texts:
        for path in URL_PATTERN.findall(texts.pop()):
            if (path_pattern := ID_PATTERN.sub("<id>", path)) not in linked_responses:
                linked_responses[path_pattern] = api.http_client.get(path)
                texts.append(linked_responses[path_pattern].text)
    return list(linked_responses.values())


@pytest.fixture(scope="module")
def outputs(api, dev_store):
    """The responses and the emails of every operation."""
    requests = {
        operation: api.resolve_ids(build_valid_request(operation))
        for operation in OPERATIONS + UNLISTED_OPERATIONS
        if operation.method in ("GET", "POST")
        # Its example repeats the workspace's name, which the injection changes.
        and operation.id != "delete_workspace"
        and not api.fetch_example_response(operation).is_error
    }
    responses, emails = [], []
    with api.roll_back_changes():
        inject_text(api.connection, api.workspace.id)
        for operation, request in requests.items():
            with api.roll_back_changes():
                responses.append(api.send_request(operation, request))
                emails += collect_emails(api, dev_store, operation)
        assert [(item.url.path, item.text[-200:]) for item in responses if item.is_error] == []
        return responses + follow_links(api, responses), emails


@pytest.fixture
def emails(outputs):
    return outputs[1]


@pytest.fixture
def get_texts(outputs):
    """Return a function that maps each path that served content_type to its text."""
    return lambda content_type: {
        f"{response.request.method} {response.url.path}": response.text
        for response in outputs[0]
        if response.headers.get("Content-Type", "").startswith(content_type)
    }


@pytest.fixture(params=["pages", "emails"])
def documents(request, get_texts, emails):
    bodies = {email.subject: email.html_body or "" for email in emails}
    documents = get_texts("text/html") if request.param == "pages" else bodies
    assert any(html.escape(MARKUP) in text for text in documents.values())
    return documents


def test_markup_is_escaped(documents):
    assert [name for name, text in documents.items() if MARKUP in text] == []


def test_template_syntax_is_not_evaluated(documents):
    assert [name for name, text in documents.items() if TEMPLATE_RESULT in text] == []


def test_line_break_adds_no_email_header(emails):
    for item in emails:
        email = build_outgoing_email(recipient=item.to, subject=item.subject, headers=item.headers)
        content = serialize_email(email, "hello@example.com", "<1@example.com>")

        assert "X-INJECTED" not in message_from_bytes(content)


def test_line_break_adds_no_calendar_property(get_texts):
    files = get_texts("text/calendar")

    assert any("\\nX-INJECTED" in text.replace("\r\n ", "") for text in files.values())
    assert [name for name, text in files.items() if "\nX-INJECTED" in text] == []


def test_line_break_adds_no_invitation_property(emails):
    invitations = [item.calendar_invitation for item in emails if item.calendar_invitation]

    assert invitations
    assert [item for item in invitations if "\nX-INJECTED" in item["content"]] == []


@pytest.fixture
def csv_cells(get_texts):
    files = [io.StringIO(text.removeprefix("\ufeff")) for text in get_texts("text/csv").values()]
    cells = [cell for file in files for row in csv.reader(file) for cell in row]
    assert any(FORMULA in cell for cell in cells)
    return cells


def test_csv_cell_is_not_a_formula(csv_cells):
    assert [cell for cell in csv_cells if cell.startswith(FORMULA)] == []


def test_line_break_adds_no_csv_row(csv_cells):
    assert [cell for cell in csv_cells if cell.startswith("X-INJECTED")] == []


@parametrize_fields(lambda field: field.schema.get("maxLength") == 100_000, OPERATIONS)
def test_rich_text_is_sanitized_on_write(api, operation, fields):
    for field in fields:
        response = api.call_operation(operation, field.build_request(f"<p>Kept{MARKUP}</p>"))

        assert "<p>Kept</p>" in response.text


@parametrize_fields(is_free_text, UNLISTED_OPERATIONS)
def test_page_escapes_the_input_that_it_repeats(api, operation, fields):
    for field in fields:
        response = api.call_operation(operation, field.build_request(MARKUP))

        is_page = response.headers.get("Content-Type", "").startswith("text/html")
        assert not (is_page and MARKUP in response.text), field.name
