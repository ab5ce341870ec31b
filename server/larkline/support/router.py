from typing import Annotated

from fastapi import APIRouter, Depends
from pydantic import HttpUrl
from pydantic_settings import BaseSettings, SettingsConfigDict

from larkline.auth.dependencies import authenticate_user
from larkline.core.schemas import ApiModel

router = APIRouter(tags=["help"], dependencies=[Depends(authenticate_user)])


class HelpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="HELP_", env_ignore_empty=True)

    live_chat_url: HttpUrl | None = None
    training_url: HttpUrl | None = None


class HelpLinks(ApiModel):
    live_chat_url: HttpUrl | None
    training_url: HttpUrl | None


# Read on import, so that a malformed URL stops the server from starting.
HELP_SETTINGS = HelpSettings()


def get_help_settings() -> HelpSettings:
    return HELP_SETTINGS


@router.get("/help-links")
def get_help_links(settings: Annotated[HelpSettings, Depends(get_help_settings)]) -> HelpLinks:
    return HelpLinks.model_validate(settings)
