from larkline.channels.accounts import save_phone_number
from larkline.integrations.kamailio import KamailioGateway, SipSettings
from larkline.models.messaging import Channel
from tests.clock import NOW
from tests.factories.messaging import CONTACT_NUMBER

BUSINESS_NUMBER = "+12025550100"
SIP_DOMAIN = "sip.invalid"
SIP_SECRET = "test-sip-secret-0123456789"
WEBHOOK_SECRET = "test-webhook-secret-0123456789"


def create_kamailio_gateway(**overrides):
    defaults = {
        "websocket_url": f"wss://{SIP_DOMAIN}",
        "domain": SIP_DOMAIN,
        "secret": SIP_SECRET,
        "webhook_secret": WEBHOOK_SECRET,
        "numbers": [BUSINESS_NUMBER],
        "ice_urls": [],
        "turn_secret": "test-turn-secret",
    }
    return KamailioGateway(SipSettings(**defaults | overrides))


def connect_calling_number(session, workspace):
    save_phone_number(session, workspace, Channel.CALL, BUSINESS_NUMBER, NOW)
    session.commit()


def build_call_report(**overrides):
    defaults = {
        "callId": "call-1@pbx",
        "direction": "in",
        "phone": CONTACT_NUMBER,
        "startedAt": NOW.isoformat(),
        "durationSec": 0,
    }
    return defaults | overrides
