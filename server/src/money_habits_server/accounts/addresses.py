"""Whose address is whose.

An account holds its address until someone else proves, with a mailed code, that it is theirs. That
cannot happen once it is confirmed. An account that lost its address still signs in with it.
"""

from datetime import timedelta
from uuid import UUID

import asyncpg

from money_habits_server.accounts.codes import (
    CodeMail,
    check_code,
    mail_code,
    require_mail,
    void_codes,
)
from money_habits_server.accounts.credentials import normalize_email
from money_habits_server.accounts.locks import refusing_taken_names
from money_habits_server.accounts.passwords import require_own_password
from money_habits_server.accounts.schemas import CodeRequest, EmailChange, EmailStatus, Language
from money_habits_server.database import Connection, Queryable, transaction
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.services import Services

CHANGES_PER_HOUR = 10


async def find_holder(database: Queryable, email: str) -> asyncpg.Record | None:
    return await database.fetchrow(
        """
        SELECT id, password_hash, email_status FROM users
        WHERE email = $1 AND email_status <> 'lost'
        """,
        email,
    )


async def take_from_holder(connection: Connection, email: str) -> None:
    """For someone who has proved the address. A confirmed holder keeps it."""
    holder_id = await connection.fetchval(
        """
        UPDATE users SET email_status = 'lost' WHERE email = $1 AND email_status = 'unconfirmed'
        RETURNING id
        """,
        email,
    )
    if holder_id is not None:
        await void_codes(connection, holder_id, "reset", "claim")


async def _set_address(
    connection: Connection, user_id: UUID, email: str, status: EmailStatus
) -> None:
    with refusing_taken_names():
        await connection.execute(
            "UPDATE users SET email = $2, email_status = $3 WHERE id = $1", user_id, email, status
        )
    await void_codes(connection, user_id, "reset", "confirm", "claim")


async def request_claim(services: Services, form: CodeRequest) -> None:
    require_mail(services)
    email = normalize_email(form.email)
    holder = await find_holder(services.pool, email)
    if holder is None:
        raise RefusalError(ErrorCode.USER_NOT_FOUND)
    if holder["email_status"] == "confirmed":
        raise RefusalError(ErrorCode.EMAIL_TAKEN, field="email")
    await mail_code(services, CodeMail(holder["id"], "claim", email, form.language))


async def request_confirmation(services: Services, user_id: UUID, language: Language) -> None:
    email = await services.pool.fetchval("SELECT email FROM users WHERE id = $1", user_id)
    if email is None:
        raise RefusalError(ErrorCode.UNAUTHORIZED)
    await mail_code(services, CodeMail(user_id, "confirm", email, language))


async def request_change(services: Services, user_id: UUID, form: EmailChange) -> bool:
    """True if the change waits for its code. Without mail it is made at once."""
    email = normalize_email(form.email)
    await require_own_password(services, user_id, form.current_password)
    if services.settings.smtp_host is None:
        async with transaction(services.pool) as connection:
            await _set_address(connection, user_id, email, "unconfirmed")
        return False
    holder = await find_holder(services.pool, email)
    if holder is not None and holder["email_status"] == "confirmed" and holder["id"] != user_id:
        raise RefusalError(ErrorCode.EMAIL_TAKEN, field="email")
    limit = (f"change-email:{user_id}", CHANGES_PER_HOUR, timedelta(hours=1))
    async with services.throttle.counting_success(*limit):
        await mail_code(services, CodeMail(user_id, "confirm", email, form.language))
    return True


async def confirm(services: Services, user_id: UUID, code: str) -> None:
    email = await check_code(services, user_id, "confirm", code)
    async with transaction(services.pool) as connection:
        await take_from_holder(connection, email)
        await _set_address(connection, user_id, email, "confirmed")


async def require_confirmed(services: Services, user_id: UUID) -> None:
    """A server that cannot send mail cannot ask for this."""
    if services.settings.smtp_host is not None and not await services.pool.fetchval(
        "SELECT email_status = 'confirmed' FROM users WHERE id = $1", user_id
    ):
        raise RefusalError(ErrorCode.EMAIL_NOT_CONFIRMED)
