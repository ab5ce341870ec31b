# The provider may have accepted the message, so only a user decides to send it again.
DELIVERY_UNKNOWN_CODE = "delivery_unknown"
INVALID_ADDRESS_CODE = "invalid_address"


class DeliveryError(Exception):
    """A messaging provider refused or failed a call. `code` is stored and shown to the user."""

    def __init__(self, code: str, message: str, *, is_transient: bool) -> None:
        super().__init__(message)
        self.code = code
        self.is_transient = is_transient


class ChannelError(DeliveryError):
    """A failure of the connection or the account. No message was handed over."""
