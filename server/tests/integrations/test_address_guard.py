import pytest

from larkline.integrations.address_guard import (
    AddressGuard,
    AddressGuardSettings,
    ForbiddenAddressError,
)


def create_guard(addresses, allowed_networks=()):
    """Return a guard with a fake resolver. No test here opens a connection."""
    settings = AddressGuardSettings(allowed_private_networks=list(allowed_networks))
    return AddressGuard(settings, lambda hostname: addresses)


@pytest.mark.parametrize(
    "address", ["127.0.0.1", "10.0.0.5", "169.254.0.1", "::1", "::ffff:10.0.0.5"]
)
def test_non_public_address_is_refused(address):
    with pytest.raises(ForbiddenAddressError):
        create_guard([address]).resolve_allowed_address("calendar.example.com")


def test_allowlisted_private_address_is_returned():
    guard = create_guard(["10.0.0.5"], ["10.0.0.0/24"])

    assert guard.resolve_allowed_address("calendar.example.com") == "10.0.0.5"
