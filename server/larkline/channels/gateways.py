from larkline.core.errors import ConflictError
from larkline.models.messaging import Channel
from larkline.providers import Providers
from larkline.providers.sms import SmsGateway
from larkline.providers.social import SocialGateway
from larkline.providers.telephony import TelephonyGateway


def is_channel_available(providers: Providers, channel: Channel) -> bool:
    """Return whether the operator has configured the provider of channel."""
    if channel == Channel.SMS:
        return providers.sms_gateway is not None
    if channel == Channel.CALL:
        return providers.telephony_gateway is not None
    if channel in (Channel.INSTAGRAM, Channel.FACEBOOK):
        return providers.social_gateway is not None
    return channel == Channel.EMAIL


def require_sms_gateway(providers: Providers) -> SmsGateway:
    if providers.sms_gateway is None:
        raise ConflictError("channel_unavailable", "sms_gateway is not configured")
    return providers.sms_gateway


def require_social_gateway(providers: Providers) -> SocialGateway:
    if providers.social_gateway is None:
        raise ConflictError("channel_unavailable", "social_gateway is not configured")
    return providers.social_gateway


def require_telephony_gateway(providers: Providers) -> TelephonyGateway:
    if providers.telephony_gateway is None:
        raise ConflictError("channel_unavailable", "telephony_gateway is not configured")
    return providers.telephony_gateway
