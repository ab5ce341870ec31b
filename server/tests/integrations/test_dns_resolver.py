import os
import shutil
import socket
import subprocess

import dns.resolver
import pytest

from larkline.integrations.dns_resolver import SystemDnsResolver
from larkline.providers.dns import DnsUnavailableError

pytestmark = pytest.mark.integration

LOOPBACK_ADDRESS = "127.0.0.1"
DNSMASQ_OPTIONS = [
    "--no-daemon",
    "--conf-file=/dev/null",
    "--no-resolv",
    "--no-hosts",
    "--bind-interfaces",
    f"--listen-address={LOOPBACK_ADDRESS}",
    "--local=/coach.example/",
    "--host-record=pages.coach.example,192.0.2.1",
    "--cname=www.coach.example,pages.coach.example",
    "--txt-record=_larkline.coach.example,larkline=,token",
]


@pytest.fixture(scope="module")
def resolver():
    """A resolver whose only name server is a dnsmasq on loopback that has no upstream."""
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        port = listener.getsockname()[1]
    executable = shutil.which("dnsmasq", path=f"{os.environ['PATH']}:/usr/sbin")
    assert executable, "dnsmasq is not installed"
    command = [executable, f"--port={port}", *DNSMASQ_OPTIONS]
    with subprocess.Popen(command, stderr=subprocess.PIPE, text=True) as server:
        try:
            assert "started" in server.stderr.readline()
            client = dns.resolver.Resolver(configure=False)
            client.port = port
            client.nameservers = [LOOPBACK_ADDRESS]
            yield SystemDnsResolver(client)
        finally:
            server.terminate()


@pytest.mark.parametrize(
    ("name", "record_type", "expected"),
    [
        ("_larkline.coach.example", "TXT", "larkline=token"),
        ("www.coach.example", "CNAME", "pages.coach.example"),
        ("www.coach.example", "A", "192.0.2.1"),
    ],
)
def test_record_is_resolved(resolver, name, record_type, expected):
    assert resolver.resolve_records(name, record_type) == [expected]


def test_unknown_name_has_no_records(resolver):
    assert resolver.resolve_records("unknown.coach.example", "TXT") == []


def test_name_without_the_record_type_has_no_records(resolver):
    assert resolver.resolve_records("pages.coach.example", "TXT") == []


def test_refused_query_is_unavailable(resolver):
    with pytest.raises(DnsUnavailableError):
        resolver.resolve_records("other.example", "TXT")
