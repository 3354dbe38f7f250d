"""The web page that a shared link opens where the app is not installed."""

import datetime
from urllib.parse import quote

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from placard.areas.catalog import AREAS_BY_ID
from placard.errors import ApiError
from placard.places.notes import format_date
from placard.places.schemas import PlaceDetail

TEMPLATES = Environment(
    loader=PackageLoader("placard.sharing"),
    autoescape=True,
    undefined=StrictUndefined,
    auto_reload=False,
    trim_blocks=True,
    lstrip_blocks=True,
)
SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; font-src 'self'; "
    "img-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
OLD_INSPECTION_YEARS = 3


def _is_old_inspection(date: datetime.date) -> bool:
    today = datetime.datetime.now(datetime.UTC).date()
    # Tuples, because February 29 has no anniversary to construct.
    anniversary = (date.year + OLD_INSPECTION_YEARS, date.month, date.day)
    return anniversary < (today.year, today.month, today.day)


def render_place_page(place: PlaceDetail, origin: str) -> HTMLResponse:
    content = TEMPLATES.get_template("place.html").render(
        place=place,
        publisher=AREAS_BY_ID[place.area_id].publisher,
        date=place.inspection_date and format_date(place.inspection_date, place.country),
        is_old=place.inspection_date and _is_old_inspection(place.inspection_date),
        origin=origin,
        link_path=f"p/{quote(place.id, safe='')}",
    )
    return HTMLResponse(content, headers=SECURITY_HEADERS)


def render_error_page(error: ApiError) -> HTMLResponse:
    content = TEMPLATES.get_template("error.html").render(is_not_found=error.status_code == 404)
    return HTMLResponse(content, error.status_code, {**SECURITY_HEADERS, **error.headers})
