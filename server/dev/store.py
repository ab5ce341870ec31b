from redis import Redis

from larkline.core.settings import Settings


class DevStore:
    """The state of the fakes. It is in Redis so that the API and the worker share it."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.redis = Redis.from_url(settings.redis_url, decode_responses=True)

    def build_key(self, name: str) -> str:
        return f"{self.settings.redis_key_prefix}:dev:{name}"

    def delete_all_keys(self) -> None:
        """Delete every key under redis_key_prefix, including rate limit counters."""
        for key in self.redis.scan_iter(f"{self.settings.redis_key_prefix}:*", count=10_000):
            self.redis.delete(key)
