"""Routes for browsers and operating systems. The app calls none, so OpenAPI omits them."""

from pathlib import Path
from typing import Any

from fastapi import APIRouter, HTTPException, Request
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from placard.database import open_connection
from placard.errors import ApiError
from placard.places.detail import get_place_detail
from placard.sharing.pages import render_error_page, render_place_page
from placard.sharing.settings import LinkSettingsDependency

APP_ID = "app.placard"

router = APIRouter(include_in_schema=False)
# Under /p/, which the link host already routes to the API.
router.mount("/p/assets", StaticFiles(directory=Path(__file__).parent / "assets"))


@router.get("/p/{place_id:path}")
async def get_place_page(
    place_id: str, request: Request, settings: LinkSettingsDependency
) -> HTMLResponse:
    try:
        async with open_connection(request) as connection:
            place = await get_place_detail(connection, place_id.removesuffix("/"))
    except ApiError as error:
        return render_error_page(error)
    return render_place_page(place, str(settings.link_url or request.base_url).removesuffix("/"))


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(settings: LinkSettingsDependency) -> dict[str, Any]:
    if settings.apple_team_id is None:
        raise HTTPException(404, "PLACARD_APPLE_TEAM_ID is not set.")
    details = {"appIDs": [f"{settings.apple_team_id}.{APP_ID}"], "components": [{"/": "/p/*"}]}
    return {"applinks": {"details": [details]}}


@router.get("/.well-known/assetlinks.json")
async def get_android_association(settings: LinkSettingsDependency) -> list[dict[str, Any]]:
    if not settings.android_fingerprints:
        raise HTTPException(404, "PLACARD_ANDROID_FINGERPRINTS is not set.")
    target = {
        "namespace": "android_app",
        "package_name": APP_ID,
        "sha256_cert_fingerprints": settings.android_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
