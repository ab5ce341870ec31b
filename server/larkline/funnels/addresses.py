"""Where funnels and their pages are published."""

import re
import secrets
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.orm import Session

from larkline.core.errors import InvalidInputError
from larkline.core.locks import acquire_advisory_lock
from larkline.core.search_text import normalize_search_text
from larkline.core.settings import Settings
from larkline.models.domains import Domain, DomainStatus
from larkline.models.funnels import Funnel, FunnelStatus

# On the server's own address every funnel is under this path, which no API route uses.
SHARED_PATH_ROOT = "/p"
SLUG_PATTERN = re.compile(r"[a-z0-9-]{1,60}")
# Leaves room for a suffix.
MAX_GENERATED_SLUG_LENGTH = 50


def build_slug(text: str) -> str:
    words = re.findall(r"[a-z0-9]+", normalize_search_text(text))
    return "-".join(words)[:MAX_GENERATED_SLUG_LENGTH].rstrip("-") or "page"


def build_unique_slug(text: str, used_slugs: Collection[str]) -> str:
    slug = base_slug = build_slug(text)
    suffix = 1
    while slug in used_slugs:
        suffix += 1
        slug = f"{base_slug}-{suffix}"
    return slug


def build_funnel_origin(settings: Settings, funnel: Funnel) -> str:
    return f"https://{funnel.domain.hostname}" if funnel.domain else settings.public_url


def build_page_path(funnel: Funnel, slug: str = "") -> str:
    """Return the path of the page with slug. Without a slug, it serves the first live step."""
    root = "" if funnel.domain else SHARED_PATH_ROOT
    return f"{root}/" + "/".join(segment for segment in (funnel.path_prefix, slug) if segment)


def build_page_url(settings: Settings, funnel: Funnel, slug: str = "") -> str:
    return build_funnel_origin(settings, funnel) + build_page_path(funnel, slug)


def allocate_shared_prefix(session: Session, name: str) -> str:
    """Return a path prefix, based on name, that is free on the server's own address."""
    path_prefix = base_prefix = build_slug(name)
    while _is_address_taken(session, None, path_prefix):
        path_prefix = f"{base_prefix}-{secrets.token_hex(2)}"
    return path_prefix


def set_funnel_address(
    session: Session,
    funnel: Funnel,
    domain: Domain | None,
    path_prefix: str,
    reserved_segments: Collection[str],
) -> None:
    if (domain, path_prefix) == (funnel.domain, funnel.path_prefix):
        return
    if (
        funnel.status == FunnelStatus.PUBLISHED
        and domain
        and domain.status != DomainStatus.VERIFIED
    ):
        message = f"A published funnel cannot move to unverified hostname={domain.hostname}"
        raise InvalidInputError("domain_unverified", message, {"domainId": "domain_unverified"})
    is_domain_root = domain is not None and path_prefix == ""
    if not is_domain_root and not SLUG_PATTERN.fullmatch(path_prefix):
        raise _build_prefix_error("slug_invalid", f"does not match {SLUG_PATTERN.pattern}")
    first_segments = _list_published_slugs(funnel) if is_domain_root else [path_prefix]
    if domain is not None and any(segment in reserved_segments for segment in first_segments):
        raise _build_prefix_error("path_reserved", "puts a page at the path of an API route")
    if _is_address_taken(session, domain, path_prefix):
        raise _build_prefix_error("path_taken", "is used by another funnel")
    funnel.domain, funnel.path_prefix = domain, path_prefix


def _list_published_slugs(funnel: Funnel) -> list[str]:
    return [page.published_content["slug"] for page in funnel.pages if page.published_content]


def _is_address_taken(session: Session, domain: Domain | None, path_prefix: str) -> bool:
    """The address stays locked until the transaction ends, so the caller can take it."""
    domain_id = domain.id if domain else None
    acquire_advisory_lock(session, f"funnel_address:{domain_id}:{path_prefix}")
    statement = select(Funnel.id).filter_by(domain_id=domain_id, path_prefix=path_prefix)
    return session.scalar(statement) is not None


def _build_prefix_error(code: str, reason: str) -> InvalidInputError:
    return InvalidInputError(code, f"pathPrefix {reason}", {"pathPrefix": code})
