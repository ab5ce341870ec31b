from pathlib import Path

from pydantic import SecretStr

from larkline.core.settings import Settings


class DevSettings(Settings):
    """Settings with defaults for the local PostgreSQL and Redis servers."""

    database_url: str = "postgresql://localhost/larkline"
    redis_url: str = "redis://localhost:6379"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    public_url: str = "http://localhost:8000"
    media_directory: Path = Path(__file__).parent.parent / ".media"
