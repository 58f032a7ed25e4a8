from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

import asyncpg

from money_habits_server.accounts.credentials import hash_password, is_password, normalize_email
from money_habits_server.accounts.locks import lock_own_account
from money_habits_server.accounts.schemas import PasswordChange, Profile, Session, SignIn, SignUp
from money_habits_server.accounts.sessions import Caller, start_session
from money_habits_server.accounts.tokens import issue_tokens
from money_habits_server.billing.plans import read_plan
from money_habits_server.billing.purchases import stop_all_payments
from money_habits_server.database import Connection, Pool, Queryable, transaction
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.services import Services

GUESS_WINDOW = timedelta(minutes=15)
GUESSES_FROM_ONE_ADDRESS = 10
GUESSES_FROM_ANYWHERE = 50


@contextmanager
def _refusing_taken_names() -> Iterator[None]:
    try:
        yield
    except asyncpg.UniqueViolationError as error:
        if error.as_dict()["table_name"] == "users":
            raise RefusalError(ErrorCode.EMAIL_TAKEN, field="email") from None
        raise RefusalError(ErrorCode.HANDLE_TAKEN, field="handle") from None


async def read_profile(database: Queryable, user_id: UUID) -> Profile:
    row = await database.fetchrow(
        """
        SELECT email, handle, total_xp, enabled
        FROM users
        JOIN profiles ON profiles.user_id = users.id
        JOIN league_memberships USING (user_id)
        WHERE users.id = $1
        """,
        user_id,
    )
    if row is None:
        raise RefusalError(ErrorCode.UNAUTHORIZED)
    plan = await read_plan(database, user_id)
    return Profile(
        user_id=user_id,
        email=row["email"],
        handle=row["handle"],
        total_xp=row["total_xp"],
        leagues_enabled=row["enabled"],
        plan=plan,
        server_time=plan.server_time,
    )


async def open_session(connection: Connection, secret: str, user_id: UUID) -> Session:
    claims = await start_session(connection, user_id)
    return Session(issue_tokens(secret, claims), await read_profile(connection, user_id))


async def sign_up(services: Services, form: SignUp) -> Session:
    email = normalize_email(form.email)
    password_hash = await hash_password(form.password)
    async with transaction(services.pool) as connection:
        with _refusing_taken_names():
            user_id = await connection.fetchval(
                "INSERT INTO users (email, password_hash) VALUES ($1, $2) RETURNING id",
                email,
                password_hash,
            )
            await connection.execute(
                "INSERT INTO profiles (user_id, handle) VALUES ($1, $2)",
                user_id,
                form.handle.strip(),
            )
        await connection.execute("INSERT INTO league_memberships (user_id) VALUES ($1)", user_id)
        return await open_session(connection, services.secret, user_id)


def guess_subjects(email: str, address: str) -> tuple[str, str]:
    return f"sign-in:{email}:{address}", f"sign-in:{email}"


async def sign_in(services: Services, form: SignIn, address: str) -> Session:
    email = normalize_email(form.email)
    # The tighter limit is per address, so that one stranger cannot lock the owner out.
    from_here, from_anywhere = guess_subjects(email, address)
    await services.throttle.count(from_here, GUESSES_FROM_ONE_ADDRESS, GUESS_WINDOW)
    await services.throttle.count(from_anywhere, GUESSES_FROM_ANYWHERE, GUESS_WINDOW)
    password_hash = await services.pool.fetchval(
        "SELECT password_hash FROM users WHERE email = $1", email
    )
    if not await is_password(form.password, password_hash):
        raise RefusalError(ErrorCode.INVALID_CREDENTIALS)
    await services.throttle.forget(from_here, from_anywhere)
    async with transaction(services.pool) as connection:
        # The password may have been changed while it was being checked.
        user_id = await connection.fetchval(
            "SELECT id FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE",
            email,
            password_hash,
        )
        if user_id is None:
            raise RefusalError(ErrorCode.INVALID_CREDENTIALS)
        return await open_session(connection, services.secret, user_id)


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
    await connection.execute("DELETE FROM password_resets WHERE user_id = $1", user_id)


async def change_password(services: Services, caller: Caller, form: PasswordChange) -> None:
    await services.throttle.count(f"password:{caller.id}", GUESSES_FROM_ONE_ADDRESS, GUESS_WINDOW)
    current_hash = await services.pool.fetchval(
        "SELECT password_hash FROM users WHERE id = $1", caller.id
    )
    if not await is_password(form.current_password, current_hash):
        raise RefusalError(ErrorCode.WRONG_PASSWORD, field="currentPassword")
    password_hash = await hash_password(form.new_password)
    async with transaction(services.pool) as connection:
        await replace_password(connection, caller.id, password_hash, caller.session_id)


async def change_handle(pool: Pool, user_id: UUID, handle: str) -> None:
    with _refusing_taken_names():
        await pool.execute(
            "UPDATE profiles SET handle = $2 WHERE user_id = $1", user_id, handle.strip()
        )


async def delete_account(services: Services, user_id: UUID) -> None:
    async with transaction(services.pool) as connection:
        await lock_own_account(connection, user_id)
        # If Stripe cannot be told, the account stays: nobody is charged for one that is gone.
        if services.stripe is not None:
            await stop_all_payments(connection, services.stripe, user_id)
        await connection.execute("DELETE FROM users WHERE id = $1", user_id)
