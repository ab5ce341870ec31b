from fastapi import APIRouter

from larkline.availability import (
    booking_type_router,
    external_calendar_router,
    feed_router,
    slot_router,
    time_off_router,
)

router = APIRouter()
router.include_router(booking_type_router.router)
router.include_router(slot_router.router)
router.include_router(time_off_router.router)
router.include_router(external_calendar_router.router)
router.include_router(feed_router.router)
