from fastapi import APIRouter

from larkline.availability import booking_type_router, slot_router

router = APIRouter()
router.include_router(booking_type_router.router)
router.include_router(slot_router.router)
