import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from email_validator import EmailNotValidError, validate_email

from money_habits_server.errors import ErrorCode, RefusalError

# OWASP's recommended Argon2id cost. Two threads keep a flood of sign-ins from taking every core.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
_threads = ThreadPoolExecutor(max_workers=2)


def normalize_email(email: str) -> str:
    try:
        checked = validate_email(email.strip(), check_deliverability=False, test_environment=True)
    except EmailNotValidError:
        raise RefusalError(ErrorCode.INVALID_EMAIL, field="email") from None
    return checked.normalized.lower()


def _normalize_password(password: str) -> str:
    """Keyboards differ on whether "ñ" is one character or two."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await asyncio.wrap_future(_threads.submit(_hasher.hash, _normalize_password(password)))


async def is_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # An unknown account takes as long to refuse as a wrong password.
        await hash_password(password)
        return False
    check = _threads.submit(_hasher.verify, password_hash, _normalize_password(password))
    try:
        return await asyncio.wrap_future(check)
    except VerifyMismatchError:
        return False
