from fastapi.responses import HTMLResponse

from larkline.branding.brand import Brand
from larkline.core.templates import render_template

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' https: data:; "
        "base-uri 'none'; object-src 'none'"
    ),
    # The path of a private link is its secret.
    "Referrer-Policy": "strict-origin",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}


def render_page(
    template_name: str, brand: Brand, /, *, status_code: int = 200, **context: object
) -> HTMLResponse:
    """Render a template that extends branding/page.html."""
    return HTMLResponse(
        render_template(template_name, brand=brand, **context), status_code, PAGE_HEADERS
    )
