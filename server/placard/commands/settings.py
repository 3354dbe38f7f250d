"""Reading the validated settings of a command."""

from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import BaseSettings

from placard.config import InvalidSettingError

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def read_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        problem = error.errors()[0]
        variable_name = str(problem["loc"][0]).upper()
        raise InvalidSettingError(f"{variable_name} is invalid: {problem['msg']}") from error
