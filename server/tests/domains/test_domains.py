import pytest

from dev.fake_dns import FakeDnsResolver
from larkline.domains.dns_records import DnsRecord, build_ownership_record, build_routing_record
from larkline.domains.tasks import verify_due_domains
from larkline.models.domains import DomainStatus
from larkline.models.workspaces import Role
from larkline.providers.dns import DnsUnavailableError
from tests.factories.funnels import (
    create_domain,
)
from tests.factories.workspaces import build_auth_headers, create_member, create_workspace


class UnavailableDnsResolver:
    def resolve_records(self, name, record_type):
        raise DnsUnavailableError(name)


@pytest.fixture
def domain(session, workspace):
    return create_domain(session, workspace, status=DomainStatus.PENDING)


@pytest.fixture
def resolver(dev_store, settings, domain):
    """A resolver that has both records of `domain`."""
    resolver = FakeDnsResolver(dev_store)
    resolver.set_record(build_ownership_record(settings, domain))
    resolver.set_record(build_routing_record(settings, domain))
    return resolver


def check_domain(client, domain):
    result = client.post(f"/domains/{domain.id}/check").json()
    return result["status"], result["failureReason"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" https://WWW.Coach.example/offer?a=1 ", "www.coach.example"),
        ("coach.example.", "coach.example"),
        ("zoë.example", "xn--zo-ija.example"),
    ],
)
def test_hostname_is_normalized(client, text, expected):
    assert client.post("/domains", json={"hostname": text}).json()["hostname"] == expected


@pytest.mark.parametrize(
    "text", ["", "coach", "192.0.2.1", "a b.example", "*.coach.example", "maya@coach.example"]
)
def test_invalid_hostname_is_refused(client, text):
    assert client.post("/domains", json={"hostname": text}).json()["code"] == "invalid_hostname"


def test_hostname_is_added_once(client, domain):
    assert client.post("/domains", json={"hostname": domain.hostname}).status_code == 409


def test_team_member_cannot_add_a_domain(client, session, workspace):
    headers = build_auth_headers(session, create_member(session, workspace, Role.TEAM), workspace)

    response = client.post("/domains", json={"hostname": "coach.example"}, headers=headers)

    assert response.json()["code"] == "owner_only"


def test_both_records_verify_the_domain(client, domain, resolver):
    assert check_domain(client, domain) == ("verified", None)


@pytest.mark.parametrize(
    ("record_type", "name", "value", "expected"),
    [
        ("TXT", "_larkline.www.coach.example", "", ("pending", "txt_missing")),
        ("TXT", "_larkline.www.coach.example", "larkline=other", ("failed", "txt_mismatch")),
        ("CNAME", "www.coach.example", "", ("pending", "cname_missing")),
        ("CNAME", "www.coach.example", "other.example", ("failed", "cname_mismatch")),
    ],
)
def test_wrong_record_is_reported(client, domain, resolver, record_type, name, value, expected):
    resolver.set_record(DnsRecord(type=record_type, name=name, value=value))

    assert check_domain(client, domain) == expected


def test_address_of_the_server_replaces_the_cname(client, domain, resolver):
    resolver.set_record(DnsRecord(type="CNAME", name=domain.hostname, value=""))
    for name in (domain.hostname, "testserver"):
        resolver.set_record(DnsRecord(type="A", name=name, value="192.0.2.1"))

    assert check_domain(client, domain) == ("verified", None)


def test_missing_record_fails_after_the_propagation_period(client, domain, clock):
    clock.advance_time(hours=48)

    assert check_domain(client, domain) == ("failed", "txt_missing")


def test_hostname_is_verified_for_one_workspace(client, session, domain, resolver):
    create_domain(session, create_workspace(session))

    assert check_domain(client, domain) == ("failed", "hostname_taken")


def test_removed_record_revokes_a_verified_domain(client, session, workspace):
    assert check_domain(client, create_domain(session, workspace)) == ("failed", "txt_missing")


def test_dns_outage_keeps_a_domain_verified(client, session, workspace, replace_providers):
    replace_providers(dns_resolver=UnavailableDnsResolver())

    assert check_domain(client, create_domain(session, workspace)) == (
        "verified",
        "dns_unavailable",
    )


def test_periodic_job_verifies_a_due_domain(client, runtime, resolver):
    verify_due_domains(runtime)

    assert client.get("/domains").json()["items"][0]["status"] == "verified"


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [(DomainStatus.VERIFIED, 200), (DomainStatus.PENDING, 404)]
)
def test_certificate_is_authorized_only_for_a_verified_domain(
    anonymous_client, session, workspace, status, expected_status_code
):
    create_domain(session, workspace, status=status)

    response = anonymous_client.get("/public/domains/ask?domain=www.coach.example")

    assert response.status_code == expected_status_code
