"""The outcome of ingesting a source."""

from dataclasses import dataclass, field

from placard.ingestion.changes import PlaceChanges
from placard.ingestion.records import ParseReport

MAX_LISTED_WARNING_COUNT = 10


@dataclass(frozen=True)
class PartitionFailure:
    partition_id: str
    cause: str


@dataclass
class SourceResult:
    source_id: str
    loads: list[PlaceChanges] = field(default_factory=list)
    failures: list[PartitionFailure] = field(default_factory=list)
    absent_count: int = 0
    """Partitions without a file in the input directory."""
    report: ParseReport = field(default_factory=ParseReport)
    """The sum of the reports of `loads`."""
    duration_seconds: float = 0

    @property
    def change_count(self) -> int:
        return sum(changes.change_count for changes in self.loads)

    def add_load(self, changes: PlaceChanges, report: ParseReport) -> None:
        self.loads.append(changes)
        self.report.rejected_rows.update(report.rejected_rows)
        self.report.unknown_values.update(report.unknown_values)

    def format_summary(self) -> str:
        if not self.loads:
            outcome = "failed" if self.failures else "feed unchanged"
            return f"{self.source_id}: {outcome}, nothing loaded"
        counts = {
            "added": sum(len(changes.added_ids) for changes in self.loads),
            "changed": sum(len(changes.changed_ids) for changes in self.loads),
            "removed": sum(len(changes.removed_ids) for changes in self.loads),
            "rejected": self.report.rejected_rows.total(),
        }
        summary = ", ".join(f"{count:,} {label}" for label, count in counts.items())
        return f"{self.source_id}: {summary} in {self.duration_seconds:.1f} s"

    def format_warnings(self) -> list[str]:
        rejections = self.report.rejected_rows.most_common(MAX_LISTED_WARNING_COUNT)
        unknown_values = self.report.unknown_values.most_common(MAX_LISTED_WARNING_COUNT)
        warnings = [f"rejected {count:,}: {cause}" for cause, count in rejections]
        warnings += [
            f"unknown {field_name} {value!r}: {count:,}"
            for (field_name, value), count in unknown_values
        ]
        if unlisted_count := len(self.report.unknown_values) - len(unknown_values):
            warnings.append(f"{unlisted_count:,} more unknown values")
        if self.absent_count:
            warnings.append(
                f"partitions without an input file, left as stored: {self.absent_count}"
            )
        return [f"{self.source_id}: {warning}" for warning in warnings]

    def format_errors(self) -> list[str]:
        return [
            f"{self.source_id}: {failure.cause}"
            if failure.partition_id == self.source_id
            else f"{self.source_id} ({failure.partition_id}): {failure.cause}"
            for failure in self.failures
        ]
