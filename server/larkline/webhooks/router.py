from fastapi import APIRouter

from larkline.webhooks import calls, sms, social, unsubscribe

router = APIRouter(include_in_schema=False)
router.include_router(calls.router)
router.include_router(sms.router)
router.include_router(social.router)
router.include_router(unsubscribe.router)
