class AppError(Exception):
    """An expected failure.

    The app maps `code` to user text, and `message` is technical. `fields` maps a camelCase
    request field to the code of its error.
    """

    status_code = 400

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(AppError):
    status_code = 401


class ForbiddenError(AppError):
    status_code = 403


class NotFoundError(AppError):
    status_code = 404

    def __init__(self, message: str) -> None:
        super().__init__("not_found", message)


class ConflictError(AppError):
    status_code = 409


class ContentTooLargeError(AppError):
    status_code = 413


class InvalidInputError(AppError):
    status_code = 422


class RateLimitError(AppError):
    status_code = 429

    def __init__(self, message: str) -> None:
        super().__init__("rate_limited", message)


class ServiceUnavailableError(AppError):
    status_code = 503
