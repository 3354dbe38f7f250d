"""A source whose partitions are lists of records in memory."""

from dataclasses import dataclass, field

from placard.ingestion.source import Partition, Source
from tests.support.places import create_place_record


@dataclass
class FakeFeed:
    partition_id: str
    area_id: str = "gb-london"
    version: str | None = "v1"
    error: Exception | None = None
    download_count: int = 0
    records: list = field(default_factory=list)

    def __post_init__(self):
        self.publish_grade("5")

    def publish_grade(self, grade):
        key = self.partition_id.rpartition("-")[2]
        self.records = [create_place_record(key, source_grade=grade)]

    def create_partition(self):
        file_name = f"{self.partition_id}.json"

        def download(client, directory):
            self.download_count += 1
            if self.error:
                raise self.error
            (directory / file_name).touch()

        return Partition(
            self.partition_id,
            self.area_id,
            (file_name,),
            fetch_version=lambda client: self.version,
            download=download,
            parse=lambda directory, report: self.records,
        )


def create_fake_source(*feeds, source_id="fsa", cron_expression="0 3 * * *"):
    partitions = tuple(feed.create_partition() for feed in feeds)
    return Source(source_id, cron_expression, "Europe/London", partitions)
