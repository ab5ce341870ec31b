from larkline.integrations.address_guard import AddressGuard


class HttpCalendarFetcher:
    def __init__(self, address_guard: AddressGuard) -> None:
        self._address_guard = address_guard
