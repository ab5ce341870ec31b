from collections.abc import Callable
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DataError, OperationalError
from starlette.exceptions import HTTPException

from larkline.core.errors import AppError, InvalidInputError, ServiceUnavailableError
from larkline.core.schemas import ErrorResponse

logger = structlog.get_logger()

MAX_REPORTED_ERROR_COUNT = 500


def build_error_response(error: AppError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), status_code=error.status_code)


def register_error_handlers(app: FastAPI, render_error_page: Callable[[int], Response]) -> None:
    """Answer errors with an ErrorResponse, or with a page when a browser navigates."""

    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> Response:
        if "text/html" in request.headers.get("Accept", ""):
            return render_error_page(error.status_code)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        # The first element of "loc" is the request part: body, query, path or header.
        details = {
            ".".join(map(str, detail["loc"][1:])): detail
            for detail in error.errors()[:MAX_REPORTED_ERROR_COUNT]
        }
        message = "; ".join(f"{field}: {detail['msg']}" for field, detail in details.items())
        fields = {field: detail["type"] for field, detail in details.items()}
        return await handle_app_error(
            request, InvalidInputError("validation_failed", message, fields)
        )

    @app.exception_handler(DataError)
    async def handle_data_error(request: Request, error: DataError) -> Response:
        message = "A value contains a NUL character or is out of range for its column"
        return await handle_app_error(request, InvalidInputError("validation_failed", message))

    @app.exception_handler(OperationalError)
    async def handle_operational_error(request: Request, error: OperationalError) -> Response:
        logger.error("transaction_interrupted", exc_info=error)
        message = "PostgreSQL is unreachable or interrupted the transaction"
        return await handle_app_error(
            request, ServiceUnavailableError("database_unreachable", message)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> Response:
        app_error = AppError(HTTPStatus(error.status_code).name.lower(), error.detail)
        app_error.status_code = error.status_code
        response = await handle_app_error(request, app_error)
        response.headers.update(error.headers or {})
        return response
