import pytest


@pytest.fixture
def reply_url(client):
    reply = client.post("/saved-replies", json={"title": "Welcome", "body": "Hello!"}).json()
    return f"/saved-replies/{reply['id']}"


def test_replies_are_listed_by_title(client, reply_url):
    client.post("/saved-replies", json={"title": "Late", "body": "Five minutes!"})

    assert [item["title"] for item in client.get("/saved-replies").json()["items"]] == [
        "Late",
        "Welcome",
    ]


def test_update_replaces_the_body(client, reply_url):
    client.put(reply_url, json={"title": "Welcome", "body": "Hi there!"})

    assert client.get(reply_url).json()["body"] == "Hi there!"


def test_deleted_reply_is_not_found(client, reply_url):
    client.delete(reply_url)

    assert client.get(reply_url).status_code == 404
