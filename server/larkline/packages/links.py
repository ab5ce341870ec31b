"""The public link that sells a package, and the private link to a purchase of it."""

from uuid import UUID

from sqlalchemy.orm import Session

from larkline.core.errors import NotFoundError
from larkline.core.settings import Settings
from larkline.core.signed_ids import sign_id, verify_signed_id
from larkline.models.packages import PackagePurchase
from larkline.runtime.context import get_settings

TOKEN_PURPOSE = "package_purchase"


def build_package_url(settings: Settings, package_id: UUID) -> str:
    return f"{settings.public_url}/packages/{package_id}/buy"


def build_purchase_token(settings: Settings, purchase_id: UUID) -> str:
    return sign_id(settings, TOKEN_PURPOSE, purchase_id)


def build_purchase_url(settings: Settings, purchase_id: UUID) -> str:
    return f"{settings.public_url}/packages/balance/{build_purchase_token(settings, purchase_id)}"


def get_purchase_by_token(session: Session, token: str) -> PackagePurchase:
    """Raise NotFoundError for an invalid token, and for the purchase of a deleted contact."""
    purchase_id = verify_signed_id(get_settings(session), TOKEN_PURPOSE, token)
    purchase = session.get(PackagePurchase, purchase_id)
    if purchase is None or purchase.contact.deleted_at is not None:
        raise NotFoundError(f"PackagePurchase id={purchase_id} does not exist")
    return purchase
