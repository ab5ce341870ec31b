from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse
from pydantic import StringConstraints

from larkline.branding.brand import Brand, BrandPalette, build_brand, build_palette
from larkline.branding.fonts import FontFamily, get_or_create_web_font
from larkline.core.errors import InvalidInputError
from larkline.core.invalidation import Topic
from larkline.core.schemas import ApiModel
from larkline.models.media import Media
from larkline.models.workspaces import FontPair
from larkline.runtime.dependencies import CurrentRuntime, DatabaseSession
from larkline.workspaces.dependencies import CurrentWorkspace
from larkline.workspaces.scoping import get_workspace_record

HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9A-Fa-f]{6}$", to_upper=True)]

router = APIRouter(tags=[Topic.WORKSPACE])


class BrandUpdate(ApiModel):
    color: HexColor
    font_pair: FontPair
    logo_media_id: UUID | None


class BrandResponse(Brand):
    logo_media_id: UUID | None


@router.get("/brand")
def get_brand(workspace: CurrentWorkspace, runtime: CurrentRuntime) -> BrandResponse:
    brand = build_brand(runtime.settings, workspace)
    return BrandResponse(**dict(brand), logo_media_id=workspace.logo_media_id)


@router.get("/brand-palette")
def get_brand_palette(color: HexColor) -> BrandPalette:
    """Return the colors that public pages derive from color."""
    return build_palette(color)


@router.put("/brand")
def update_brand(
    body: BrandUpdate,
    workspace: CurrentWorkspace,
    session: DatabaseSession,
    runtime: CurrentRuntime,
) -> BrandResponse:
    if body.logo_media_id is not None:
        logo = get_workspace_record(session, Media, workspace.id, body.logo_media_id)
        if logo.width is None or logo.is_private:
            raise InvalidInputError(
                "image_unreadable", f"logo_media_id={logo.id} is not a public image"
            )
    workspace.brand_color = body.color
    workspace.brand_font_pair = body.font_pair
    workspace.logo_media_id = body.logo_media_id
    return get_brand(workspace, runtime)


@router.get("/fonts/{family}.woff2", include_in_schema=False)
def download_font(family: FontFamily, runtime: CurrentRuntime) -> FileResponse:
    return FileResponse(
        get_or_create_web_font(family, runtime.settings.media_directory / "fonts"),
        media_type="font/woff2",
        headers={"Cache-Control": "public, max-age=31536000", "Access-Control-Allow-Origin": "*"},
    )
