from fastapi import APIRouter

from larkline.account_lifecycle.deletion_router import router as deletion_router
from larkline.account_lifecycle.export_router import router as export_router

router = APIRouter()
router.include_router(export_router)
router.include_router(deletion_router)
