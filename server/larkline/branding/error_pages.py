from http import HTTPStatus

from fastapi.responses import HTMLResponse

from larkline.branding.brand import NEUTRAL_BRAND
from larkline.branding.pages import render_page

NOT_FOUND_TEXT = (
    "We can’t find that page",
    "The link may be incomplete or no longer in use. Ask the person who sent it for a new one.",
)
TITLE_AND_EXPLANATION_BY_STATUS: dict[int, tuple[str, str]] = {
    HTTPStatus.NOT_FOUND: NOT_FOUND_TEXT,
    # A truncated link fails path validation.
    HTTPStatus.UNPROCESSABLE_ENTITY: NOT_FOUND_TEXT,
    HTTPStatus.TOO_MANY_REQUESTS: (
        "That was a lot of tries",
        "Please wait a few minutes and try again.",
    ),
}
DEFAULT_TEXT = ("That didn’t work", "Please go back and try again in a moment.")


def render_error_page(status_code: int) -> HTMLResponse:
    title, explanation = TITLE_AND_EXPLANATION_BY_STATUS.get(status_code, DEFAULT_TEXT)
    return render_page(
        "branding/notice.html",
        NEUTRAL_BRAND,
        status_code=status_code,
        icon_name="alert",
        title=title,
        explanation=explanation,
    )
