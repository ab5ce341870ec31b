from typing import Protocol


class DnsResolver(Protocol):
    """Lookups that verify a custom domain."""
