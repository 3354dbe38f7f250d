from datetime import date

import pytest

from placard.enums import Category
from placard.ingestion.readers.csv_table import CsvLayout, read_csv_file
from placard.ingestion.readers.rejections import RejectedRows
from placard.ingestion.records import ParseReport, PlaceRecord
from placard.ingestion.source import FeedError

LAYOUT = CsvLayout(("permit_id", "visit_date"), key_column="permit_id", date_column="visit_date")
HEADER = "name,permit_id,visit_date,note\n"
ROW = "Alder,7,2026-03-02,none\n"
PLACE = PlaceRecord("7", "Alder", Category.CAFE, source_grade="A", inspection_date=date(2026, 3, 2))


@pytest.fixture
def report():
    return ParseReport()


@pytest.fixture
def rejected_rows(report):
    return RejectedRows("rows.csv", report)


@pytest.fixture
def read_rows(tmp_path, rejected_rows):
    def read_text(text):
        (tmp_path / "rows.csv").write_bytes(text.encode())
        return list(read_csv_file(tmp_path / "rows.csv", LAYOUT, rejected_rows))

    return read_text


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"\ufeff{HEADER}{ROW}", id="byte order mark"),
        pytest.param(f"{HEADER}{ROW}".replace("\n", "\r\n"), id="CRLF"),
        pytest.param(f"{HEADER}{ROW}".replace(",", ";"), id="semicolons"),
        pytest.param(f"{HEADER}{ROW}".replace(",", "\t"), id="tabs"),
        pytest.param(f"{HEADER}{ROW}".rstrip(), id="no final line break"),
        pytest.param(f"\n{HEADER}\n{ROW}  \n,,,\n", id="blank rows"),
        pytest.param(f"Name, Permit  ID ,VISIT DATE,Note\n{ROW}", id="display names"),
        pytest.param(f'{HEADER}"Alder,\n""Annex""",7,2026-03-02,none\n', id="quoted line break"),
    ],
)
def test_reads_portal_variant(read_rows, report, text):
    assert read_rows(text) == [("7", "2026-03-02")]
    assert not report.rejected_rows


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "is empty"),
        ('"name","perm', "its header is incomplete"),
        (HEADER, "has no records"),
        ("<html>\n<title>504</title>\n", "is an HTML page"),
        (HEADER.replace("permit_id", "permit") + ROW, "lacks required columns: permit_id"),
        (HEADER.replace("note", "permit_id") + ROW, "repeats required columns: permit_id"),
        (f"{HEADER}{ROW}Birch,8,2026", "is truncated"),
        (f'{HEADER}{ROW}Birch,8,2026-03-02,"no', "is truncated"),
        (f'{HEADER}{ROW}"Birch\nAnn', "is truncated"),
        (
            f'{HEADER}"Birch,8,2026-03-02,none\n{ROW * 20}Cedar",9,2026-03-02,none\n',
            "unbalanced quote",
        ),
        (f'{HEADER}"{"x" * 200_000}",8,2026-03-02,none\n', "invalid CSV at line 2"),
        (HEADER + "Birch,8\n" * 11 + ROW * 100, r"11 of 111 rows are malformed \(wrong field"),
    ],
    ids=lambda value: value[-30:],
)
def test_unusable_file_fails(read_rows, text, expected_message):
    with pytest.raises(FeedError, match=rf"rows\.csv.*{expected_message}"):
        read_rows(text)


@pytest.mark.parametrize("malformed_row", ["Birch,8\n", "Birch,Annex,8,2026-03-02,none\n"])
@pytest.mark.parametrize("template", ["{header}{malformed}{row}", "{header}{row}{malformed}"])
def test_row_with_wrong_field_count_is_counted_and_skipped(
    read_rows, report, malformed_row, template
):
    assert len(read_rows(template.format(header=HEADER, row=ROW, malformed=malformed_row))) == 1
    assert report.rejected_rows == {"rows.csv: wrong field count": 1}


@pytest.mark.parametrize(
    ("malformed_row", "expected_grade"),
    [
        pytest.param("Alder,Annex,7,2026-04-01,none", None, id="newer, defect before the key"),
        pytest.param("Alder,7,2026-04-01,no,ne", None, id="newer, defect after the key"),
        pytest.param("Alder,7", None, id="undated"),
        pytest.param("Alder,7,2025-04-01,no,ne", "A", id="older"),
        pytest.param("Birch,8,2026-04-01,no,ne", "A", id="another place"),
    ],
)
def test_skipped_row_withholds_a_grade_that_it_may_replace(
    read_rows, rejected_rows, malformed_row, expected_grade
):
    read_rows(f"{HEADER}{malformed_row}\n{ROW}")
    assert rejected_rows.withhold_uncertain_grade(PLACE).source_grade == expected_grade
