from larkline.core.cryptography import hash_secret
from larkline.core.schemas import ApiModel
from larkline.core.settings import Settings
from larkline.domains.hostnames import get_server_hostname
from larkline.models.domains import Domain
from larkline.providers.dns import DnsRecordType

TOKEN_LENGTH = 32


class DnsRecord(ApiModel):
    type: DnsRecordType
    name: str
    value: str


def build_ownership_record(settings: Settings, domain: Domain) -> DnsRecord:
    """Return the TXT record that proves which workspace controls the hostname."""
    token = hash_secret(settings, f"domain:{domain.workspace_id}")[:TOKEN_LENGTH]
    return DnsRecord(type="TXT", name=f"_larkline.{domain.hostname}", value=f"larkline={token}")


def build_routing_record(settings: Settings, domain: Domain) -> DnsRecord:
    return DnsRecord(type="CNAME", name=domain.hostname, value=get_server_hostname(settings))
