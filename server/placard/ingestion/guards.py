"""The checks that keep a broken feed from replacing good data."""

import datetime
from dataclasses import dataclass, field

from placard.enums import Verdict
from placard.ingestion.content import PlaceContent
from placard.ingestion.records import ParseReport
from placard.ingestion.source import FeedError

MIN_RETAINED_SHARE = 0.8
# In a small partition, a few lost grades or rows exceed any percentage without being a fault.
MIN_SIGNIFICANT_COUNT = 5
OVERRIDE_HINT = "if the feed is correct, run `placard ingest` with --allow-shrink"


@dataclass
class FeedTotals:
    place_count: int = 0
    rated_count: int = 0
    inspection_count: int = 0
    violation_count: int = 0
    newest_inspection_date: datetime.date | None = None
    today: datetime.date = field(default_factory=lambda: datetime.datetime.now(datetime.UTC).date())

    def add_place(self, content: PlaceContent) -> None:
        record = content.record
        self.place_count += 1
        self.rated_count += content.verdict is not Verdict.UNRATED
        self.inspection_count += len(record.inspections)
        for inspection in record.inspections:
            self.violation_count += len(inspection.violations or ())
        date = record.inspections[0].date if record.inspections else record.inspection_date
        # One mistyped future date would hide a stalled feed from the monitoring.
        if date and (self.newest_inspection_date or datetime.date.min) < date <= self.today:
            self.newest_inspection_date = date


def _describe_rejections(report: ParseReport) -> str:
    [(cause, _)] = report.rejected_rows.most_common(1)
    return f"{report.rejected_rows.total():,} rows were rejected (most often: {cause})"


def require_places(totals: FeedTotals, report: ParseReport) -> None:
    if totals.place_count == 0:
        detail = f": {_describe_rejections(report)}" if report.rejected_rows else ""
        raise FeedError(f"the feed has no usable records{detail}")


def check_rejected_share(totals: FeedTotals, report: ParseReport) -> None:
    # A row of a feed is a place, an inspection or a violation, whichever is the finest.
    accepted_count = max(totals.place_count, totals.inspection_count, totals.violation_count)
    if _is_significant_loss(accepted_count, accepted_count + report.rejected_rows.total()):
        raise FeedError(
            f"{_describe_rejections(report)} and {accepted_count:,} accepted; {OVERRIDE_HINT}"
        )


def check_shrinkage(totals: FeedTotals, stored: FeedTotals) -> None:
    """Refuse a feed that lost many of its places, or kept them and lost their content."""
    if totals.place_count < MIN_RETAINED_SHARE * stored.place_count:
        raise _create_shrinkage_error("places", totals.place_count, stored.place_count)
    for noun, count, stored_count in (
        ("places with a recognized grade", totals.rated_count, stored.rated_count),
        ("inspections", totals.inspection_count, stored.inspection_count),
        ("violations", totals.violation_count, stored.violation_count),
    ):
        if _is_significant_loss(count, stored_count):
            raise _create_shrinkage_error(noun, count, stored_count)


def _is_significant_loss(count: int, expected_count: int) -> bool:
    is_significant = expected_count - count >= MIN_SIGNIFICANT_COUNT
    return is_significant and count < MIN_RETAINED_SHARE * expected_count


def _create_shrinkage_error(noun: str, count: int, stored_count: int) -> FeedError:
    return FeedError(
        f"the feed has {count:,} {noun}, below {MIN_RETAINED_SHARE:.0%} of the "
        f"{stored_count:,} stored; {OVERRIDE_HINT}"
    )
