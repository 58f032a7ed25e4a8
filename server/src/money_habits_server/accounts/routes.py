from datetime import timedelta

from litestar import delete, get, post, put
from litestar.handlers import BaseRouteHandler
from litestar.params import JSONBody

from money_habits_server.access import AnyConnection, Call, address_of
from money_habits_server.accounts import resets, service, sessions
from money_habits_server.accounts.schemas import (
    HandleChange,
    PasswordChange,
    Profile,
    RefreshToken,
    ResetConfirmation,
    ResetRequest,
    Session,
    SignIn,
    SignUp,
    Tokens,
)
from money_habits_server.accounts.tokens import issue_tokens, read_token
from money_habits_server.services import Services


async def count_attempt(connection: AnyConnection, _handler: BaseRouteHandler) -> None:
    services: Services = connection.app.state.services
    limit = services.settings.address_attempts_per_hour
    await services.throttle.count(f"attempt:{address_of(connection)}", limit, timedelta(hours=1))


@post("/auth/sign-up", operation_id="signUp", guards=[count_attempt])
async def sign_up(request: Call, data: JSONBody[SignUp]) -> Session:
    """Refusals: invalid_email, email_taken, handle_taken."""
    return await service.sign_up(request.services, data)


@post("/auth/sign-in", operation_id="signIn", status_code=200, guards=[count_attempt])
async def sign_in(request: Call, data: JSONBody[SignIn]) -> Session:
    """Refusals: invalid_email, invalid_credentials."""
    return await service.sign_in(request.services, data, address_of(request))


@post("/auth/refresh", operation_id="refreshTokens", status_code=200)
async def refresh_tokens(request: Call, data: JSONBody[RefreshToken]) -> Tokens:
    """Spends the token. It may be sent again until its successor has been spent."""
    secret = request.services.secret
    claims = read_token(secret, data.refresh_token, "refresh")
    return issue_tokens(secret, await sessions.rotate_session(request.pool, claims))


@post("/auth/sign-out", operation_id="signOut", status_code=204)
async def sign_out(request: Call, data: JSONBody[RefreshToken]) -> None:
    claims = read_token(request.services.secret, data.refresh_token, "refresh")
    await sessions.end_session(request.pool, claims)


@post(
    "/auth/password-reset",
    operation_id="requestPasswordReset",
    status_code=204,
    guards=[count_attempt],
)
async def request_password_reset(request: Call, data: JSONBody[ResetRequest]) -> None:
    """Mails an 8-digit code if the account exists. Refusals: invalid_email, mail_not_set_up."""
    await resets.request_reset(request.services, data)


@post(
    "/auth/password-reset/confirm",
    operation_id="confirmPasswordReset",
    status_code=200,
    guards=[count_attempt],
)
async def confirm_password_reset(request: Call, data: JSONBody[ResetConfirmation]) -> Session:
    """Signs this device in and every other out. Refusal: invalid_reset_code."""
    return await resets.confirm_reset(request.services, data, address_of(request))


@get("/me", operation_id="getProfile")
async def get_profile(request: Call) -> Profile:
    return await service.read_profile(request.pool, request.user.id)


@put("/me/handle", operation_id="changeHandle")
async def change_handle(request: Call, data: JSONBody[HandleChange]) -> Profile:
    """Refusal: handle_taken."""
    await service.change_handle(request.pool, request.user.id, data.handle)
    return await service.read_profile(request.pool, request.user.id)


@put("/me/password", operation_id="changePassword", status_code=204)
async def change_password(request: Call, data: JSONBody[PasswordChange]) -> None:
    """Signs every other device out. Refusal: wrong_password."""
    await service.change_password(request.services, request.user, data)


@delete("/me", operation_id="deleteAccount")
async def delete_account(request: Call) -> None:
    """Cancels any subscription, then deletes every row. Refusal: payment_provider_unavailable."""
    await service.delete_account(request.services, request.user.id)


public_routes = [
    sign_up,
    sign_in,
    refresh_tokens,
    sign_out,
    request_password_reset,
    confirm_password_reset,
]
routes = [get_profile, change_handle, change_password, delete_account]
