from pathlib import Path

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Server configuration. Each field is read from the environment variable of the same name."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    redis_url: str
    redis_key_prefix: str = "larkline"
    secret_key: SecretStr = Field(min_length=32)
    public_url: str
    media_directory: Path

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")
