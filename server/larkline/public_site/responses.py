from collections.abc import Collection

from fastapi.responses import HTMLResponse

from larkline.core.video_players import add_frame_sources

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' https: data:; "
    "media-src 'self' https:; base-uri 'none'; object-src 'none'"
)
SITE_HEADERS = {
    "Referrer-Policy": "strict-origin-when-cross-origin",
    "X-Content-Type-Options": "nosniff",
    # Every view reaches the server, which counts it.
    "Cache-Control": "private, no-cache",
}


def build_site_response(
    html: str, player_urls: Collection[str], status_code: int = 200
) -> HTMLResponse:
    policy = add_frame_sources(CONTENT_SECURITY_POLICY, player_urls)
    return HTMLResponse(html, status_code, SITE_HEADERS | {"Content-Security-Policy": policy})
