from fastapi import APIRouter

from larkline.inbox import conversation_router, message_router, saved_reply_router

router = APIRouter()
router.include_router(conversation_router.router)
router.include_router(message_router.router)
router.include_router(saved_reply_router.router)
