"""Reading delimited files by column name."""

import csv
import io
import re
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain
from operator import itemgetter
from pathlib import Path
from typing import IO

from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.source import FeedError

# Socrata also exports with semicolons, for European spreadsheets, and with tabs.
DELIMITERS = ",;\t"
# Appended to the input as a line. A file that ends inside a quoted field swallows it.
END_MARKER = "\0end of file"

Row = tuple[str, ...]


@dataclass(frozen=True)
class CsvLayout:
    """Columns match by name, ignoring case, spacing and punctuation, and in any order."""

    columns: tuple[str, ...]
    """The required columns, at least two, in the order that rows are yielded."""
    key_column: str | None = None
    """With `date_column`, identifies the place and visit of a row with a wrong field count."""
    date_column: str | None = None
    encoding: str = "utf-8-sig"
    has_quoting: bool = True
    max_row_line_count: int = 10
    """A longer row has swallowed others after a stray quote. Raise it for free-text columns."""
    realign_row: Callable[[list[str], list[str]], list[str] | None] | None = None
    """Given the header and a row with surplus fields, return the repaired row or None."""


def read_csv_file(path: Path, layout: CsvLayout, rejected_rows: RejectedRows) -> Iterator[Row]:
    return read_csv_stream(lambda: path.open("rb"), path.name, layout, rejected_rows)


def read_csv_stream(
    open_stream: Callable[[], IO[bytes]],
    file_name: str,
    layout: CsvLayout,
    rejected_rows: RejectedRows,
) -> Iterator[Row]:
    """Yield the values of `layout.columns`, skipping rows that have a wrong field count."""
    with io.TextIOWrapper(open_stream(), layout.encoding, errors="replace", newline="") as file:
        header_line = next(filter(str.strip, file), "")
        if not header_line:
            raise FeedError(f"{file_name} is empty")
        delimiter = max(DELIMITERS, key=header_line.count)
        lines = chain([header_line], file, [END_MARKER])
        reader = csv.reader(
            lines, delimiter=delimiter, quotechar='"' if layout.has_quoting else None
        )
        try:
            header = next(reader)
            indexes = _find_column_indexes(header, layout.columns, file_name)
            select_values = itemgetter(*indexes.values())
            field_count, line_number = len(header), reader.line_num
            row_count, short_row_number = 0, None
            for row in reader:
                if reader.line_num - line_number > layout.max_row_line_count:
                    raise csv.Error("unbalanced quote")
                line_number = reader.line_num
                if len(row) == field_count and END_MARKER not in row[-1] and any(row):
                    row_count += 1
                    yield select_values(row)
                elif row and END_MARKER in row[-1]:
                    is_short = short_row_number == row_count
                    if row != [END_MARKER] or (is_short and not _ends_with_line_break(file.buffer)):
                        raise FeedError(f"{file_name} is truncated: its last row is incomplete")
                elif any(map(str.strip, row)):
                    row_count += 1
                    if len(row) < field_count:
                        short_row_number = row_count
                    elif layout.realign_row and (repaired_row := layout.realign_row(header, row)):
                        yield select_values(repaired_row)
                        continue
                    _reject_row(row, field_count, indexes, layout, rejected_rows)
        except csv.Error as error:
            message = f"{file_name}: invalid CSV at line {reader.line_num}: {error}"
            raise FeedError(message) from error
    if row_count == 0:
        raise FeedError(f"{file_name} has no records")
    rejected_rows.check_limit(row_count)


def count_csv_rows(path: Path) -> int:
    """Count the rows below the header of a comma-separated file."""
    with path.open(encoding="utf-8", errors="replace", newline="") as file:
        try:
            return max(sum(1 for row in csv.reader(file) if row) - 1, 0)
        except csv.Error as error:
            raise FeedError(f"{path.name}: invalid CSV: {error}") from error


def _ends_with_line_break(stream: IO[bytes]) -> bool:
    stream.seek(-1, io.SEEK_END)
    return stream.read(1) in b"\r\n"


def _normalize_column_name(name: str) -> str:
    return re.sub(r"[\W_]+", "", name.casefold())


def _find_column_indexes(
    header: Sequence[str], columns: Sequence[str], file_name: str
) -> dict[str, int]:
    if END_MARKER in header[-1]:
        raise FeedError(f"{file_name} is truncated: its header is incomplete")
    if header[0].lstrip().startswith("<"):
        raise FeedError(f"{file_name} is an HTML page, not CSV")
    names = [_normalize_column_name(name) for name in header]
    counts = {column: names.count(_normalize_column_name(column)) for column in columns}
    if missing_columns := [column for column, count in counts.items() if count == 0]:
        raise FeedError(f"{file_name} lacks required columns: {', '.join(missing_columns)}")
    if repeated_columns := [column for column, count in counts.items() if count > 1]:
        raise FeedError(f"{file_name} repeats required columns: {', '.join(repeated_columns)}")
    return {column: names.index(_normalize_column_name(column)) for column in columns}


def _reject_row(
    row: list[str],
    field_count: int,
    indexes: dict[str, int],
    layout: CsvLayout,
    rejected_rows: RejectedRows,
) -> None:
    rejected_rows.add_row("wrong field count")
    if layout.key_column is None or layout.date_column is None:
        return

    def get_candidates(column: str) -> list[str]:
        # The defect is before or after the column, so count from both ends of the row.
        candidate_indexes = (indexes[column], indexes[column] + len(row) - field_count)
        return [row[index] for index in candidate_indexes if 0 <= index < len(row)]

    for key in get_candidates(layout.key_column):
        rejected_rows.add_key(key, get_candidates(layout.date_column))
