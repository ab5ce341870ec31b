"""Each request would exceed the memory cap in conftest.py if the server processed all of it."""

import io
import json
from itertools import chain, repeat
from uuid import uuid4

import pytest
from PIL import Image

from larkline.application import MAX_BODY_BYTE_COUNT
from larkline.core.error_handlers import MAX_REPORTED_ERROR_COUNT
from larkline.webhooks.calls import MAX_VOICEMAIL_BODY_BYTE_COUNT
from tests.factories.workspaces import build_auth_headers, get_owner

pytestmark = pytest.mark.xdist_group("production_server")

FORM_TYPE = "application/x-www-form-urlencoded"
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n'


@pytest.fixture
def client(production_client, session, workspace):
    production_client.headers.update(
        build_auth_headers(session, get_owner(session, workspace), workspace)
    )
    return production_client


def send_content(client, path, content, content_type="application/json", method="POST"):
    return client.request(method, path, content=content, headers={"Content-Type": content_type})


def build_array_of_objects(byte_count):
    return b"[" + b"{}," * (byte_count // 3 - 2) + b"{}]"


@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/auth/start", "application/json"),
        ("/webhooks/payments", "application/json"),
        ("/webhooks/calls/voicemails", "application/json"),
        ("/contact-imports", "multipart/form-data; boundary=b"),
    ],
)
def test_400_mib_body_without_a_length_is_refused(client, path, content_type):
    chunks = chain([FILE_PART_HEADER], repeat(b"a" * 1024**2, 400))

    assert send_content(client, path, chunks, content_type).status_code == 413


def test_body_with_a_million_invalid_values_is_refused(client):
    outline = {"modules": [{"lessonIds": [0] * 5000}] * 200}
    content = json.dumps(outline, separators=(",", ":"))

    response = send_content(client, f"/courses/{uuid4()}/outline", content, method="PUT")

    assert response.status_code == 413


def test_body_with_almost_50000_invalid_values_gets_a_short_answer(client):
    content = json.dumps({"modules": [{"lessonIds": [{}] * 4990}] * 10})

    response = send_content(client, f"/courses/{uuid4()}/outline", content, method="PUT")

    assert len(response.json()["fields"]) == MAX_REPORTED_ERROR_COUNT


def test_form_with_half_a_million_fields_is_refused(client):
    content = b"a=b&" * (MAX_BODY_BYTE_COUNT // 4)

    assert send_content(client, "/p/guide", content, FORM_TYPE).status_code == 400


def test_unsigned_voicemail_is_refused_before_it_is_parsed(client):
    content = build_array_of_objects(MAX_VOICEMAIL_BODY_BYTE_COUNT)

    assert send_content(client, "/webhooks/calls/voicemails", content).status_code == 401


def test_deeply_nested_branches_are_refused(client):
    opening = '[{"type":"branch","config":{"condition":{"rules":[]},"yesSteps":'
    steps = opening * 250 + "[]" + "}}]" * 250
    content = f'{{"name":"Nested","trigger":{{"type":"form_submitted"}},"steps":{steps}}}'

    assert send_content(client, "/automations", content).status_code == 422


def test_small_image_with_400_megapixels_is_refused(client):
    buffer = io.BytesIO()
    Image.new("RGB", (1, 1)).save(buffer, "BMP")
    # The width and height in the file's header.
    buffer.seek(18)
    buffer.write((20_000).to_bytes(4, "little") * 2)

    response = client.post("/media", files={"file": ("large.bmp", buffer.getvalue())})

    assert response.json()["code"] == "image_too_large"
