"""The settings of shared links, read from environment variables."""

from typing import Annotated

from fastapi import Depends, Request
from pydantic import HttpUrl, StringConstraints, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

AppleTeamId = Annotated[str, StringConstraints(pattern="^[A-Z0-9]{10}$")]
CertificateFingerprint = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_upper=True, pattern="^[0-9A-Fa-f]{2}(:[0-9A-Fa-f]{2}){31}$"
    ),
]


class LinkSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PLACARD_", env_ignore_empty=True)

    link_url: HttpUrl | None = None
    """The origin of shared links. Defaults to the origin of the request."""
    apple_team_id: AppleTeamId | None = None
    android_fingerprints: Annotated[list[CertificateFingerprint], NoDecode] = []
    """SHA-256 fingerprints of the app's signing certificates, separated by commas."""

    @field_validator("android_fingerprints", mode="before")
    @classmethod
    def split_fingerprints(cls, value: object) -> object:
        return value.split(",") if isinstance(value, str) else value


async def get_link_settings(request: Request) -> LinkSettings:
    settings: LinkSettings = request.app.state.link_settings
    return settings


LinkSettingsDependency = Annotated[LinkSettings, Depends(get_link_settings)]
