"""Every failure reaches the app as a stable code, which the app translates."""

import logging
from enum import StrEnum
from typing import Any

import asyncpg
import redis
from litestar import Request, Response
from litestar.exceptions import HTTPException
from msgspec import UNSET, UnsetType

from money_habits_server.wire import Body

logger = logging.getLogger(__name__)


class ErrorCode(StrEnum):
    status: int

    def __new__(cls, value: str, status: int) -> "ErrorCode":
        member = str.__new__(cls, value)
        member._value_ = value
        member.status = status
        return member

    INVALID_REQUEST = "invalid_request", 400
    INVALID_EMAIL = "invalid_email", 400
    INVALID_RESET_CODE = "invalid_reset_code", 400
    INVALID_SIGNATURE = "invalid_signature", 400
    UNAUTHORIZED = "unauthorized", 401
    INVALID_CREDENTIALS = "invalid_credentials", 403
    WRONG_PASSWORD = "wrong_password", 403
    EMAIL_NOT_CONFIRMED = "email_not_confirmed", 403
    NOT_FOUND = "not_found", 404
    USER_NOT_FOUND = "user_not_found", 404
    REQUEST_NOT_FOUND = "request_not_found", 404
    NOT_FRIENDS = "not_friends", 404
    VAULT_NOT_FOUND = "vault_not_found", 404
    NO_RATES = "no_rates", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    EMAIL_TAKEN = "email_taken", 409
    HANDLE_TAKEN = "handle_taken", 409
    MAIL_NOT_SET_UP = "mail_not_set_up", 409
    TOO_MANY_FRIENDS = "too_many_friends", 409
    TOO_MANY_XP_EVENTS = "too_many_xp_events", 409
    ALREADY_NUDGED = "already_nudged", 409
    TRIAL_ALREADY_USED = "trial_already_used", 409
    ALREADY_SUBSCRIBED = "already_subscribed", 409
    NOTHING_TO_CANCEL = "nothing_to_cancel", 409
    NOTHING_TO_RESUME = "nothing_to_resume", 409
    PAYMENT_PENDING = "payment_pending", 409
    PURCHASE_NOT_SET_UP = "purchase_not_set_up", 409
    VAULT_EXISTS = "vault_exists", 409
    VAULT_REPLACED = "vault_replaced", 409
    VAULT_HEAD_MOVED = "vault_head_moved", 409
    VAULT_FULL = "vault_full", 409
    TOO_LARGE = "too_large", 413
    MAIL_DELAYED = "mail_delayed", 424
    MAIL_REFUSED = "mail_refused", 424
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    PAYMENT_PROVIDER_UNAVAILABLE = "payment_provider_unavailable", 502
    UNAVAILABLE = "unavailable", 503


class ApiError(Body):
    code: ErrorCode
    field: str | UnsetType = UNSET
    retry_after_seconds: int | UnsetType = UNSET
    account_deleted: bool | UnsetType = UNSET


class RefusalError(Exception):
    def __init__(
        self,
        code: ErrorCode,
        *,
        field: str | UnsetType = UNSET,
        retry_after_seconds: int | UnsetType = UNSET,
        account_deleted: bool | UnsetType = UNSET,
    ) -> None:
        super().__init__(code.value)
        self.body = ApiError(code, field, retry_after_seconds, account_deleted)


_CODE_BY_STATUS = {
    400: ErrorCode.INVALID_REQUEST,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.TOO_LARGE,
}
_OUTAGES = (
    OSError,
    redis.ConnectionError,
    redis.TimeoutError,
    asyncpg.PostgresConnectionError,
    asyncpg.OperatorInterventionError,
    asyncpg.TooManyConnectionsError,
)


def _describe(error: Exception) -> ApiError:
    if isinstance(error, RefusalError):
        return error.body
    if isinstance(error, HTTPException) and error.status_code in _CODE_BY_STATUS:
        field = error.extra[0].get("key", UNSET) if isinstance(error.extra, list) else UNSET
        return ApiError(_CODE_BY_STATUS[error.status_code], field)
    if isinstance(error, UnicodeDecodeError | RecursionError):
        # The JSON decoder raises these for a body that is not UTF-8 or is nested too deeply.
        return ApiError(ErrorCode.INVALID_REQUEST)
    if isinstance(error, _OUTAGES):
        return ApiError(ErrorCode.UNAVAILABLE)
    return ApiError(ErrorCode.INTERNAL_ERROR)


def reply_with_error(request: Request[Any, Any, Any], error: Exception) -> Response[ApiError]:
    body = _describe(error)
    status = body.code.status
    # The route's template is logged, because its filled-in path and query name people.
    route = request.scope.get("path_template", "-")
    if status >= 500:
        logger.error("%s %s %s", request.method, route, body.code, exc_info=error)
    else:
        logger.info("%s %s %s", request.method, route, body.code)
    headers = dict(error.headers or {}) if isinstance(error, HTTPException) else {}
    if body.retry_after_seconds is not UNSET:
        headers["Retry-After"] = str(body.retry_after_seconds)
    if body.code is ErrorCode.UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    return Response(body, status_code=status, headers=headers)
