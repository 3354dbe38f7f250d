"""Fictional rows in each source's wire layout. A test overrides only the values that matter."""

import csv
import json
from dataclasses import dataclass
from zipfile import ZIP_DEFLATED, ZipFile

from placard.ingestion.records import ParseReport
from placard.ingestion.sources import import_source


def parse_directory(source_id, directory, report=None):
    """Return the places of the source's first partition by `source_record_id`."""
    places = import_source(source_id).partitions[0].parse(directory, report or ParseReport())
    return {place.source_record_id: place for place in places}


def write_features(path, features):
    path.write_text(json.dumps({"features": features}))


@dataclass(frozen=True)
class CsvTable:
    default_row: dict
    encoding: str = "utf-8"
    quoting: int = csv.QUOTE_ALL
    line_terminator: str = "\n"

    def write_file(self, path, rows, columns=None):
        with path.open("w", encoding=self.encoding, newline="") as file:
            writer = csv.DictWriter(
                file,
                columns or self.default_row,
                extrasaction="ignore",
                quoting=self.quoting,
                lineterminator=self.line_terminator,
            )
            writer.writeheader()
            writer.writerows(self.default_row | row for row in rows)


def create_row(header, values):
    return dict(zip(header.split(","), values.split("|"), strict=True))


NYC = CsvTable(
    create_row(
        "camis,dba,boro,building,street,zipcode,phone,cuisine_description,inspection_date,action,"
        "violation_code,violation_description,critical_flag,score,grade,grade_date,record_date,"
        "inspection_type,latitude,longitude,community_board,council_district,census_tract,bin,bbl,"
        "nta",
        "90000001|MARLOWE NOODLE HALL|Manhattan|12|EAST   29 STREET|10016|2125550100|Chinese|"
        "2026-03-02T00:00:00.000|Violations were cited in the following area(s).|10F|"
        "Surface improperly constructed.|Not Critical|9|A|2026-03-02T00:00:00.000|"
        "2026-10-23T00:00:00.000|Cycle Inspection / Initial Inspection|40.7447|-73.9853|105|02|"
        "007400|1000001|1000010001|MN17",
    )
)
CHICAGO = CsvTable(
    create_row(
        "inspection_id,dba_name,aka_name,license_,facility_type,risk,address,city,state,zip,"
        "inspection_date,inspection_type,results,violations,latitude,longitude,location",
        "9000100|QUILLON FOODS LLC|QUILLON TACOS|9000001|Restaurant|Risk 1 (High)|100 W ELM ST |"
        "CHICAGO|IL|60610|2026-03-02T00:00:00.000|Canvass|Pass||41.9031|-87.6313|"
        "\n,  \n(41.9031, -87.6313)",
    )
)
AUSTIN = CsvTable(
    create_row(
        "restaurant_name,zip_code,inspection_date,score,address,facility_id,process_description,"
        "lat,lng,inspectionid,georeferenct,inspectionscorecategory",
        "Tamarisk Table|78704-7218|2026-03-02T00:00:00.000|96.000000|"
        "100 S Congress Ave Austin, TX 78704-7218|9000001|Routine Inspection|30.22565|-97.76274|1|"
        "POINT (-97.76274 30.22565)|90+ (Green)",
    )
)
KING_COUNTY = CsvTable(
    create_row(
        "name,program_identifier,inspection_date,classification,address,city,zip_code,"
        "inspection_type,inspection_score,inspection_result,inspection_closed_business,"
        "seating_range,risk_category,violation_type,violation_description,violation_points,grade,"
        "parcel_number,business_id,inspection_serial_num",
        "FERNHOLLOW DUMPLINGS||2026-03-02T00:00:00.000|General Food Services|400 PINE ST, 3050|"
        "SEATTLE|98101|Routine Inspection/Field Review|0.00|Satisfactory|No|0-12|3|||0|Excellent|"
        "0900000001|PFE-PR-9000001|PFE-DA0000001",
    )
)
KING_COUNTY_FEATURE = {
    "attributes": {"Business_Record_ID": "PFE-PR-9000001"},
    "geometry": {"x": -122.337, "y": 47.611},
}
BOSTON = CsvTable(
    create_row(
        "businessname,dbaname,legalowner,namelast,namefirst,licenseno,issdttm,expdttm,licstatus,"
        "licensecat,descript,result,resultdttm,violation,viol_level,violdesc,violdttm,viol_status,"
        "status_date,comments,address,city,state,zip,property_id,location",
        "Wrenfield Chowder House||Private Owner|Private Surname|Private Forename|900001|"
        "2012-01-05 15:00:00+00|2027-01-01 04:59:00+00|Active|FS|Eating & Drinking|HE_Pass|"
        "2026-03-02 16:00:00+00||||||||55  COURT ST|BOSTON|MA|02108|900|(42.359, -71.058)",
    ),
    quoting=csv.QUOTE_MINIMAL,
)
LOS_ANGELES_FORMAT = {"encoding": "cp1252", "quoting": csv.QUOTE_MINIMAL, "line_terminator": "\r\n"}
LOS_ANGELES = CsvTable(
    create_row(
        "ACTIVITY DATE,OWNER ID,OWNER NAME,FACILITY ID,FACILITY NAME,RECORD ID,PROGRAM NAME,"
        "PROGRAM STATUS,PROGRAM ELEMENT,PE DESCRIPTION,FACILITY ADDRESS,FACILITY CITY,"
        "FACILITY STATE,FACILITY ZIP,SERVICE CODE,SERVICE DESCRIPTION,SCORE,GRADE,SERIAL NUMBER,"
        "EMPLOYEE ID",
        " 03/02/2026|OW9000001|Private Owner|FA9000001|OSSIAN GRILL|PR9000001|OSSIAN GRILL|ACTIVE|"
        "1631|RESTAURANT (0-30) SEATS MODERATE RISK|100 N MAIN ST|LOS ANGELES|CA|90012|001|"
        "ROUTINE INSPECTION|96|A|DA9000001|EE9000001",
    ),
    **LOS_ANGELES_FORMAT,
)
LOS_ANGELES_VIOLATIONS = CsvTable(
    create_row(
        "SERIAL NUMBER,VIOLATION STATUS,VIOLATION CODE,VIOLATION DESCRIPTION,POINTS",
        "DA9000001|OUT OF COMPLIANCE|F044|# 44. FLOORS, WALLS AND CEILINGS CLEAN|1.00",
    ),
    **LOS_ANGELES_FORMAT,
)
LOS_ANGELES_ATTRIBUTES = {"FACILITY_ID": "FA9000001", "LATITUDE": 34.053, "LONGITUDE": -118.243}
LAS_VEGAS_DEFAULT_ROWS = {
    "establishments": create_row(
        "permit_number,facility_id,owner_id,PE,restaurant_name,location_name,address,latitude,"
        "longitude,city_id,city_name,zip_code,nciaa,plan_review,record_status,current_grade,"
        "current_demerits,date_current,previous_grade,date_previous,search_text",
        "PR9000001|FA9000001||1006|Zephyr Steakhouse|Mirelle Resort|300 Fremont ST|-115.14308440|"
        "36.16939030|10|Las Vegas|89101-5600|Y||01|A|3|2026-03-02 00:00:00|A|2025-02-21 00:00:00|"
        "Zephyr Steakhouse Mirelle Resort",
    ),
    "inspections": create_row(
        "serial_number,permit_number,facility_id,owner_id,inspection_date,inspection_time,"
        "employee_id,inspection_type_id,inspection_demerits,inspection_grade,inspection_grade_new,"
        "permit_status,inspection_result,violations,record_updated",
        "900001|PR9000001|FA9000001||2026-03-02 00:00:00|2026-03-02 00:00:00|Private Surname|916|3|"
        'A|A||"A" Grade|1001|2026-09-10 19:14:55',
    ),
    "violations": create_row(
        "violation_id,violation_code,violation_sort,violation_demerits,violation_description",
        "1001|93101|1001|3|Food protected from contamination.",
    ),
}


def write_las_vegas_archive(directory, encoding="utf-8", **rows_by_table):
    with ZipFile(directory / "restaurants.zip", "w", ZIP_DEFLATED) as archive:
        for table, default_row in LAS_VEGAS_DEFAULT_ROWS.items():
            rows = [(default_row | row).values() for row in rows_by_table.get(table, [{}])]
            text = "".join(";".join(values) + ";\n" for values in [default_row, *rows])
            archive.writestr(f"restaurant_{table}.csv", text.encode(encoding))


FSA_FILE_NAME = "FHRS501en-GB.json"
FSA_ESTABLISHMENT = {
    "FHRSID": 9000001,
    "LocalAuthorityBusinessID": "PI/900001",
    "BusinessName": "Thistlewick Kitchen",
    "BusinessType": "Restaurant/Cafe/Canteen",
    "BusinessTypeID": 1,
    "AddressLine2": "14 Station Parade",
    "AddressLine3": "Barking",
    "PostCode": "IG11 8DN",
    "RatingValue": "5",
    "RatingKey": "fhrs_5_en-GB",
    "RatingDate": "2026-03-02",
    "LocalAuthorityCode": "501",
    "LocalAuthorityName": "Barking and Dagenham",
    "LocalAuthorityWebSite": "http://www.example.org",
    "LocalAuthorityEmailAddress": "food@example.org",
    "Scores": {"Hygiene": 0, "Structural": 5, "ConfidenceInManagement": 0},
    "SchemeType": "FHRS",
    "NewRatingPending": False,
    "Geocode": {"Longitude": "0.0808", "Latitude": "51.5395"},
}


def create_fsa_document(establishments, item_count=None):
    header = {
        "ExtractDate": "2026-10-01",
        "ItemCount": item_count or len(establishments or ()),
        "ReturnCode": "Success",
    }
    return {"FHRSEstablishment": {"Header": header, "EstablishmentCollection": establishments}}
