from enum import StrEnum
from uuid import UUID

from pydantic import ConfigDict

from placard.schemas import ApiModel


class EventName(StrEnum):
    APP_OPENED = "app_opened"
    SEARCH_OPENED = "search_opened"
    MAP_OPENED = "map_opened"
    SCAN_OPENED = "scan_opened"
    SAVED_OPENED = "saved_opened"
    PLACE_OPENED = "place_opened"
    PLACE_SAVED = "place_saved"
    PLACE_SHARED = "place_shared"
    LINK_OPENED = "link_opened"


class EventCreate(ApiModel):
    model_config = ConfigDict(extra="forbid")

    install_id: UUID
    name: EventName
