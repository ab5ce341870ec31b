from contextlib import contextmanager
from json import dumps
from urllib.parse import quote, urlencode

from sqlalchemy import event
from sqlalchemy.orm import Session

from dev.fake_payments import sign_payment_webhook
from dev.fake_social import sign_social_webhook
from dev.fake_telephony import WEBHOOK_SIGNATURE
from larkline.media.storage import get_workspace_directory
from tests.api_contract.record_ids import RecordId, SeededValue
from tests.api_contract.request_values import build_valid_request

UPLOADED_FILE = ("contacts.csv", b"Email\nann@example.com")


class ContractClient:
    """Calls operations as users of `workspace`, on a database that also has `other_workspace`."""

    def __init__(self, http_client, connection, dev_store, workspace, other_workspace):
        self.http_client = http_client
        self.connection = connection
        self.workspace = workspace
        self.other_workspace = other_workspace
        self._dev_store = dev_store
        self._loaded_ids = {}
        self._example_responses = {}
        paths = get_workspace_directory(dev_store.settings, workspace.id).rglob("*")
        self._seeded_files = {path: path.read_bytes() for path in paths if path.is_file()}

    def fetch_example_response(self, operation, example=None):
        """Like call_operation, but each valid example is sent once for all tests."""
        key = (operation, repr(example or build_valid_request(operation)))
        if key not in self._example_responses:
            self._example_responses[key] = self.call_operation(operation, example)
        return self._example_responses[key]

    def call_operation(self, operation, request=None, *, caller=None):
        """Send request, by default a valid one from a permitted caller, and undo its effects."""
        with self.roll_back_changes():
            return self.send_request(operation, request, caller=caller)

    def send_request(self, operation, request=None, *, caller=None):
        request = self.resolve_ids(request or build_valid_request(operation))
        headers = self.workspace.headers_by_caller[caller or operation.access]
        path_values = {name: quote(str(value), safe="") for name, value in request["path"].items()}
        options = {"params": request["query"], "headers": headers, "follow_redirects": False}
        if operation.is_upload:
            options["files"] = {"file": UPLOADED_FILE}
        elif "body" in request:
            [content_type] = operation.body_content
            content = options["content"] = _encode_body(operation, request["body"])
            options["headers"] = headers | {"Content-Type": content_type} | _sign_body(content)
        return self.http_client.request(
            operation.method, operation.path.format(**path_values), **options
        )

    def resolve_ids(self, value):
        """Return value with each placeholder replaced by its value in the caller's workspace."""
        match value:
            case RecordId():
                return self.load_id(value, self.workspace)
            case SeededValue():
                return self.workspace.values_by_name[value.name]
            case dict():
                return {key: self.resolve_ids(item) for key, item in value.items()}
            case list():
                return [self.resolve_ids(item) for item in value]
        return value

    def load_id(self, record_id, workspace):
        key = (record_id, workspace.id)
        if key not in self._loaded_ids:
            with Session(self.connection, join_transaction_mode="create_savepoint") as session:
                self._loaded_ids[key] = record_id.load_value(session, workspace)
        return self._loaded_ids[key]

    @contextmanager
    def roll_back_changes(self):
        savepoint = self.connection.begin_nested()
        try:
            yield
        finally:
            savepoint.rollback()
            self._dev_store.delete_all_keys()
            for path, content in self._seeded_files.items():
                if not path.exists():
                    path.write_bytes(content)

    @contextmanager
    def record_queries(self):
        queries = []

        def append_query(connection, cursor, statement, *arguments):
            if "SAVEPOINT" not in statement:
                queries.append(statement)

        event.listen(self.connection, "before_cursor_execute", append_query)
        try:
            yield queries
        finally:
            event.remove(self.connection, "before_cursor_execute", append_query)


def _encode_body(operation, body):
    """Unlike the HTTP client's encoders, this accepts a lone surrogate and raw bytes."""
    if isinstance(body, bytes):
        return body
    return (urlencode(body, errors="surrogatepass") if operation.is_form else dumps(body)).encode()


def _sign_body(content):
    """Return the signature header of every webhook. Other routes ignore them."""
    return {
        "X-Hub-Signature-256": sign_social_webhook(content),
        "X-Larkline-Signature": WEBHOOK_SIGNATURE,
        "X-Webhook-Signature-512": sign_payment_webhook(content),
    }
