from typing import Literal, Protocol

DnsRecordType = Literal["A", "CNAME", "TXT"]


class DnsUnavailableError(Exception):
    """No name server answered, so it is unknown whether the record exists."""


class DnsResolver(Protocol):
    """Lookups that verify a custom domain."""

    def resolve_records(self, name: str, record_type: DnsRecordType) -> list[str]:
        """Return the values of the records, or [] if there are none.

        A CNAME value is lower-case and has no trailing dot. Raises DnsUnavailableError.
        """
        ...
