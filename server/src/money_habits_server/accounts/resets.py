"""Password reset by a mailed code, which is typed into the app and so needs no link."""

import asyncio
import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from rq import Retry

from money_habits_server.accounts.credentials import hash_password, normalize_email
from money_habits_server.accounts.mail import send_reset_mail
from money_habits_server.accounts.schemas import Language, ResetConfirmation, ResetRequest, Session
from money_habits_server.accounts.service import guess_subjects, open_session, replace_password
from money_habits_server.database import transaction
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.services import Services

CODE_MINUTES = 30
CODE_DIGITS = 8
ATTEMPTS_PER_CODE = 5
MAILS_PER_HOUR = 3


def _hash_code(secret: str, code: str) -> str:
    return hmac.new(secret.encode(), f"reset:{code}".encode(), "sha256").hexdigest()


async def request_reset(services: Services, form: ResetRequest) -> None:
    if services.settings.smtp_host is None:
        raise RefusalError(ErrorCode.MAIL_NOT_SET_UP)
    email = normalize_email(form.email)
    await services.throttle.count(f"reset:{email}", MAILS_PER_HOUR, timedelta(hours=1))
    user_id = await services.pool.fetchval("SELECT id FROM users WHERE email = $1", email)
    if user_id is None:
        return
    # The worker makes the code, so that neither it nor the address passes through Redis.
    await asyncio.to_thread(
        services.queue.enqueue_call,
        "money_habits_server.jobs.mail_reset_code",
        args=(str(user_id), form.language),
        description="mail_reset_code",
        retry=Retry(max=2),
        result_ttl=0,
        failure_ttl=3600,
        at_front=True,
    )


async def mail_reset_code(services: Services, user_id: UUID, language: Language) -> None:
    email = await services.pool.fetchval("SELECT email FROM users WHERE id = $1", user_id)
    if email is None:
        return
    code = str(secrets.randbelow(10**CODE_DIGITS)).zfill(CODE_DIGITS)
    await services.pool.execute(
        """
        INSERT INTO password_resets (user_id, code_hash, expires_at)
        VALUES ($1, $2, now() + make_interval(mins => $3))
        ON CONFLICT (user_id) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempts = 0
        """,
        user_id,
        _hash_code(services.secret, code),
        CODE_MINUTES,
    )
    await asyncio.to_thread(send_reset_mail, services.settings, email, language, code, CODE_MINUTES)


async def confirm_reset(services: Services, form: ResetConfirmation, address: str) -> Session:
    email = normalize_email(form.email)
    code_hash = _hash_code(services.secret, "".join(filter(str.isdigit, form.code)))
    reset = await services.pool.fetchrow(
        """
        UPDATE password_resets SET attempts = attempts + 1
        FROM users
        WHERE users.id = user_id AND email = $1 AND attempts < $2 AND expires_at > now()
        RETURNING user_id, code_hash
        """,
        email,
        ATTEMPTS_PER_CODE,
    )
    if reset is None or not hmac.compare_digest(reset["code_hash"], code_hash):
        raise RefusalError(ErrorCode.INVALID_RESET_CODE, field="code")
    password_hash = await hash_password(form.new_password)
    await services.throttle.forget(*guess_subjects(email, address))
    async with transaction(services.pool) as connection:
        await replace_password(connection, reset["user_id"], password_hash, kept_session_id=None)
        return await open_session(connection, services.secret, reset["user_id"])
