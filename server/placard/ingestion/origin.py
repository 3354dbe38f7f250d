"""Where a job gets its files: a directory, or the publisher."""

from contextlib import AbstractContextManager, nullcontext
from pathlib import Path

from placard.ingestion.source import FeedClient

Origin = Path | FeedClient


def open_origin(input_directory: Path | None) -> AbstractContextManager[Origin]:
    if input_directory:
        return nullcontext(input_directory)
    # Importing httpx and loading the certificate authorities take 0.2 s.
    from placard.ingestion.clients.retrying import create_http_client

    return create_http_client()
