import pytest

from larkline.models.domains import DomainStatus
from tests.factories.funnels import (
    create_domain,
    create_published_funnel,
)
from tests.factories.workspaces import create_workspace

CUSTOM_HOST = {"Host": "www.coach.example"}


def test_funnel_is_served_by_host(anonymous_client, session, workspace):
    create_published_funnel(session, workspace, domain=create_domain(session, workspace))

    assert (
        "Welcome" in anonymous_client.get("/guide", headers={"Host": "WWW.Coach.example:443"}).text
    )


@pytest.mark.parametrize("path", ["/", "/sign-up", "/sign-up/"])
def test_root_funnel_serves_its_pages_without_a_prefix(anonymous_client, session, workspace, path):
    domain = create_domain(session, workspace)
    create_published_funnel(session, workspace, domain=domain, path_prefix="")

    assert "Welcome" in anonymous_client.get(path, headers=CUSTOM_HOST).text


def test_failed_domain_serves_nothing(anonymous_client, session, workspace):
    domain = create_domain(session, workspace, status=DomainStatus.FAILED)
    create_published_funnel(session, workspace, domain=domain)

    assert anonymous_client.get("/guide", headers=CUSTOM_HOST).status_code == 404


def test_domain_does_not_serve_funnels_of_the_server_address(anonymous_client, session, workspace):
    create_domain(session, workspace)
    create_published_funnel(session, create_workspace(session))

    assert anonymous_client.get("/p/guide", headers=CUSTOM_HOST).status_code == 404


def test_prefix_named_like_an_api_route_is_served(anonymous_client, session, workspace):
    create_published_funnel(session, workspace, path_prefix="contacts")

    assert "Welcome" in anonymous_client.get("/p/contacts").text


def test_unknown_slug_is_not_found(anonymous_client, session, workspace):
    create_published_funnel(session, workspace)

    assert anonymous_client.get("/p/guide/unknown").status_code == 404


@pytest.mark.parametrize("method", ["GET", "POST", "DELETE"])
def test_unknown_api_path_is_not_found(anonymous_client, method):
    assert anonymous_client.request(method, "/unknown").json()["code"] == "not_found"


def test_wrong_method_on_an_api_path_is_not_allowed(anonymous_client):
    assert anonymous_client.get("/auth/start").status_code == 405
