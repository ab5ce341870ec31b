from fastapi import APIRouter

from larkline.funnels import (
    funnel_router,
    page_router,
    publishing_router,
    statistics_router,
    template_router,
)

router = APIRouter()
router.include_router(funnel_router.router)
router.include_router(page_router.router)
router.include_router(publishing_router.router)
router.include_router(statistics_router.router)
router.include_router(template_router.router)
