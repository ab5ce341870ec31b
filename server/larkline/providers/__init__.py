from dataclasses import dataclass

from larkline.providers.calendars import CalendarFetcher
from larkline.providers.clock import Clock
from larkline.providers.dns import DnsResolver
from larkline.providers.email import EmailSender
from larkline.providers.payments import PaymentGateway
from larkline.providers.sms import SmsGateway


@dataclass(frozen=True, kw_only=True)
class Providers:
    """The external systems that an entry point passes in. None means not configured."""

    clock: Clock
    email_sender: EmailSender
    sms_gateway: SmsGateway | None
    payment_gateway: PaymentGateway | None
    calendar_fetcher: CalendarFetcher
    dns_resolver: DnsResolver
