"""Mailed codes, which are typed into the app and so need no link.

A code exists only once its mail has been handed over, so a failure leaves the last one working.
"""

import asyncio
import hmac
import logging
import secrets
import time
from dataclasses import astuple, dataclass
from datetime import timedelta
from uuid import UUID

from money_habits_server.accounts.mail import CodePurpose, MailRefusedError, send_code_mail
from money_habits_server.accounts.schemas import Language
from money_habits_server.database import Connection, Queryable
from money_habits_server.errors import ErrorCode, RefusalError
from money_habits_server.services import Services

logger = logging.getLogger(__name__)

CODE_MINUTES = 30
CODE_DIGITS = 8
ATTEMPTS_PER_CODE = 5
MAILS_PER_HOUR = 3
# Shorter than the app waits for a reply, so that it can tell a slow mail server from being offline.
REQUEST_SECONDS = 10
RETRY_SECONDS = 60


@dataclass(frozen=True, slots=True)
class CodeMail:
    user_id: UUID
    purpose: CodePurpose
    email: str
    language: Language


def _hash_code(secret: str, purpose: CodePurpose, code: str) -> str:
    return hmac.new(secret.encode(), f"{purpose}:{code}".encode(), "sha256").hexdigest()


def require_mail(services: Services) -> None:
    if services.settings.smtp_host is None:
        raise RefusalError(ErrorCode.MAIL_NOT_SET_UP)


async def _deliver(services: Services, mail: CodeMail, seconds: int) -> bool:
    """False if the mail server could not take it now. Only a mail that went counts to the limit."""
    code = str(secrets.randbelow(10**CODE_DIGITS)).zfill(CODE_DIGITS)
    subject = f"{mail.purpose}:{mail.email}"
    letter = (services.settings, mail.email, mail.purpose, mail.language, code, CODE_MINUTES)
    try:
        async with (
            services.throttle.counting_success(subject, MAILS_PER_HOUR, timedelta(hours=1)),
            asyncio.timeout(seconds),
        ):
            await asyncio.to_thread(send_code_mail, *letter)
    except MailRefusedError:
        logger.exception("The mail server refused a recipient")
        raise RefusalError(ErrorCode.MAIL_REFUSED) from None
    except OSError:
        logger.exception("A mail could not be sent")
        return False
    await services.pool.execute(
        """
        WITH sent AS (DELETE FROM unsent_mails WHERE user_id = $1 AND purpose = $2)
        INSERT INTO mailed_codes (user_id, purpose, email, code_hash, expires_at)
        SELECT id, $2, $3, $4, now() + make_interval(mins => $5) FROM users WHERE id = $1
        ON CONFLICT (user_id, purpose) DO UPDATE
        SET email = $3, code_hash = $4, expires_at = excluded.expires_at, attempts = 0
        """,
        mail.user_id,
        mail.purpose,
        mail.email,
        _hash_code(services.secret, mail.purpose, code),
        CODE_MINUTES,
    )
    return True


async def mail_code(services: Services, mail: CodeMail) -> None:
    """Returns only if the mail went. One that may yet go is left to the worker."""
    require_mail(services)
    if await _deliver(services, mail, REQUEST_SECONDS):
        return
    await services.pool.execute(
        """
        INSERT INTO unsent_mails (user_id, purpose, email, language)
        SELECT id, $2, $3, $4 FROM users WHERE id = $1
        ON CONFLICT (user_id, purpose) DO UPDATE
        SET email = $3, language = $4, asked_at = now(), retry_at = now()
        """,
        *astuple(mail),
    )
    raise RefusalError(ErrorCode.MAIL_DELAYED)


async def _put_off(services: Services, failed: CodeMail, seconds_spent: float) -> None:
    """A mail's waits grow with its age. The others wait as long as the failure took, so that a mail
    server that hangs leaves the worker time for its other jobs.
    """
    await services.pool.execute(
        """
        UPDATE unsent_mails
        SET retry_at = now() + make_interval(secs => $3)
                     + (now() - asked_at) / 4 * ((user_id, purpose) = ($1, $2))::int
        WHERE (user_id, purpose) = ($1, $2) OR retry_at <= now()
        """,
        failed.user_id,
        failed.purpose,
        seconds_spent,
    )


async def retry_unsent(services: Services) -> None:
    """Takes one mail at a time, so that workers share them."""
    await services.pool.execute(
        "DELETE FROM unsent_mails WHERE asked_at < now() - make_interval(mins => $1)", CODE_MINUTES
    )
    while row := await services.pool.fetchrow(
        """
        UPDATE unsent_mails
        SET retry_at = now() + make_interval(secs => $1)
        WHERE (user_id, purpose) = (
            SELECT user_id, purpose FROM unsent_mails WHERE retry_at <= now()
            ORDER BY retry_at LIMIT 1 FOR UPDATE SKIP LOCKED
        )
        RETURNING user_id, purpose, email, language
        """,
        RETRY_SECONDS,
    ):
        mail = CodeMail(**row)
        started = time.monotonic()
        try:
            if not await _deliver(services, mail, RETRY_SECONDS):
                await _put_off(services, mail, time.monotonic() - started)
                return
        except RefusalError:
            await services.pool.execute(
                "DELETE FROM unsent_mails WHERE user_id = $1 AND purpose = $2",
                mail.user_id,
                mail.purpose,
            )


async def check_code(services: Services, user_id: UUID, purpose: CodePurpose, typed: str) -> str:
    """Uses up one attempt. Returns the address that the code was mailed to."""
    mailed = await services.pool.fetchrow(
        """
        UPDATE mailed_codes SET attempts = attempts + 1
        WHERE user_id = $1 AND purpose = $2 AND attempts < $3 AND expires_at > now()
        RETURNING email, code_hash
        """,
        user_id,
        purpose,
        ATTEMPTS_PER_CODE,
    )
    code_hash = _hash_code(services.secret, purpose, "".join(filter(str.isdigit, typed)))
    if mailed is None or not hmac.compare_digest(mailed["code_hash"], code_hash):
        raise RefusalError(ErrorCode.INVALID_RESET_CODE, field="code")
    email: str = mailed["email"]
    return email


async def void_codes(connection: Connection, user_id: UUID, *purposes: CodePurpose) -> None:
    await connection.execute(
        """
        WITH unsent AS (DELETE FROM unsent_mails WHERE user_id = $1 AND purpose = ANY($2))
        DELETE FROM mailed_codes WHERE user_id = $1 AND purpose = ANY($2)
        """,
        user_id,
        purposes,
    )


async def remove_expired(database: Queryable) -> None:
    await database.execute("DELETE FROM mailed_codes WHERE expires_at < now()")
