from fastapi import APIRouter

from larkline.campaigns import campaign_router, link_router, review_router, sending_router

router = APIRouter()
router.include_router(campaign_router.router)
router.include_router(review_router.router)
router.include_router(sending_router.router)
router.include_router(link_router.router)
