from fastapi import APIRouter

from larkline.public_site import preview_router, site_router

router = APIRouter()
router.include_router(preview_router.router)
router.include_router(site_router.router)
