from dataclasses import dataclass

from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from larkline.core.database import create_database_engine
from larkline.core.invalidation import register_invalidation_listeners
from larkline.core.settings import Settings
from larkline.providers import Providers

REDIS_TIMEOUT_SECONDS = 2


@dataclass(frozen=True, kw_only=True)
class Runtime:
    """The settings, connections and providers of one API or worker process."""

    settings: Settings
    providers: Providers
    engine: Engine
    session_factory: sessionmaker[Session]
    redis: Redis
    rate_limiter: FixedWindowRateLimiter


def create_runtime(settings: Settings, providers: Providers) -> Runtime:
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    session_factory = sessionmaker(engine, expire_on_commit=False, info={"settings": settings})
    redis = Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)
    register_invalidation_listeners(session_factory, redis, settings)
    rate_limit_storage = RedisStorage(
        settings.redis_url,
        connection_pool=redis.connection_pool,
        key_prefix=f"{settings.redis_key_prefix}:limits",
    )
    return Runtime(
        settings=settings,
        providers=providers,
        engine=engine,
        session_factory=session_factory,
        redis=redis,
        rate_limiter=FixedWindowRateLimiter(rate_limit_storage),
    )


def get_settings(session: Session) -> Settings:
    """Return the settings of the runtime that opened session."""
    settings: Settings = session.info["settings"]
    return settings
