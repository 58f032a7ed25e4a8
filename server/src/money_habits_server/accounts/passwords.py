"""Checking and replacing passwords. A guess is counted only when it can be checked."""

from datetime import timedelta
from uuid import UUID

import asyncpg

from money_habits_server.accounts.codes import void_codes
from money_habits_server.accounts.credentials import hash_password, is_password
from money_habits_server.accounts.schemas import PasswordChange
from money_habits_server.accounts.sessions import Caller
from money_habits_server.database import Connection, transaction
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.services import Services

GUESS_WINDOW = timedelta(minutes=15)
GUESSES_FROM_ONE_ADDRESS = 10
GUESSES_FROM_ANYWHERE = 50
_ACCOUNTS_PER_EMAIL = 5


def guess_subjects(email: str, address: str) -> tuple[str, str]:
    return f"sign-in:{email}:{address}", f"sign-in:{email}"


async def find_account(
    services: Services, email: str, password: str, address: str
) -> asyncpg.Record:
    """The holder of the address, or an account that lost it, whichever has this password."""
    accounts = await services.pool.fetch(
        """
        SELECT id, password_hash FROM users WHERE email = $1
        ORDER BY email_status = 'lost', created_at LIMIT $2
        """,
        email,
        _ACCOUNTS_PER_EMAIL,
    )
    # The tighter limit is per address, so that one stranger cannot lock the owner out.
    from_here, from_anywhere = guess_subjects(email, address)
    await services.throttle.count(from_here, GUESSES_FROM_ONE_ADDRESS, GUESS_WINDOW)
    await services.throttle.count(from_anywhere, GUESSES_FROM_ANYWHERE, GUESS_WINDOW)
    for account in accounts:
        if await is_password(password, account["password_hash"]):
            # The password of an account that lost the address buys no guesses at its holder.
            if account is accounts[0]:
                await services.throttle.forget(from_here, from_anywhere)
            return account
    if not accounts:
        await is_password(password, None)
    raise RefusalError(ErrorCode.INVALID_CREDENTIALS)


async def require_own_password(services: Services, user_id: UUID, password: str) -> None:
    password_hash = await services.pool.fetchval(
        "SELECT password_hash FROM users WHERE id = $1", user_id
    )
    subject = f"password:{user_id}"
    await services.throttle.count(subject, GUESSES_FROM_ONE_ADDRESS, GUESS_WINDOW)
    if not await is_password(password, password_hash):
        raise RefusalError(ErrorCode.WRONG_PASSWORD, field="currentPassword")
    await services.throttle.forget(subject)


async def replace_password(
    connection: Connection, user_id: UUID, password_hash: str, kept_session_id: UUID | None
) -> None:
    await connection.execute(
        "UPDATE users SET password_hash = $2 WHERE id = $1", user_id, password_hash
    )
    await connection.execute(
        "DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id,
    )
    await void_codes(connection, user_id, "reset", "confirm")


async def change_password(services: Services, caller: Caller, form: PasswordChange) -> None:
    await require_own_password(services, caller.id, form.current_password)
    password_hash = await hash_password(form.new_password)
    async with transaction(services.pool) as connection:
        await replace_password(connection, caller.id, password_hash, caller.session_id)
