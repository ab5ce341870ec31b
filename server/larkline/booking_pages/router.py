from fastapi import APIRouter

from larkline.booking_pages import (
    appointment_page,
    booking_page,
    calendar_downloads,
    cancel_page,
    index_page,
    reschedule_page,
)

router = APIRouter(include_in_schema=False)
router.include_router(index_page.router)
router.include_router(booking_page.router)
router.include_router(appointment_page.router)
router.include_router(reschedule_page.router)
router.include_router(cancel_page.router)
router.include_router(calendar_downloads.router)
