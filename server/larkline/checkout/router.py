from fastapi import APIRouter

from larkline.checkout import course_page, gateway_router, order_pages, package_page

router = APIRouter(include_in_schema=False)
router.include_router(gateway_router.router)
router.include_router(order_pages.router)
router.include_router(package_page.router)
router.include_router(course_page.router)
