import dns.exception
import dns.resolver
from dns.rdata import Rdata
from dns.rdtypes.txtbase import TXTBase

from larkline.providers.dns import DnsRecordType, DnsUnavailableError

LOOKUP_TIMEOUT_SECONDS = 4


class SystemDnsResolver:
    """Resolves through dnspython. The default resolver reads the system's configuration."""

    def __init__(self, resolver: dns.resolver.Resolver | None = None) -> None:
        self._resolver = resolver

    def resolve_records(self, name: str, record_type: DnsRecordType) -> list[str]:
        try:
            resolver = self._resolver or dns.resolver.get_default_resolver()
            answer = resolver.resolve(f"{name}.", record_type, lifetime=LOOKUP_TIMEOUT_SECONDS)
        except (dns.resolver.NXDOMAIN, dns.resolver.NoAnswer):
            return []
        except dns.exception.DNSException as error:
            raise DnsUnavailableError(f"{record_type} lookup of name={name} failed") from error
        return [_format_record(record) for record in answer]


def _format_record(record: Rdata) -> str:
    if isinstance(record, TXTBase):
        return b"".join(record.strings).decode(errors="replace")
    return record.to_text().removesuffix(".").lower()
