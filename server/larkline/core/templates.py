import css_inline
from jinja2 import Environment, PackageLoader, StrictUndefined

from larkline.core.durations import format_duration
from larkline.core.money import format_minor_amount
from larkline.core.time_zones import format_time_zone

environment = Environment(
    loader=PackageLoader("larkline"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters["format_duration"] = format_duration
environment.filters["format_minor_amount"] = format_minor_amount
environment.filters["format_time_zone"] = format_time_zone


def render_template(template_name: str, /, **context: object) -> str:
    """Render a file under larkline/templates."""
    return environment.get_template(template_name).render(context)


def render_email(template_name: str, /, **context: object) -> str:
    """Render a template with its CSS inlined, because mail clients drop style elements."""
    return css_inline.inline(render_template(template_name, **context))
