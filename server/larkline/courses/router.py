from fastapi import APIRouter

from larkline.courses import course_router

router = APIRouter()
router.include_router(course_router.router)
