"""Refusals that services raise. Each `message` is shown to the user as it is."""


class RefusalError(Exception):
    status = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class UnauthorizedError(RefusalError):
    status = 401


class ForbiddenError(RefusalError):
    status = 403


class NotFoundError(RefusalError):
    status = 404

    def __init__(self, message: str = "This item is no longer available") -> None:
        super().__init__("not_found", message)


class ConflictError(RefusalError):
    status = 409


class ExpiredLinkError(RefusalError):
    status = 410

    def __init__(self, message: str) -> None:
        super().__init__("link_expired", message)


class InvalidFieldError(RefusalError):
    status = 422

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__("invalid_input", message)
        self.field_name = field_name


class TooManyRequestsError(RefusalError):
    status = 429
