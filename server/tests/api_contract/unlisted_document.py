"""An OpenAPI document for the pages, downloads and webhooks that openapi.json omits."""

from fastapi import FastAPI
from fastapi.routing import APIRoute, iter_route_contexts

from larkline.application import ROUTERS


def _describe_body(content_type, *names):
    properties = {name: {"type": "string"} for name in names}
    schema = {"title": "RawBody", "type": "object", "properties": properties}
    return {"requestBody": {"content": {content_type: {"schema": schema}}}}


def _describe_query(*names):
    parameters = [{"name": name, "in": "query", "schema": {"type": "string"}} for name in names]
    return {"parameters": parameters}


# The inputs of routes that read the raw request, which their signatures therefore do not show.
RAW_INPUTS = {
    "receive_payment_webhook": _describe_body(
        "application/json", "event_id", "subject", "provider_ref", "status"
    ),
    "show_published_page": _describe_query("sent", "utm_source"),
    "submit_published_block": _describe_query("utm_source")
    | _describe_body(
        "application/x-www-form-urlencoded",
        *("blockId", "answers.email", "answers.goal", "name", "email", "couponCode"),
    ),
}


def build_unlisted_document():
    app = FastAPI()
    for route in iter_route_contexts([route for router in ROUTERS for route in router.routes]):
        if isinstance(route.original_route, APIRoute) and not route.include_in_schema:
            app.add_api_route(
                route.path,
                route.endpoint,
                methods=route.methods - {"HEAD"},
                dependencies=route.dependencies,
                response_model=None,
                operation_id=route.name,
                openapi_extra=RAW_INPUTS.get(route.name),
            )
    return app.openapi()
