from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, PackageLoader

from larkline.branding.brand import NEUTRAL_BRAND
from larkline.core.templates import environment

dev_environment = environment.overlay(
    loader=ChoiceLoader([PackageLoader("dev"), PackageLoader("larkline")])
)


def render_dev_page(template_name: str, /, **context: object) -> HTMLResponse:
    """Render a file under dev/templates that extends branding/page.html."""
    template = dev_environment.get_template(template_name)
    return HTMLResponse(template.render(context, brand=NEUTRAL_BRAND))
