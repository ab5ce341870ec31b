from collections.abc import Callable, Hashable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

# How long a page can show a form, price, free day or brand that has since changed.
CACHE_LIFETIME = timedelta(seconds=2)


@dataclass(frozen=True)
class RenderedPage:
    page_id: UUID
    time_zone: str
    html: str
    player_urls: list[str]


class PageCache:
    """Pages that this process rendered. All entries expire together, which bounds its size."""

    def __init__(self) -> None:
        self._pages: dict[Hashable, RenderedPage] = {}
        self._cleared_at = datetime.min.replace(tzinfo=UTC)

    def get_or_render(
        self, key: Hashable, now: datetime, render_page: Callable[[], RenderedPage]
    ) -> RenderedPage:
        if abs(now - self._cleared_at) >= CACHE_LIFETIME:
            self._pages, self._cleared_at = {}, now
        page = self._pages.get(key)
        if page is None:
            page = self._pages[key] = render_page()
        return page
