from fastapi import APIRouter

from larkline.packages import balance_page, package_router, purchase_router

router = APIRouter()
router.include_router(package_router.router)
router.include_router(purchase_router.router)
router.include_router(balance_page.router)
