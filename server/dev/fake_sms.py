from dev.outbox import DevOutbox, OutboxItem
from larkline.providers.errors import DeliveryError
from larkline.providers.receipts import Receipt
from larkline.providers.sms import OutgoingText

INBOUND_TOKEN = "development-inbound-token"
REFUSED_RECIPIENT = "+19075550199"
AVAILABLE_NUMBERS = [
    f"+1{area_code}55501{index:02d}" for index in range(40) for area_code in (202, 207, 617)
]


class FakeSmsGateway:
    def __init__(self, outbox: DevOutbox) -> None:
        self._outbox = outbox

    def list_numbers(self) -> list[str]:
        return AVAILABLE_NUMBERS

    def send_text(self, text: OutgoingText) -> Receipt:
        if text.recipient == REFUSED_RECIPIENT:
            raise DeliveryError("provider_refused", "sendsms status_code=400", is_transient=False)
        self._outbox.add_item(OutboxItem(channel="sms", to=text.recipient, body=text.body))
        return Receipt(is_delivered=True)

    def check_login(self) -> None:
        """The fake has no credentials to refuse."""

    def is_inbound_token_valid(self, token: str) -> bool:
        return token == INBOUND_TOKEN
