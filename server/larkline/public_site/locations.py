"""Finds the published funnel that a request's host and path name."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, contains_eager

from larkline.core.errors import NotFoundError
from larkline.funnels.addresses import SHARED_PATH_ROOT
from larkline.models.domains import Domain, DomainStatus
from larkline.models.funnels import Funnel, FunnelStatus

# Built once, because constructing a statement costs about as much as running this one.
_PUBLISHED_FUNNEL = (
    select(Funnel)
    .outerjoin(Domain)
    .options(contains_eager(Funnel.domain))
    .where(
        Funnel.status == FunnelStatus.PUBLISHED,
        (Funnel.path_prefix == bindparam("first_segment")) | (Funnel.path_prefix == ""),
    )
    # A funnel with a prefix takes precedence over the funnel at the root of the domain.
    .order_by(Funnel.path_prefix.desc())
    .limit(1)
)
_SHARED_FUNNEL = _PUBLISHED_FUNNEL.where(Funnel.domain_id.is_(None))
_DOMAIN_FUNNEL = _PUBLISHED_FUNNEL.where(
    Domain.hostname == bindparam("hostname"), Domain.status == DomainStatus.VERIFIED
)


def locate_funnel(session: Session, custom_hostname: str | None, path: str) -> tuple[Funnel, str]:
    """Return the funnel at path, and the rest of path, which is a slug or empty."""
    funnel_path = (path if custom_hostname else path.removeprefix(SHARED_PATH_ROOT)).strip("/")
    funnel = session.scalar(
        _DOMAIN_FUNNEL if custom_hostname else _SHARED_FUNNEL,
        {"hostname": custom_hostname, "first_segment": funnel_path.partition("/")[0]},
    )
    if funnel is None:
        raise NotFoundError(f"No published funnel has hostname={custom_hostname} and path={path!r}")
    return funnel, funnel_path.removeprefix(funnel.path_prefix).removeprefix("/")
