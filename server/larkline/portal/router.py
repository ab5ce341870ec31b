from fastapi import APIRouter

from larkline.portal import (
    content_router,
    course_pages,
    course_router,
    invitation_page,
    preview_router,
    session_router,
    sign_in_pages,
)

router = APIRouter()
router.include_router(session_router.router)
router.include_router(course_router.router)
router.include_router(preview_router.router)
router.include_router(content_router.router)
router.include_router(invitation_page.router)
for page_router in (sign_in_pages.router, course_pages.router):
    router.include_router(page_router, prefix="/learn/{workspace_id}", include_in_schema=False)
