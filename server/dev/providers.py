from dev.fake_calendars import FakeCalendarFetcher
from dev.fake_clock import AdjustableClock
from dev.fake_dns import FakeDnsResolver
from dev.fake_mail import FakeEmailSender, FakeMailboxReader
from dev.fake_payments import FakePaymentGateway
from dev.fake_sms import FakeSmsGateway
from dev.fake_social import FakeSocialGateway
from dev.fake_telephony import FakeTelephonyGateway
from dev.outbox import DevOutbox
from dev.store import DevStore
from larkline.core.settings import Settings
from larkline.providers import Providers
from larkline.runtime.context import Runtime, create_runtime


def create_fake_providers(store: DevStore) -> Providers:
    outbox = DevOutbox(store)
    return Providers(
        clock=AdjustableClock(store),
        email_sender=FakeEmailSender(outbox),
        mailbox_reader=FakeMailboxReader(store),
        sms_gateway=FakeSmsGateway(outbox),
        social_gateway=FakeSocialGateway(outbox),
        telephony_gateway=FakeTelephonyGateway(),
        payment_gateway=FakePaymentGateway(store),
        calendar_fetcher=FakeCalendarFetcher(store),
        dns_resolver=FakeDnsResolver(store),
    )


def create_dev_runtime(settings: Settings) -> Runtime:
    return create_runtime(settings, create_fake_providers(DevStore(settings)))
