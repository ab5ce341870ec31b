import json

import pytest

from larkline.application import MAX_BODY_BYTE_COUNT


def test_health_is_ok(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_nul_character_is_invalid_input(client):
    assert client.patch("/me", json={"displayName": "A\x00"}).status_code == 422


@pytest.mark.parametrize(
    ("content_type", "encoding"),
    [
        ("Application/JSON", "utf-8"),
        ("application/ld+json", "utf-8"),
        ("application/json", "utf-16"),
    ],
)
def test_nul_character_is_found_in_every_form_of_json(client, content_type, encoding):
    content = json.dumps({"displayName": "A\x00"}).encode(encoding)

    response = client.patch("/me", content=content, headers={"Content-Type": content_type})

    assert response.json()["message"] == "body contains a NUL character"


def test_oversized_body_is_refused(client):
    assert client.patch("/me", json={"displayName": "a" * MAX_BODY_BYTE_COUNT}).status_code == 413


def test_text_that_spells_a_nul_escape_is_accepted(client):
    assert client.patch("/me", json={"displayName": r"A\u0000"}).status_code == 200


def test_deeply_nested_json_is_refused(client):
    response = client.patch(
        "/me", content="[" * 100_000, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 400
