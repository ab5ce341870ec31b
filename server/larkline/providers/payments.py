from typing import Protocol


class PaymentGateway(Protocol):
    """Hosted checkout and refunds."""
