from uuid import UUID

from money_habits_server.accounts.addresses import find_holder, take_from_holder
from money_habits_server.accounts.codes import check_code
from money_habits_server.accounts.credentials import hash_password, is_password, normalize_email
from money_habits_server.accounts.locks import lock_own_account, refusing_taken_names
from money_habits_server.accounts.passwords import find_account
from money_habits_server.accounts.schemas import Profile, SignIn, SignUp
from money_habits_server.accounts.sessions import start_session
from money_habits_server.accounts.tokens import Claims
from money_habits_server.billing.plans import read_plan
from money_habits_server.billing.purchases import stop_all_payments
from money_habits_server.database import Pool, transaction
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.services import Services


async def read_profile(services: Services, user_id: UUID) -> Profile:
    row = await services.pool.fetchrow(
        """
        SELECT email, email_status, handle, total_xp, enabled
        FROM users
        JOIN profiles ON profiles.user_id = users.id
        JOIN league_memberships USING (user_id)
        WHERE users.id = $1
        """,
        user_id,
    )
    if row is None:
        raise RefusalError(ErrorCode.UNAUTHORIZED)
    plan = await read_plan(services.pool, user_id)
    return Profile(
        user_id=user_id,
        email=row["email"],
        email_status=row["email_status"],
        sends_mail=services.settings.smtp_host is not None,
        handle=row["handle"],
        total_xp=row["total_xp"],
        leagues_enabled=row["enabled"],
        plan=plan,
        server_time=plan.server_time,
    )


async def _proves_address(services: Services, email: str, form: SignUp) -> bool:
    holder = await find_holder(services.pool, email) if form.code is not None else None
    if holder is None or form.code is None:
        return False
    if await check_code(services, holder["id"], "claim", form.code) != email:
        raise RefusalError(ErrorCode.INVALID_RESET_CODE, field="code")
    # The account is their own, and a second one with its password would hide it for good.
    if await is_password(form.password, holder["password_hash"]):
        raise RefusalError(ErrorCode.EMAIL_TAKEN, field="email")
    return True


async def sign_up(services: Services, form: SignUp) -> Claims:
    email = normalize_email(form.email)
    is_proved = await _proves_address(services, email, form)
    password_hash = await hash_password(form.password)
    async with transaction(services.pool) as connection:
        if is_proved:
            await take_from_holder(connection, email)
        with refusing_taken_names():
            user_id = await connection.fetchval(
                """
                INSERT INTO users (email, email_status, password_hash) VALUES ($1, $2, $3)
                RETURNING id
                """,
                email,
                "confirmed" if is_proved else "unconfirmed",
                password_hash,
            )
            await connection.execute(
                "INSERT INTO profiles (user_id, handle) VALUES ($1, $2)",
                user_id,
                form.handle.strip(),
            )
        await connection.execute("INSERT INTO league_memberships (user_id) VALUES ($1)", user_id)
        return await start_session(connection, user_id, form.device)


async def sign_in(services: Services, form: SignIn, address: str) -> Claims:
    account = await find_account(services, normalize_email(form.email), form.password, address)
    async with transaction(services.pool) as connection:
        # The password may have been changed while it was being checked.
        if not await connection.fetchval(
            "SELECT true FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE",
            account["id"],
            account["password_hash"],
        ):
            raise RefusalError(ErrorCode.INVALID_CREDENTIALS)
        return await start_session(connection, account["id"], form.device)


async def change_handle(pool: Pool, user_id: UUID, handle: str) -> None:
    with refusing_taken_names():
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
