from sqlalchemy import delete

from larkline.models.auth import RefreshToken, SignInCode
from larkline.runtime.context import Runtime
from larkline.runtime.jobs import PeriodicJob


def delete_expired_credentials(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_time()
    with runtime.session_factory.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
        session.execute(delete(RefreshToken).where(RefreshToken.expires_at <= now))


PERIODIC_JOBS = [PeriodicJob(delete_expired_credentials, interval_seconds=3600)]
