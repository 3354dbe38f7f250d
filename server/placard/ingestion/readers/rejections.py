"""Bookkeeping for malformed rows."""

from collections import Counter
from collections.abc import Iterable
from contextlib import suppress
from datetime import date

from placard.ingestion.readers.values import parse_date, parse_key
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.source import FeedError

# Above both limits, the format has changed and the remaining rows cannot be trusted.
MAX_REJECTED_ROW_COUNT = 10
MAX_REJECTED_ROW_RATIO = 0.02


class RejectedRows:
    """The rows skipped in one file, and the places whose grade they put in doubt."""

    def __init__(self, file_name: str, report: ParseReport) -> None:
        self._file_name = file_name
        self._report = report
        self._counts_by_cause: Counter[str] = Counter()
        self._newest_dates_by_key: dict[str, date] = {}

    def add_row(self, cause: str, key: str | None = None, date_text: str = "") -> None:
        self._counts_by_cause[cause] += 1
        self._report.rejected_rows[f"{self._file_name}: {cause}"] += 1
        if key is not None:
            self.add_key(key, [date_text])

    def add_key(self, key: str, date_texts: Iterable[str]) -> None:
        """Note a skipped row of the place `key`. Without a valid date, it may be the newest."""
        dates = []
        for text in date_texts:
            with suppress(ValueError):
                dates.append(parse_date(text))
        row_date = max(dates, default=date.max)
        with suppress(ValueError):
            key = parse_key(key)
        self._newest_dates_by_key[key] = max(row_date, self._newest_dates_by_key.get(key, row_date))

    def check_limit(self, row_count: int) -> None:
        rejected_count = self._counts_by_cause.total()
        limit = max(MAX_REJECTED_ROW_COUNT, row_count * MAX_REJECTED_ROW_RATIO)
        if rejected_count > limit or 0 < row_count == rejected_count:
            ((cause, _),) = self._counts_by_cause.most_common(1)
            raise FeedError(
                f"{self._file_name}: {rejected_count} of {row_count} rows are malformed ({cause})"
            )

    def withhold_uncertain_grade(self, place: PlaceRecord, *keys: str) -> PlaceRecord:
        """Return `place` without a grade if a skipped row may hold a newer result.

        `keys` are the place's keys in the file, and default to its `source_record_id`.
        """
        for key in keys or (place.source_record_id,):
            rejected_date = self._newest_dates_by_key.get(key)
            if rejected_date and rejected_date >= (place.inspection_date or date.min):
                return place._replace(source_grade=None, source_score=None, inspection_date=None)
        return place
