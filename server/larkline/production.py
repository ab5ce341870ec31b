import logging

from larkline.core.logging import configure_logging
from larkline.core.settings import Settings
from larkline.integrations.address_guard import AddressGuard, AddressGuardSettings, resolve_hostname
from larkline.integrations.calendar_fetcher import HttpCalendarFetcher
from larkline.integrations.dns_resolver import SystemDnsResolver
from larkline.integrations.graph_api import create_social_gateway
from larkline.integrations.hyperswitch import create_payment_gateway
from larkline.integrations.imap import ImapMailboxReader
from larkline.integrations.kamailio import create_telephony_gateway
from larkline.integrations.kannel import create_sms_gateway
from larkline.integrations.smtp import SmtpEmailSender, SmtpSettings
from larkline.integrations.system_clock import SystemClock
from larkline.providers import Providers
from larkline.runtime.context import Runtime, create_runtime


def create_production_runtime() -> Runtime:
    """Build the real providers from the environment. A missing required setting raises."""
    configure_logging()
    # At INFO, httpx logs request URLs, and Kannel's hold its password and the message body.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    settings = Settings()
    address_guard = AddressGuard(AddressGuardSettings(), resolve_hostname)
    providers = Providers(
        clock=SystemClock(),
        email_sender=SmtpEmailSender(SmtpSettings(), address_guard),
        mailbox_reader=ImapMailboxReader(address_guard),
        sms_gateway=create_sms_gateway(),
        social_gateway=create_social_gateway(address_guard),
        telephony_gateway=create_telephony_gateway(),
        payment_gateway=create_payment_gateway(),
        calendar_fetcher=HttpCalendarFetcher(address_guard),
        dns_resolver=SystemDnsResolver(),
    )
    return create_runtime(settings, providers)
