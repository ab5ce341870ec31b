from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import TypeAdapter
from pydantic_core import to_json

from larkline.core.cryptography import decrypt_text, encrypt_text
from larkline.core.errors import InvalidInputError
from larkline.core.settings import Settings
from larkline.models.channels import ChannelConnection
from larkline.providers.email import MailAccount
from larkline.providers.errors import DeliveryError
from larkline.providers.social import SocialAccount

MAIL_ACCOUNT_ADAPTER = TypeAdapter(MailAccount)
SOCIAL_ACCOUNT_ADAPTER = TypeAdapter(SocialAccount)


def encrypt_account(settings: Settings, account: MailAccount | SocialAccount) -> str:
    return encrypt_text(settings, to_json(account).decode())


def decrypt_mail_account(settings: Settings, connection: ChannelConnection) -> MailAccount:
    return MAIL_ACCOUNT_ADAPTER.validate_json(
        decrypt_text(settings, connection.encrypted_credentials)
    )


def decrypt_social_account(settings: Settings, connection: ChannelConnection) -> SocialAccount:
    return SOCIAL_ACCOUNT_ADAPTER.validate_json(
        decrypt_text(settings, connection.encrypted_credentials)
    )


@contextmanager
def report_refusal_on_field(field_name: str) -> Iterator[None]:
    """Turn a DeliveryError into a 422 on field_name, or on `password` for a refused login."""
    try:
        yield
    except DeliveryError as error:
        invalid_field = "password" if error.code.endswith("_login_failed") else field_name
        raise InvalidInputError(error.code, str(error), {invalid_field: error.code}) from error
