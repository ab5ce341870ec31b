class DeliveryError(Exception):
    """A provider did not accept a message. `code` is stored as Message.error_code."""

    def __init__(self, code: str, message: str, *, is_transient: bool) -> None:
        super().__init__(message)
        self.code = code
        self.is_transient = is_transient
