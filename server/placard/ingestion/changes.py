"""What one load changed, as passed to the refreshes of derived data."""

from dataclasses import dataclass, field


@dataclass(frozen=True)
class PlaceChanges:
    partition_id: str
    area_id: str
    added_ids: list[str] = field(default_factory=list)
    changed_ids: list[str] = field(default_factory=list)
    """Places updated in place."""
    removed_ids: list[str] = field(default_factory=list)
    """Places already deleted from `places`."""

    @property
    def change_count(self) -> int:
        return len(self.added_ids) + len(self.changed_ids) + len(self.removed_ids)
