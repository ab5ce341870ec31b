from fastapi import APIRouter

from larkline.courses import course_router, enrollment_router, lesson_router, outline_router

router = APIRouter()
router.include_router(course_router.router)
router.include_router(outline_router.router)
router.include_router(lesson_router.router)
router.include_router(enrollment_router.router)
