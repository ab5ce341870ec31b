from dataclasses import dataclass

from larkline.providers.errors import DeliveryError


@dataclass(frozen=True, kw_only=True)
class Receipt:
    """A provider's acceptance of a message."""

    provider_id: str | None = None
    # True if the provider is also the recipient's inbox, so that no delivery report follows.
    is_delivered: bool = False


DeliveryResult = Receipt | DeliveryError
