from dataclasses import dataclass

from larkline.providers.calendars import CalendarFetcher
from larkline.providers.clock import Clock
from larkline.providers.dns import DnsResolver
from larkline.providers.email import EmailSender
from larkline.providers.mailbox import MailboxReader
from larkline.providers.payments import PaymentGateway
from larkline.providers.sms import SmsGateway
from larkline.providers.social import SocialGateway
from larkline.providers.telephony import TelephonyGateway


@dataclass(frozen=True, kw_only=True)
class Providers:
    """The external systems that an entry point passes in. None means not configured."""

    clock: Clock
    email_sender: EmailSender
    mailbox_reader: MailboxReader
    sms_gateway: SmsGateway | None
    social_gateway: SocialGateway | None
    telephony_gateway: TelephonyGateway | None
    payment_gateway: PaymentGateway | None
    calendar_fetcher: CalendarFetcher
    dns_resolver: DnsResolver
