from fastapi import APIRouter

from larkline.automations import automation_router, run_router

router = APIRouter()
router.include_router(automation_router.router)
router.include_router(run_router.router)
