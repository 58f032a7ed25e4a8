"""Password reset. Its code also proves the address."""

from money_habits_server.accounts.addresses import find_holder
from money_habits_server.accounts.codes import (
    CodeMail,
    check_code,
    mail_code,
    require_mail,
    void_codes,
)
from money_habits_server.accounts.credentials import hash_password, normalize_email
from money_habits_server.accounts.passwords import guess_subjects, replace_password
from money_habits_server.accounts.schemas import CodeRequest, ResetConfirmation
from money_habits_server.accounts.sessions import start_session
from money_habits_server.accounts.tokens import Claims
from money_habits_server.database import transaction
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.services import Services


async def request_reset(services: Services, form: CodeRequest) -> None:
    require_mail(services)
    email = normalize_email(form.email)
    if holder := await find_holder(services.pool, email):
        await mail_code(services, CodeMail(holder["id"], "reset", email, form.language))


async def confirm_reset(services: Services, form: ResetConfirmation, address: str) -> Claims:
    email = normalize_email(form.email)
    holder = await find_holder(services.pool, email)
    if holder is None or await check_code(services, holder["id"], "reset", form.code) != email:
        raise RefusalError(ErrorCode.INVALID_RESET_CODE, field="code")
    user_id = holder["id"]
    password_hash = await hash_password(form.new_password)
    await services.throttle.forget(*guess_subjects(email, address))
    async with transaction(services.pool) as connection:
        await replace_password(connection, user_id, password_hash, kept_session_id=None)
        await void_codes(connection, user_id, "claim")
        await connection.execute(
            """
            UPDATE users SET email_status = 'confirmed'
            WHERE id = $1 AND email = $2 AND email_status = 'unconfirmed'
            """,
            user_id,
            email,
        )
        return await start_session(connection, user_id, form.device)
