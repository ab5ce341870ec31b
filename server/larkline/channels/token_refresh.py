import dataclasses

from sqlalchemy import update

from larkline.channels.accounts import TOKEN_REFRESH_INTERVAL
from larkline.channels.credentials import decrypt_social_account, encrypt_account
from larkline.core.invalidation import Topic, invalidate_topics
from larkline.models.channels import ChannelConnection
from larkline.providers.errors import DeliveryError
from larkline.runtime.context import Runtime


def refresh_instagram_tokens(runtime: Runtime) -> None:
    gateway = runtime.providers.social_gateway
    if gateway is None:
        return
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        connections = session.scalars(
            update(ChannelConnection)
            .where(ChannelConnection.token_refresh_at <= now)
            .values(token_refresh_at=now + TOKEN_REFRESH_INTERVAL)
            .returning(ChannelConnection)
        ).all()
    for connection in connections:
        account = decrypt_social_account(runtime.settings, connection)
        try:
            account = dataclasses.replace(
                account, access_token=gateway.refresh_access_token(account)
            )
        except DeliveryError as error:
            _update_unless_reconnected(
                runtime, connection, send_error_code=error.code, last_error_at=now
            )
        else:
            credentials = encrypt_account(runtime.settings, account)
            _update_unless_reconnected(
                runtime, connection, encrypted_credentials=credentials, send_error_code=None
            )


def _update_unless_reconnected(
    runtime: Runtime, connection: ChannelConnection, **values: object
) -> None:
    with runtime.session_factory.begin() as session:
        session.execute(
            update(ChannelConnection)
            .filter_by(id=connection.id, encrypted_credentials=connection.encrypted_credentials)
            .values(values)
        )
        invalidate_topics(session, connection.workspace_id, Topic.WORKSPACE)
