"""Keeps connections to hosts that users type away from the operator's private network."""

import socket
from collections.abc import Callable
from ipaddress import IPv4Network, IPv6Network, ip_address

from pydantic_settings import BaseSettings


class AddressGuardSettings(BaseSettings):
    allowed_private_networks: list[IPv4Network | IPv6Network] = []


class ForbiddenAddressError(Exception):
    pass


def resolve_hostname(hostname: str) -> list[str]:
    results = socket.getaddrinfo(hostname, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in results]


class AddressGuard:
    def __init__(
        self, settings: AddressGuardSettings, resolver: Callable[[str], list[str]]
    ) -> None:
        self._allowed_networks = settings.allowed_private_networks
        self._resolver = resolver

    def resolve_allowed_address(self, hostname: str) -> str:
        """Return the IP address to connect to. A second lookup could return a different one.

        Raises ForbiddenAddressError, or OSError if hostname does not resolve.
        """
        addresses = [ip_address(address) for address in self._resolver(hostname)]
        for address in addresses:
            is_public = address.is_global and not address.is_multicast
            if not is_public and not any(address in network for network in self._allowed_networks):
                raise ForbiddenAddressError(f"hostname={hostname} resolves to a non-public address")
        return str(addresses[0])
