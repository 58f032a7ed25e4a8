import time
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Literal
from uuid import UUID

import jwt

from money_habits_server.accounts.schemas import Tokens
from money_habits_server.errors import ErrorCode, RefusalError

Purpose = Literal["access", "refresh", "cookie"]

ACCESS_LIFETIME = timedelta(minutes=15)
REFRESH_LIFETIME = timedelta(days=90)


@dataclass(frozen=True, slots=True)
class Claims:
    user_id: UUID
    session_id: UUID
    generation: int


@cache
def _signing_key(secret: str) -> jwt.Key:
    return jwt.Key.from_secret(secret, "HS256")


def sign_token(secret: str, claims: Claims, purpose: Purpose, lifetime: timedelta) -> str:
    payload = {
        "sub": str(claims.user_id),
        "sid": str(claims.session_id),
        "gen": claims.generation,
        "aud": purpose,
        "exp": int(time.time() + lifetime.total_seconds()),
    }
    return jwt.encode(payload, _signing_key(secret))


def issue_tokens(secret: str, claims: Claims) -> Tokens:
    return Tokens(
        access_token=sign_token(secret, claims, "access", ACCESS_LIFETIME),
        refresh_token=sign_token(secret, claims, "refresh", REFRESH_LIFETIME),
        expires_in_seconds=int(ACCESS_LIFETIME.total_seconds()),
    )


def read_token(secret: str, token: str, purpose: Purpose) -> Claims:
    try:
        payload = jwt.decode(
            token,
            _signing_key(secret),
            audience=purpose,
            options={"require": ["exp", "sub", "sid", "gen"]},
        )
    except jwt.InvalidTokenError:
        raise RefusalError(ErrorCode.UNAUTHORIZED) from None
    return Claims(UUID(payload["sub"]), UUID(payload["sid"]), payload["gen"])
