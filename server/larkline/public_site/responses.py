from fastapi.responses import HTMLResponse

SITE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' https: data:; "
        "media-src 'self' https:; base-uri 'none'; object-src 'none'"
    ),
    "Referrer-Policy": "strict-origin-when-cross-origin",
    "X-Content-Type-Options": "nosniff",
    # Every view reaches the server, which counts it.
    "Cache-Control": "private, no-cache",
}


def build_site_response(html: str, status_code: int = 200) -> HTMLResponse:
    return HTMLResponse(html, status_code, SITE_HEADERS)
