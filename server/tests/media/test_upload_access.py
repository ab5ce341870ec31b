import asyncio

import httpx
import pytest

from larkline.media.storage import get_workspace_directory
from larkline.media.uploads import MAX_FILE_BYTE_COUNT
from tests.api_contract.operations import OPERATIONS
from tests.factories.team import create_membership
from tests.factories.workspaces import build_auth_headers, create_workspace, get_owner

UPLOAD_PATHS = [operation.path for operation in OPERATIONS if operation.is_upload]
MULTIPART_BODY = (
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="contacts.csv"\r\n\r\n'
    b"Email\nann@example.com\r\n--boundary--\r\n"
)


def post_upload(app, path, headers, on_read=lambda: None):
    """Return the response status, and whether the server read the request body."""
    was_body_read = False

    async def generate_body():
        nonlocal was_body_read
        was_body_read = True
        on_read()
        yield MULTIPART_BODY

    async def send_request():
        content_type = {"Content-Type": "multipart/form-data; boundary=boundary"}
        async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
            return await client.post(
                f"http://testserver{path}", content=generate_body(), headers=headers | content_type
            )

    return asyncio.run(send_request()).status_code, was_body_read


@pytest.fixture
def owner_headers(session, workspace):
    return build_auth_headers(session, get_owner(session, workspace), workspace)


@pytest.mark.parametrize("path", UPLOAD_PATHS)
def test_owners_upload_is_read(app, owner_headers, path):
    assert post_upload(app, path, owner_headers) == (201, True)


@pytest.mark.parametrize("path", UPLOAD_PATHS)
def test_upload_without_a_token_is_not_read(app, workspace, path):
    assert post_upload(app, path, {"X-Workspace-Id": str(workspace.id)}) == (401, False)


@pytest.mark.parametrize("path", UPLOAD_PATHS)
def test_upload_to_another_workspace_is_not_read(app, session, owner_headers, path):
    headers = owner_headers | {"X-Workspace-Id": str(create_workspace(session).id)}

    assert post_upload(app, path, headers) == (403, False)


@pytest.mark.parametrize("path", UPLOAD_PATHS)
def test_upload_with_a_malformed_workspace_id_is_not_read(app, owner_headers, path):
    assert post_upload(app, path, owner_headers | {"X-Workspace-Id": "1"}) == (422, False)


@pytest.mark.parametrize("path", UPLOAD_PATHS)
def test_upload_over_the_size_limit_is_not_read(app, owner_headers, path):
    headers = owner_headers | {"Content-Length": str(MAX_FILE_BYTE_COUNT + 1)}

    assert post_upload(app, path, headers) == (413, False)


def test_user_removed_during_an_upload_leaves_no_file(app, session, settings, workspace):
    membership = create_membership(session, workspace)
    headers = build_auth_headers(session, membership.user, workspace)

    def remove_user():
        session.delete(membership)
        session.commit()

    assert post_upload(app, "/media", headers, on_read=remove_user) == (403, True)
    assert list(get_workspace_directory(settings, workspace.id).iterdir()) == []
