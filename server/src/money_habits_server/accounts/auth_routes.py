"""The routes that start, renew and end a session."""

from datetime import timedelta

from litestar import Response, post
from litestar.handlers import BaseRouteHandler
from litestar.params import JSONBody

from money_habits_server.access import AnyConnection, Call, address_of
from money_habits_server.accounts import addresses, resets, service, sessions
from money_habits_server.accounts.cookies import cookie_header, key_of, read_cookie
from money_habits_server.accounts.schemas import (
    CodeRequest,
    DeviceRequest,
    RefreshToken,
    ResetConfirmation,
    Session,
    SignIn,
    SignUp,
    Tokens,
)
from money_habits_server.accounts.tokens import (
    REFRESH_LIFETIME,
    Claims,
    issue_tokens,
    read_token,
    sign_token,
)
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.services import Services


async def count_attempt(connection: AnyConnection, _handler: BaseRouteHandler) -> None:
    services: Services = connection.app.state.services
    limit = services.settings.address_attempts_per_hour
    await services.throttle.count(f"attempt:{address_of(connection)}", limit, timedelta(hours=1))


def _hand_out(request: Call, claims: Claims, form: DeviceRequest) -> tuple[Tokens, dict[str, str]]:
    """The tokens for the reply's body, and its headers."""
    secret = request.services.secret
    tokens = issue_tokens(secret, claims)
    if form.cookie_path is None:
        return tokens, {}
    key = key_of(secret, claims)
    token = sign_token(secret, claims, "cookie", REFRESH_LIFETIME)
    headers = cookie_header(request.headers, key, form.cookie_path, token, REFRESH_LIFETIME)
    return Tokens(tokens.access_token, tokens.expires_in_seconds, cookie_key=key), headers


async def _welcome(request: Call, claims: Claims, form: DeviceRequest) -> Response[Session]:
    tokens, headers = _hand_out(request, claims, form)
    profile = await service.read_profile(request.services, claims.user_id)
    return Response(Session(tokens, profile), headers=headers)


def _read_claims(request: Call, form: RefreshToken) -> Claims:
    if form.cookie_key:
        # With no path, the reply would hand the cookie's successor to a script.
        if form.cookie_path is None:
            raise RefusalError(ErrorCode.UNAUTHORIZED)
        return read_cookie(request.services.secret, request.cookies, form.cookie_key)
    return read_token(request.services.secret, form.refresh_token or "", "refresh")


@post("/auth/sign-up", operation_id="signUp", guards=[count_attempt])
async def sign_up(request: Call, data: JSONBody[SignUp]) -> Response[Session]:
    """Refusals: invalid_email, email_taken, handle_taken, invalid_reset_code."""
    return await _welcome(request, await service.sign_up(request.services, data), data)


@post("/auth/sign-in", operation_id="signIn", status_code=200, guards=[count_attempt])
async def sign_in(request: Call, data: JSONBody[SignIn]) -> Response[Session]:
    """Refusals: invalid_email, invalid_credentials."""
    claims = await service.sign_in(request.services, data, address_of(request))
    return await _welcome(request, claims, data)


@post("/auth/refresh", operation_id="refreshTokens", status_code=200)
async def refresh_tokens(request: Call, data: JSONBody[RefreshToken]) -> Response[Tokens]:
    """Spends the token. It may be sent again until its successor has been spent."""
    claims = await sessions.rotate_session(request.pool, _read_claims(request, data), data.device)
    tokens, headers = _hand_out(request, claims, data)
    return Response(tokens, headers=headers)


@post("/auth/sign-out", operation_id="signOut", status_code=204)
async def sign_out(request: Call, data: JSONBody[RefreshToken]) -> Response[None]:
    claims = _read_claims(request, data)
    await sessions.end_session(request.pool, claims.user_id, claims.session_id)
    if not (data.cookie_key and data.cookie_path):
        return Response(None)
    removal = cookie_header(request.headers, data.cookie_key, data.cookie_path, "", timedelta())
    return Response(None, headers=removal)


@post("/auth/email-claim", operation_id="requestClaim", status_code=204, guards=[count_attempt])
async def request_claim(request: Call, data: JSONBody[CodeRequest]) -> None:
    """Mails a code with which a sign-up takes the address from an account that never confirmed it.

    Refusals: email_taken, user_not_found, mail_not_set_up, mail_delayed, mail_refused.
    """
    await addresses.request_claim(request.services, data)


@post(
    "/auth/password-reset",
    operation_id="requestPasswordReset",
    status_code=204,
    guards=[count_attempt],
)
async def request_password_reset(request: Call, data: JSONBody[CodeRequest]) -> None:
    """Mails an 8-digit code if the account exists.

    Refusals: invalid_email, mail_not_set_up, mail_refused, and mail_delayed, which is retried.
    """
    await resets.request_reset(request.services, data)


@post(
    "/auth/password-reset/confirm",
    operation_id="confirmPasswordReset",
    status_code=200,
    guards=[count_attempt],
)
async def confirm_password_reset(
    request: Call, data: JSONBody[ResetConfirmation]
) -> Response[Session]:
    """Signs this device in and every other out. Refusal: invalid_reset_code."""
    claims = await resets.confirm_reset(request.services, data, address_of(request))
    return await _welcome(request, claims, data)


public_routes = [
    sign_up,
    sign_in,
    refresh_tokens,
    sign_out,
    request_claim,
    request_password_reset,
    confirm_password_reset,
]
