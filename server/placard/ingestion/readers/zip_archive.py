"""Reading delimited files inside a zip archive, without extracting them."""

import zlib
from collections.abc import Iterator
from functools import partial
from pathlib import Path, PurePosixPath
from zipfile import BadZipFile, ZipFile

from placard.ingestion.readers.csv_table import CsvLayout, Row, read_csv_stream
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.source import FeedError

MAX_MEMBER_BYTES = 256 * 2**20


def read_zipped_csv(
    archive_path: Path, file_name: str, layout: CsvLayout, rejected_rows: RejectedRows
) -> Iterator[Row]:
    try:
        with ZipFile(archive_path) as archive:
            members = {PurePosixPath(info.filename).name: info for info in archive.infolist()}
            if file_name not in members:
                raise FeedError(f"{archive_path.name} lacks {file_name}")
            # zipfile never reads past the declared size, so the check holds for a false one too.
            if members[file_name].file_size > MAX_MEMBER_BYTES:
                raise FeedError(
                    f"{archive_path.name}: {file_name} is larger than {MAX_MEMBER_BYTES} bytes"
                )
            open_member = partial(archive.open, members[file_name])
            yield from read_csv_stream(open_member, file_name, layout, rejected_rows)
    # zipfile raises RuntimeError for an encrypted member or an unsupported compression method.
    except (BadZipFile, EOFError, RuntimeError, zlib.error) as error:
        raise FeedError(f"{archive_path.name} is a corrupt zip archive: {error}") from error
