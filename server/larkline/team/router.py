from fastapi import APIRouter

from larkline.team.invitation_router import router as invitation_router
from larkline.team.membership_router import router as membership_router

router = APIRouter()
router.include_router(membership_router)
router.include_router(invitation_router)
