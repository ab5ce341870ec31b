"""Configures the production worker for a test or a benchmark."""

import os
from pathlib import Path

from larkline.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
SENDER_ADDRESS = "hello@example.com"


def build_worker_variables(settings: Settings, smtp_port: int) -> dict[str, str]:
    """Return the environment of a worker that sends mail to smtp_port on loopback."""
    inherited = {name: value for name, value in os.environ.items() if not name.startswith("SMTP_")}
    return inherited | {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER_ADDRESS": SENDER_ADDRESS,
    }
