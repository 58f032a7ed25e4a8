from typing import Annotated
from uuid import UUID

from litestar import delete, get, post, put
from litestar.params import JSONBody, PathParameter

from money_habits_server.access import Call
from money_habits_server.accounts import addresses, passwords, service, sessions
from money_habits_server.accounts.schemas import (
    ConfirmationRequest,
    Device,
    EmailChange,
    EmailChangeReceipt,
    HandleChange,
    PasswordChange,
    Profile,
    TypedCode,
)
from money_habits_server.billing.catch_up import catch_up_briefly


@get("/me", operation_id="getProfile")
async def get_profile(request: Call) -> Profile:
    await catch_up_briefly(request.services, request.user.id)
    return await service.read_profile(request.services, request.user.id)


@put("/me/handle", operation_id="changeHandle")
async def change_handle(request: Call, data: JSONBody[HandleChange]) -> Profile:
    """Refusal: handle_taken."""
    await service.change_handle(request.pool, request.user.id, data.handle)
    return await service.read_profile(request.services, request.user.id)


@put("/me/password", operation_id="changePassword", status_code=204)
async def change_password(request: Call, data: JSONBody[PasswordChange]) -> None:
    """Signs every other device out. Refusal: wrong_password."""
    await passwords.change_password(request.services, request.user, data)


@put("/me/email", operation_id="changeEmail")
async def change_email(request: Call, data: JSONBody[EmailChange]) -> EmailChangeReceipt:
    """Refusals: invalid_email, wrong_password, email_taken, mail_delayed, mail_refused."""
    awaits_code = await addresses.request_change(request.services, request.user.id, data)
    return EmailChangeReceipt(awaits_code)


@post("/me/email/code", operation_id="requestEmailCode", status_code=204)
async def request_email_code(request: Call, data: JSONBody[ConfirmationRequest]) -> None:
    """To the present address. Refusals: mail_not_set_up, mail_delayed, mail_refused."""
    await addresses.request_confirmation(request.services, request.user.id, data.language)


@post("/me/email/confirm", operation_id="confirmEmail", status_code=200)
async def confirm_email(request: Call, data: JSONBody[TypedCode]) -> Profile:
    """The address that the code went to becomes the account's.

    Refusals: invalid_reset_code, email_taken.
    """
    await addresses.confirm(request.services, request.user.id, data.code)
    return await service.read_profile(request.services, request.user.id)


@get("/me/devices", operation_id="listDevices")
async def list_devices(request: Call) -> list[Device]:
    """This one first, then the most recently used."""
    return await sessions.list_devices(request.pool, request.user)


@delete("/me/devices/{deviceId:uuid}", operation_id="signOutDevice")
async def sign_out_device(
    request: Call, device_id: Annotated[UUID, PathParameter(name="deviceId")]
) -> None:
    """Safe to repeat."""
    await sessions.end_session(request.pool, request.user.id, device_id)


@delete("/me", operation_id="deleteAccount")
async def delete_account(request: Call) -> None:
    """Cancels any subscription, then deletes every row. Refusal: payment_provider_unavailable."""
    await service.delete_account(request.services, request.user.id)


routes = [
    get_profile,
    change_handle,
    change_password,
    change_email,
    request_email_code,
    confirm_email,
    list_devices,
    sign_out_device,
    delete_account,
]
