from uuid import uuid4

import pytest

from larkline.models.domains import DomainStatus
from tests.factories.funnels import (
    create_domain,
    create_funnel,
    create_published_funnel,
)
from tests.factories.workspaces import create_workspace


def update_funnel(client, funnel, **changes):
    current = client.get(f"/funnels/{funnel.id}").json()
    return client.put(f"/funnels/{funnel.id}", json=current | changes)


def test_new_funnel_is_listed_as_a_draft_with_one_step(client):
    client.post("/funnels", json={"templateId": "pricing-guide"})

    [funnel] = client.get("/funnels").json()["items"]
    assert (funnel["name"], funnel["status"], funnel["stepCount"]) == ("Pricing guide", "draft", 1)


def test_repeated_create_adds_one_funnel(client):
    body = {"id": str(uuid4())}

    client.post("/funnels", json=body)
    client.post("/funnels", json=body)

    assert len(client.get("/funnels").json()["items"]) == 1


def test_new_funnel_avoids_the_prefix_of_another_workspace(client, session):
    create_funnel(session, create_workspace(session))

    assert client.post("/funnels", json={"name": "Guide"}).json()["pathPrefix"].startswith("guide-")


def test_funnel_of_another_workspace_is_not_found(client, session):
    funnel = create_funnel(session, create_workspace(session))

    assert client.get(f"/funnels/{funnel.id}").status_code == 404


def test_archived_funnel_leaves_the_default_list(client, session, workspace):
    client.post(f"/funnels/{create_funnel(session, workspace).id}/archive")

    assert client.get("/funnels").json()["items"] == []


def test_deleted_funnel_is_not_served(client, session, workspace):
    client.delete(f"/funnels/{create_published_funnel(session, workspace).id}")

    assert client.get("/p/guide").status_code == 404


@pytest.mark.parametrize(
    ("path_prefix", "expected_code"),
    [
        ("taken", "path_taken"),
        ("My Guide", "slug_invalid"),
        ("a/b", "slug_invalid"),
        ("", "slug_invalid"),
    ],
)
def test_unusable_prefix_is_refused(client, session, workspace, path_prefix, expected_code):
    create_funnel(session, create_workspace(session), path_prefix="taken")

    response = update_funnel(client, create_funnel(session, workspace), pathPrefix=path_prefix)

    assert response.json()["fields"] == {"pathPrefix": expected_code}


@pytest.mark.parametrize("path_prefix", ["contacts", "media", "static"])
def test_prefix_of_an_api_route_is_refused_on_a_domain(client, session, workspace, path_prefix):
    funnel = create_funnel(session, workspace, domain=create_domain(session, workspace))

    assert update_funnel(client, funnel, pathPrefix=path_prefix).json()["code"] == "path_reserved"


def test_funnel_moves_to_the_root_of_a_domain(client, session, workspace):
    funnel, domain = create_funnel(session, workspace), create_domain(session, workspace)

    response = update_funnel(client, funnel, domainId=str(domain.id), pathPrefix="")

    assert response.json()["url"] == "https://www.coach.example/"


def test_domain_of_another_workspace_is_not_found(client, session, workspace):
    domain = create_domain(session, create_workspace(session))

    response = update_funnel(client, create_funnel(session, workspace), domainId=str(domain.id))

    assert response.status_code == 404


def test_published_funnel_cannot_move_to_a_pending_domain(client, session, workspace):
    funnel = create_published_funnel(session, workspace)
    domain = create_domain(session, workspace, status=DomainStatus.PENDING)

    response = update_funnel(client, funnel, domainId=str(domain.id))

    assert response.json()["code"] == "domain_unverified"


def test_deleting_a_domain_moves_its_funnel_to_the_server_address(client, session, workspace):
    domain = create_domain(session, workspace)
    create_published_funnel(session, workspace, domain=domain, path_prefix="")

    client.delete(f"/domains/{domain.id}")

    assert client.get("/p/guide").status_code == 200
